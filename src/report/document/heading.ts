import { ANSWER_NAMES, INSTRUMENTS } from '@/domain/questionnaires/instruments';
import { groupBy } from '@/domain/lists';
import { counted, dotted, listed } from '@/domain/text/words';
import { dayCount } from '@/domain/time/days';
import { VISIT_TYPE_NAMES } from '@/domain/visits/terms';
import { html, typed } from '../html';
import { lineCount, textWidth } from '../textSize';
import { type Block, type Context, dateText, type Density, NO_BLOCK } from './context';

export const titleOf = ({ summary }: Context) =>
  summary.purpose === 'visit' ? 'Summary for my visit' : 'Summary of my diary';

export function header(context: Context, { fontSize, lineHeight }: Density): Block {
  const { summary, formats, width } = context;
  const { range, days, visit, previous } = summary;
  const label = visit?.label.trim() ?? '';
  const when =
    visit &&
    dotted(
      visit.type !== 'other' && VISIT_TYPE_NAMES[visit.type],
      `${formats.longDate(visit.day)}, ${formats.time(visit.time)}`,
    );
  const length = [
    counted(dayCount(days), 'day'),
    days.to < range.to ? ' so far' : '',
    previous ? ', since the last visit' : '',
  ].join('');
  const first = range.from === range.to ? '' : `${formats.date(range.from, range.to)} – `;
  const room = width - textWidth(length, fontSize) - 16;
  return {
    height: 32 + lineHeight * lineCount(dotted(label, when), fontSize, room),
    content: html`<header>
      <div class="spread">
        <h1>${titleOf(context)}</h1>
        <p class="dates">${first}${formats.date(range.to)}</p>
      </div>
      <div class="spread">
        <p>${label && html`${typed(label)} · `}<span class="whole">${when}</span></p>
        <p>${range.from <= summary.now.day && length}</p>
      </div>
    </header>`,
  };
}

const MOST_DATES = 3;

/** A total can fall while this answer rises, so it has a line of its own. */
function selfHarmAnswers(context: Context): string {
  const answered = context.summary.results.flatMap(({ kind, day, replies }) => {
    const answer = replies?.answers[INSTRUMENTS[kind].selfHarmItem ?? -1];
    return answer === undefined ? [] : { day, answer };
  });
  return [...groupBy(answered, ({ answer }) => answer)]
    .map(([answer, results]) => {
      const dates = results.map(({ day }) => dateText(context, day));
      const words = answer === null ? 'not answered' : `“${ANSWER_NAMES[answer]}”`;
      return dates.length > MOST_DATES
        ? `${words} ${dates.length} times, last on ${dates.at(-1)}`
        : `${words} on ${listed(dates)}`;
    })
    .join('; ');
}

/** Lines that a reader must not miss. */
export function notices(context: Context, { fontSize, lineHeight }: Density): Block {
  const { summary, formats, width } = context;
  const answers = selfHarmAnswers(context);
  const months = summary.unreadableMonths.map((month) => formats.month(`${month}-01`));
  const lines: [lead: string, rest: string][] = [];
  if (answers) lines.push(['PHQ-9 question 9', `(thoughts of death or self-harm): ${answers}.`]);
  if (months.length > 0) {
    lines.push([`Some entries of ${listed(months)} could not be read.`, 'No figure counts them.']);
  }
  if (lines.length === 0) return NO_BLOCK;
  return {
    height: lines.reduce(
      (sum, line) => sum + lineHeight * lineCount(line.join(' '), fontSize, width),
      0,
    ),
    content: html`<div>${lines.map(([lead, rest]) => html`<p><b>${lead}</b> ${rest}</p>`)}</div>`,
  };
}

export function footer({ summary: { now, trends }, formats }: Context): Block {
  const names = trends.map(({ kind }) => INSTRUMENTS[kind].name);
  const what = names.length > 1 ? 'are screening scores' : 'is a screening score';
  const caveat = `${listed(names)} ${what}, not a diagnosis; lower means fewer symptoms.`;
  return {
    height: names.length > 0 ? 38 : 23,
    content: html`<footer class="spread">
      <div>
        <p>
          <b>Self-reported.</b> Entered by the person who keeps this diary and not checked by a
          clinician.
        </p>
        <p>${names.length > 0 && caveat}</p>
      </div>
      <p>Mental Care Diary · ${formats.date(now.day)}, ${formats.time(now.time)}</p>
    </footer>`,
  };
}
