import { RATING_NAMES } from '@/domain/checkIns/terms';
import type { SideEffectCount } from '@/domain/summary/symptoms';
import { NO_FIGURE } from '@/domain/summary/words';
import { counted } from '@/domain/text/words';
import { html, typed } from '../html';
import { lineCount } from '../textSize';
import {
  type Block,
  type Context,
  dateText,
  type Density,
  NO_BLOCK,
  rangeText,
  table,
} from './context';

type Letters = ReadonlyMap<string, string> | undefined;

const DAYS_WIDTH = 74;
const datesWidth = ({ plainYear }: Context) => (plainYear ? 104 : 84);

function sideEffectTable(context: Context, shown: readonly SideEffectCount[], letters: Letters) {
  const { plainYear, summary } = context;
  return table(
    [
      ['Side effects'],
      [`of ${summary.figures.logged} logged`, DAYS_WIDTH + 8, 'count'],
      [plainYear ? 'Noted' : 'Last', datesWidth(context), 'count'],
    ],
    shown.map(({ name, days, first, last }) => [
      html`<b>${typed(name)}</b> ${letters && `(${letters.get(name)})`}`,
      counted(days.size, 'day'),
      rangeText(context, { from: plainYear ? first : last, to: last }),
    ]),
    'titled',
  );
}

const ratingTable = (context: Context) =>
  table(
    [
      ['Other ratings'],
      ['Days rated', DAYS_WIDTH, 'count'],
      ['Last', context.plainYear ? 56 : 84, 'count'],
    ],
    context.summary.ratings.map(({ rating, level, answered, days, last }) => [
      html`<b>${RATING_NAMES[rating]}</b>, ${level}`,
      `${days} of ${answered}`,
      last ? dateText(context, last) : NO_FIGURE,
    ]),
    'titled',
  );

/** Side effects beside the other ratings. `letters` are those that the graph printed. */
export function symptomTables(context: Context, density: Density, letters: Letters): Block {
  const { sideEffects, ratings } = context.summary;
  if (sideEffects.length + ratings.length === 0) return NO_BLOCK;
  const { fontSize, lineHeight, cellPadding, mostSideEffects: most } = density;
  const shown = sideEffects.length > most ? sideEffects.slice(0, most - 1) : sideEffects;
  const rest = sideEffects.length - shown.length;

  const nameWidth = context.width / 2 - 32 - DAYS_WIDTH - datesWidth(context);
  const rowHeight = (lines: number) => lines * lineHeight + 2 * cellPadding + 1;
  const left = shown.reduce(
    (sum, { name }) => sum + rowHeight(lineCount(`${name} (W)`, fontSize, nameWidth)),
    rest > 0 ? 20 : 0,
  );
  const more = rest > 0 && html`<p class="note">And ${rest} more after this summary</p>`;
  return {
    height: 25 + Math.max(left, ratings.length * rowHeight(1)),
    content: html`<div class="pair">
      ${shown.length > 0 && html`<div>${sideEffectTable(context, shown, letters)}${more}</div>`}
      ${ratings.length > 0 && html`<div>${ratingTable(context)}</div>`}
    </div>`,
    overflow:
      rest > 0 &&
      html`<h2>All side effects</h2>
        ${sideEffectTable(context, sideEffects, letters)}`,
  };
}
