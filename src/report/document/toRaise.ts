import type { CheckIn } from '@/domain/checkIns/schema';
import { html, typed } from '../html';
import { fitText, lineCount } from '../textSize';
import { type Block, type Context, dateText, type Density, NO_BLOCK } from './context';

const AGENDA_TITLE = 'What I want to raise';

const markedTitle = (count: number) =>
  `${count === 1 ? 'Check-in' : 'Check-ins'} I marked to raise`;

const agendaList = (texts: readonly string[]) =>
  html`<ol>
    ${texts.map((text) => html`<li>${typed(text)}</li>`)}
  </ol>`;

const sourceOf = (context: Context, { day, score }: CheckIn) =>
  `${dateText(context, day)} · mood ${score}`.replaceAll(' ', '\u00A0');

const quoted = (note: string, source: string) =>
  html`<p>${note && html`<q>${typed(note)}</q>`} <span class="note">${source}</span></p>`;

const sum = (counts: readonly number[]) => counts.reduce((total, count) => total + count, 0);

/** As many texts as fit in `most` lines. Only a first one that is too long by itself is shortened. */
function take(texts: readonly string[], size: number, width: number, most: number, suffix = '') {
  const counts = texts.map((text) => lineCount(text + suffix, size, width));
  const needed = sum(counts);
  if (needed <= most) return { shown: texts, lines: needed, more: null };

  let lines = 1;
  const whole = texts.filter((_, index) => (lines += counts[index] ?? 0) <= most);
  const shown =
    whole.length > 0 ? whole : [fitText(texts[0] ?? '', size, 0.85 * width * (most - 1.5))];
  const rest = texts.length - shown.length;
  const more = html`<p class="note">
    ${rest > 0 ? `And ${rest} more` : 'In full'} after this summary
  </p>`;
  return { shown, lines: whole.length > 0 ? sum(counts.slice(0, whole.length)) + 1 : most, more };
}

/** The person's own questions and marked check-ins, which lead the page. */
export function toRaise(context: Context, density: Density): Block {
  const { agenda } = context.summary;
  const marked = context.summary.marked.toReversed();
  if (agenda.length + marked.length === 0) return NO_BLOCK;

  const { fontSize, lineHeight, mostLinesToRaise: most, gap } = density;
  const isShared = agenda.length > 0 && marked.length > 0;
  const column = (share: number) => (isShared ? share : 1) * context.width - 32;
  const sources = marked.map((checkIn) => sourceOf(context, checkIn));
  const allNotes = marked.map(({ note }) => note.trim());
  const quotes = (texts: readonly string[]) =>
    texts.map((text, index) => quoted(text, sources[index] ?? ''));
  const questions = take(agenda, fontSize + 1, column(0.6) - 26, most);
  const notes = take(allNotes, fontSize + 1, column(0.4), most, `“” ${sources[0]}`);

  return {
    height: 1.4 * gap + 21 + (lineHeight + 3) * Math.max(questions.lines, notes.lines),
    content: html`<div class="raise">
      ${
        agenda.length > 0 &&
        html`<div>
          <h3>${AGENDA_TITLE}</h3>
          ${agendaList(questions.shown)}${questions.more}
        </div>`
      }
      ${
        marked.length > 0 &&
        html`<div>
          <h3>${markedTitle(marked.length)}</h3>
          ${quotes(notes.shown)}${notes.more}
        </div>`
      }
    </div>`,
    overflow: [
      questions.more &&
        html`<h2>${AGENDA_TITLE}</h2>
          ${agendaList(agenda)}`,
      notes.more &&
        html`<h2>${markedTitle(marked.length)}</h2>
          ${quotes(allNotes)}`,
    ],
  };
}
