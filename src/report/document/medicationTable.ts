import type { Adherence } from '@/domain/doses/adherence';
import { supplyText } from '@/domain/medications/supply';
import { doseText } from '@/domain/medications/words';
import type { Course } from '@/domain/summary/courses';
import { datedChange, NO_FIGURE, percentText } from '@/domain/summary/words';
import { listed } from '@/domain/text/words';
import { type Content, html, typed } from '../html';
import { lineCount } from '../textSize';
import {
  type Block,
  type Context,
  dateText,
  type Density,
  NO_BLOCK,
  table,
  TITLE_HEIGHT,
  titleLine,
} from './context';

export const ADHERENCE_NOTE =
  'Adherence = taken ÷ doses due. Missed means not recorded: it may still have been taken.';

export const COUNT_COLUMNS = [
  ['Taken', 42, 'count'],
  ['Skipped', 54, 'count'],
  ['Missed', 50, 'count'],
  ['Adherence', 90, 'count'],
] as const;

export function countCells(adherence: Adherence): Content[] {
  const { taken, skipped, missed } = adherence;
  const due = taken + skipped + missed;
  return [
    taken,
    skipped,
    missed,
    due > 0 ? html`<b>${percentText(adherence)}</b> of ${due}` : NO_FIGURE,
  ];
}

export const takenOnlyCells = (taken: number) => [taken, NO_FIGURE, NO_FIGURE, NO_FIGURE];

const CHANGE_WIDTH = 196;

/** The dose, with its times if the row then still has one line. */
function doseWords({ formats }: Context, { name, latest }: Course, size: number, width: number) {
  const { schedule } = latest;
  const dose = doseText(latest, formats);
  if (schedule.type !== 'fixed') return dose;
  const timed = `${dose} at ${listed(schedule.slots.map(({ time }) => formats.time(time)))}`;
  return lineCount(`${name} ${timed}`, size, width) > 1 ? dose : timed;
}

function changeLines(context: Context, course: Course, most: number) {
  const { formats, plainYear, summary } = context;
  const { changes, unscheduled, isAsNeeded, latest, medication } = course;
  const lastTaken = unscheduled.at(-1);
  const supply = summary.lowSupplies.find((each) => each.medication === medication);
  const isImported = latest.schedule.type === 'historyOnly';
  const unchanged = latest.state === 'paused' ? 'Paused throughout' : 'None';
  const aside = [
    changes.length === 0 && (isImported ? 'Imported history' : unchanged),
    changes.length > most && `and ${changes.length - most} earlier`,
    lastTaken &&
      (isAsNeeded
        ? `last taken ${dateText(context, lastTaken.day)}`
        : `${unscheduled.length} extra taken`),
    supply && `supply: ${supplyText(supply.outlook, formats).toLowerCase()}`,
  ];
  return [
    ...changes
      .slice(-most)
      .map((change) => ({ text: datedChange(change, formats, plainYear), bold: true })),
    { text: aside.filter(Boolean).join('; '), bold: false },
  ].filter(({ text }) => text !== '');
}

function courseRow(context: Context, course: Course, { fontSize, mostChanges }: Density) {
  const nameWidth = COUNT_COLUMNS.reduce(
    (rest, [, width]) => rest - width,
    context.width - CHANGE_WIDTH - 10,
  );
  const dose = doseWords(context, course, fontSize, nameWidth);
  const changes = changeLines(context, course, mostChanges);
  return {
    lines: Math.max(
      lineCount(`${course.name} ${dose}`, fontSize, nameWidth),
      changes.reduce((sum, { text }) => sum + lineCount(text, fontSize, CHANGE_WIDTH - 10), 0),
    ),
    cells: [
      html`<b>${typed(course.name)}</b> <span class="whole">${dose}</span>`,
      changes.map(({ text, bold }) => html`<p>${bold ? html`<b>${text}</b>` : text}</p>`),
      ...(course.isAsNeeded
        ? takenOnlyCells(course.unscheduled.length)
        : countCells(course.adherence)),
    ],
  };
}

export function medicationTable(context: Context, density: Density): Block {
  const { courses, adherence } = context.summary;
  if (courses.length === 0) return NO_BLOCK;
  const rowsOf = (asNeeded: boolean) =>
    courses
      .filter(({ isAsNeeded }) => isAsNeeded === asNeeded)
      .map((course) => courseRow(context, course, density));
  const scheduled = rowsOf(false);
  const total = {
    lines: 1,
    cells: [html`<b class="total">All scheduled doses</b>`, '', ...countCells(adherence)],
  };
  const rows = [...scheduled, ...(scheduled.length > 1 ? [total] : []), ...rowsOf(true)];
  const columns = [
    ['Medication and schedule'],
    ['Change in this range', CHANGE_WIDTH],
    ...COUNT_COLUMNS,
  ] as const;
  const { lineHeight, cellPadding } = density;
  return {
    height: rows.reduce(
      (sum, { lines }) => sum + lines * lineHeight + 2 * cellPadding + 1,
      TITLE_HEIGHT + 22,
    ),
    content: html`<div>
      ${titleLine('Medications', ADHERENCE_NOTE)}${table(
        columns,
        rows.map(({ cells }) => cells),
      )}
    </div>`,
  };
}
