import type { CheckIn } from '@/domain/checkIns/schema';
import { RATING_NAMES, RATINGS, SEVERITY_NAMES } from '@/domain/checkIns/terms';
import { spreadOf } from '@/domain/summary/mood';
import { type SideEffectCount, sideEffectsIn } from '@/domain/summary/symptoms';
import { hoursText } from '@/domain/summary/words';
import { textWidth } from '../textSize';
import type { Frame, Timeline } from './frame';
import { type Band, box, label, line, type Mark, painted } from './marks';
import type { MoodPoint } from './plot';

interface Row {
  name: string;
  /** What a bar of full height stands for, as a value and in words. */
  full: number;
  scale: string;
  valueOf: (checkIn: CheckIn) => number | undefined;
  /** Printed for each day in place of bars, where all of them fit. */
  textOf?: (checkIn: CheckIn) => string;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FIGURE_SIZE = 9.5;

/** A letter for each side effect, from its name where one is free. */
function lettersFor(sideEffects: readonly SideEffectCount[]): Map<string, string> {
  const letters = new Map<string, string>();
  const free = new Set(ALPHABET);
  for (const { name } of sideEffects) {
    const letter = [...name.toUpperCase(), ...ALPHABET].find((each) => free.delete(each));
    letters.set(name, letter ?? '+');
  }
  return letters;
}

function allRows({ formats }: Frame, { entries }: Timeline['checkIns']) {
  const longest = Math.max(
    10,
    Math.ceil(spreadOf(entries.map((each) => each.sleepHours))?.max ?? 0),
  );
  const noted = sideEffectsIn(entries);
  const letters = lettersFor(noted);
  const most = spreadOf(entries.map((each) => each.sideEffects?.length))?.max ?? 0;
  const sleep: Row = {
    name: 'Sleep, hours',
    full: longest,
    scale: `0–${longest}`,
    valueOf: ({ sleepHours }) => sleepHours,
    textOf: ({ sleepHours }) => (sleepHours === undefined ? '' : hoursText(sleepHours, formats)),
  };
  const sideEffects: Row = {
    name: 'Side effects',
    full: most,
    scale: `0–${most} a day`,
    valueOf: (checkIn) => (most > 0 ? (checkIn.sideEffects?.length ?? 0) : undefined),
    textOf: ({ day }) =>
      noted.map(({ name, days }) => (days.has(day) ? letters.get(name) : '')).join(''),
  };
  const ratings = RATINGS.map((rating): Row => ({
    name: RATING_NAMES[rating],
    full: SEVERITY_NAMES.length - 1,
    scale: 'none to severe',
    valueOf: (checkIn) => checkIn[rating],
  }));
  return { letters, rows: { sleep: [sleep], ratings, sideEffects: [sideEffects] as const } };
}

function figuresOf({ axis, look }: Frame, { textOf }: Row, points: readonly MoodPoint[]) {
  if (!textOf || axis.unit !== 'day') return null;
  const figures = points.map(({ x, entries: [checkIn], unreadable }) => {
    const gap = unreadable || look.medium === 'screen' ? '' : '–';
    return { x, text: checkIn ? textOf(checkIn) : gap };
  });
  const widest = Math.max(...figures.map(({ text }) => textWidth(text, FIGURE_SIZE)));
  const size = FIGURE_SIZE * Math.min(1, (axis.dayWidth - 2.5) / widest);
  return size >= 7.5 ? { figures, size } : null;
}

function bars(
  frame: Frame,
  row: Row,
  points: readonly MoodPoint[],
  bottom: number,
  height: number,
) {
  const { axis, look } = frame;
  const outlines = points.flatMap(({ x, width, entries }) => {
    const spread = spreadOf(entries.map(row.valueOf));
    if (!spread) return [];
    // An answer of zero leaves a sliver, which sets it apart from no answer.
    const tall = 1 + ((height - 1) * spread.mean) / row.full;
    const wide = Math.min(14, width * 0.7);
    return box(x - wide / 2, bottom - tall, wide, tall);
  });
  const base = line([axis.left, bottom], [axis.endOf(axis.range.to), bottom]);
  return [
    ...painted([base], { stroke: look.colors.divider, lineWidth: 0.7 }),
    ...painted(outlines, { fill: look.colors.outline }),
  ];
}

function rowBand(frame: Frame, row: Row, points: readonly MoodPoint[], top: number): Band {
  const { colors, fontSize: size, medium } = frame.look;
  const printed = figuresOf(frame, row, points);
  const quiet = { fill: colors.muted, size };
  const below = medium === 'screen' ? top + 17 : top;
  const bottom = below + (printed ? 17 : 25);
  const names: Mark[] =
    medium === 'screen'
      ? [label(printed ? row.name : `${row.name} (${row.scale})`, frame.axis.left, top + 9, quiet)]
      : [
          label(row.name, 0, top + 8, { fill: colors.text, size, bold: true }),
          ...(printed ? [] : [label(row.scale, 0, top + 19, { ...quiet, size: 8.5 })]),
        ];
  const values = printed
    ? printed.figures
        .filter(({ text }) => text !== '')
        .map(({ x, text }) =>
          label(text, x, below + 8, { fill: colors.text, size: printed.size, align: 'center' }),
        )
    : bars(frame, row, points, bottom - 3, 20);
  return { height: bottom - top, marks: [...names, ...values] };
}

/** Sleep, ratings and side effects. `letters` is given only if the graph prints them. */
export function ratingRows(frame: Frame, timeline: Timeline, points: readonly MoodPoint[]) {
  if (timeline.rows.length === 0) return { bands: [] };
  const { rows, letters } = allRows(frame, timeline.checkIns);
  const [sideEffects] = rows.sideEffects;
  // A screen has no table to explain the letters.
  if (frame.look.medium === 'screen') delete sideEffects.textOf;
  const shown = timeline.rows
    .flatMap((name) => rows[name])
    .filter((row) => timeline.checkIns.entries.some((each) => row.valueOf(each) !== undefined));
  const hasLetters = shown.includes(sideEffects) && figuresOf(frame, sideEffects, points);
  return {
    bands: shown.map((row) => (top: number) => rowBand(frame, row, points, top)),
    letters: hasLetters ? letters : undefined,
  };
}
