import type { Summary } from '@/domain/summary/summary';
import type { Day, DayRange } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import { type Content, html } from '../html';

/** What every part of the document is written from. */
export interface Context {
  summary: Summary;
  formats: Formats;
  /** Inside the margins, in pixels. */
  width: number;
  height: number;
  /** Dates in this day's year go without it. Absent when the range spans years. */
  plainYear: Day | undefined;
  /** Lets the screen draw between steps. It stops the work by rejecting. */
  pause: () => Promise<void>;
}

/** A part of page 1, with its expected height in pixels. */
export interface Block {
  content: Content;
  height: number;
  /** What did not fit, for a later page. */
  overflow?: Content;
}

export const NO_BLOCK: Block = { content: null, height: 0 };

/** How tightly page 1 is set. */
export interface Density {
  fontSize: number;
  lineHeight: number;
  /** Above and below the text of a table row. */
  cellPadding: number;
  /** Between blocks. */
  gap: number;
  barHeight: number;
  leastScoreHeight: number;
  graphsRatings: boolean;
  mostLanes: number;
  mostLinesToRaise: number;
  mostChanges: number;
  mostSideEffects: number;
}

export const dateText = ({ formats, plainYear }: Context, day: Day) => formats.date(day, plainYear);

export const rangeText = ({ formats, plainYear }: Context, range: DayRange) =>
  formats.range(range, plainYear);

export const TITLE_HEIGHT = 21;

export const titleLine = (title: string, note?: Content) =>
  html`<div class="title-line">
    <h3>${title}</h3>
    <p class="note">${note}</p>
  </div>`;

/** Like `items.map`, with a `pause` before each item, for lists that grow with the diary. */
export async function renderEach<Item>(
  { pause }: Context,
  items: Iterable<Item>,
  renderItem: (item: Item) => Content,
): Promise<Content[]> {
  const rendered: Content[] = [];
  for (const item of items) {
    await pause();
    rendered.push(renderItem(item));
  }
  return rendered;
}

type Column = readonly [name: string, width?: number, kind?: 'count'];

/** Its heading repeats on each page that it runs over. A column with no width takes the rest. */
export function table(
  columns: readonly Column[],
  rows: readonly (readonly Content[])[],
  style = '',
) {
  const heads = columns.map(
    ([name, width, kind]) =>
      html`<th class="${kind}" style="width: ${width ? `${width}px` : 'auto'}">${name}</th>`,
  );
  const cell = (content: Content, index: number) =>
    html`<td class="${columns[index]?.[2]}">${content}</td>`;
  return html`<table class="${style}">
    <thead>
      <tr>
        ${heads}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${row.map(cell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
