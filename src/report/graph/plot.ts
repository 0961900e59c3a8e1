import type { CheckIn } from '@/domain/checkIns/schema';
import type { History } from '@/domain/records';
import { moodOf, type Spread } from '@/domain/summary/mood';
import { monthOf } from '@/domain/time/days';
import { textWidth } from '../textSize';
import { type Axis, type Period, ticksOf } from './axis';
import type { Frame } from './frame';
import { type Band, box, label, line, type Mark, painted } from './marks';

export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export interface MoodPoint extends Period {
  entries: CheckIn[];
  /** Null is a gap in the line. */
  mood: Spread | null;
  unreadable: boolean;
}

export const moodPoints = (axis: Axis, { entries, unreadable }: History<CheckIn>): MoodPoint[] =>
  axis.spread(entries).map((period) => {
    const mood = moodOf(period.entries);
    const isDamaged = [period.from, period.to].some((day) => unreadable.includes(monthOf(day)));
    return { ...period, mood, unreadable: !mood && isDamaged };
  });

export const heightOfScore = (score: number, top: number, scoreHeight: number) =>
  top + (SCORES.length + 0.5 - score) * scoreHeight;

function scale({ axis, look }: Frame, y: (score: number) => number): Mark[] {
  const { colors, fontSize: size, scoreHeight } = look;
  if (look.medium === 'screen') {
    return SCORES.flatMap((score) => {
      const { fill, text } = look.swatch(score);
      return [
        ...painted([box(0, y(score) - scoreHeight / 2 + 1, 21, scoreHeight - 2, 5)], { fill }),
        label(String(score), 10.5, y(score), { fill: text, size, align: 'center' }),
      ];
    });
  }
  const quiet = { fill: colors.muted, size: Math.min(size - 1, scoreHeight - 1) };
  return [
    ...SCORES.map((score) =>
      label(String(score), axis.left - 8, y(score), { ...quiet, align: 'right' }),
    ),
    label('very good', 0, y(10), quiet),
    label('Mood', 0, y(5.5), { fill: colors.text, size, bold: true }),
    label('very low', 0, y(1), quiet),
  ];
}

/** What lies behind the mood line: its scale, the gaps, and each period's lowest to highest. */
export function moodPlot(frame: Frame, points: readonly MoodPoint[], top: number): Band {
  const { axis, look } = frame;
  const { colors, scoreHeight } = look;
  const height = SCORES.length * scoreHeight;
  const y = (score: number) => heightOfScore(score, top, scoreHeight);
  const column = ({ left, width }: Period, low = 1, high = 10) =>
    box(left, y(high), width, y(low) - y(high));

  const gaps =
    look.medium === 'paper' ? points.filter((each) => !each.mood && !each.unreadable) : [];
  const spans =
    axis.unit === 'day'
      ? []
      : points.flatMap((point) => {
          if (!point.mood) return [];
          const width = look.medium === 'paper' ? 1 : point.width;
          return column(
            { ...point, left: point.x - width / 2, width },
            point.mood.min,
            point.mood.max,
          );
        });
  const stripes = points
    .filter(({ unreadable }) => unreadable)
    .flatMap(({ left, width }) =>
      Array.from({ length: 19 }, (_, index) => y(1 + index / 2)).map((level) =>
        line([left, level], [left + width, level]),
      ),
    );
  const grid = SCORES.map((score) => line([axis.left, y(score)], [axis.right, y(score)]));

  return {
    height,
    marks: [
      ...painted(
        gaps.map((gap) => column(gap)),
        { fill: colors.sunken },
      ),
      ...painted(spans, { fill: look.medium === 'paper' ? colors.outline : colors.accentSoft }),
      ...painted(grid, { stroke: colors.divider, lineWidth: 0.7 }),
      ...painted(stripes, { stroke: colors.outline, lineWidth: 1 }),
      ...scale(frame, y),
    ],
    key: [
      ...(spans.length > 0 ? [`Each ${axis.unit}’s mean, lowest and highest`] : []),
      ...(gaps.length > 0 ? ['Grey column: no check-in'] : []),
      ...(stripes.length > 0 ? ['Striped: could not be read'] : []),
    ],
  };
}

export function dateAxis({ axis, look, formats, width }: Frame, top: number): Band {
  const { colors, fontSize: size } = look;
  const ticks = ticksOf(axis, formats, size).map(({ day, text }) => ({
    x: axis.middleOf(day),
    text,
  }));
  const y = top + 3;
  const strokes = [
    line([axis.left, y], [axis.right, y]),
    ...ticks.map(({ x }) => line([x, y], [x, y + 5])),
    ...(look.medium === 'paper' && axis.dayWidth >= 6
      ? axis.periods.map(({ x }) => line([x, y], [x, y + 2.5]))
      : []),
  ];
  const dates = ticks.flatMap(({ x, text }) => {
    const overhang = Math.max(0, x + textWidth(text, size) / 2 - width);
    return overhang > 6
      ? []
      : label(text, x - overhang, y + 14, { fill: colors.muted, size, align: 'center' });
  });
  const stroke = look.medium === 'paper' ? colors.text : colors.outline;
  return { height: 27, marks: [...painted(strokes, { stroke, lineWidth: 1 }), ...dates] };
}
