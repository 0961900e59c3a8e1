import { addDays, dayCount } from '@/domain/time/days';
import type { Formats } from '@/domain/time/formats';
import { textWidth } from '../textSize';
import { timeAxis } from './axis';
import { doseEvents, events, EVENTS_HEIGHT } from './events';
import type { Frame, Timeline } from './frame';
import { lane } from './lanes';
import type { GraphLook } from './look';
import { stacked } from './marks';
import { dateAxis, moodPlot, moodPoints } from './plot';
import { ratingRows } from './rows';

export type Graph = ReturnType<typeof layOutGraph>;

/** A visit ahead is shown if it lengthens the axis by no more than this share, or by one day. */
const MOST_AHEAD = 0.12;

function marginFor({ courses }: Timeline, { medium, fontSize }: GraphLook): number {
  if (medium === 'screen') return 27;
  const names = courses.map(({ name }) => textWidth(name, fontSize) + 8);
  return Math.min(128, Math.max(88, ...names));
}

/** Where everything on the graph goes, for a given width. `toSvg` then draws it. */
export function layOutGraph(all: Timeline, width: number, look: GraphLook, formats: Formats) {
  const { range, checkIns, courses } = all;
  const horizon = addDays(range.to, Math.max(1, Math.floor(dayCount(range) * MOST_AHEAD)));
  const timeline = { ...all, visits: all.visits.filter(({ day }) => day <= horizon) };
  const last = timeline.visits.reduce((end, { day }) => (day > end ? day : end), range.to);
  const edges = { left: marginFor(timeline, look), right: width - 6 };
  const axis = timeAxis(range, last, edges, formats.locale.firstWeekday);
  const frame: Frame = { width, axis, look, formats };

  const points = moodPoints(axis, checkIns);
  const hasMood = look.medium === 'screen' || checkIns.entries.length > 0;
  const hasEvents = timeline.visits.length + doseEvents(frame, timeline).length > 0;
  const plotTop = hasEvents ? EVENTS_HEIGHT : 2;
  const plot = stacked(plotTop, hasMood ? [(top) => moodPlot(frame, points, top)] : []);
  const plotBottom = plotTop + plot.height;

  // A phone shows a part of a tall graph at a time, so its dates stay beside the mood line.
  const dates = (top: number) => dateAxis(frame, top);
  const { bands, letters } = ratingRows(frame, timeline, points);
  const rows = stacked(plotBottom, look.medium === 'screen' ? [dates, ...bands] : bands);
  const rowsBottom = plotBottom + rows.height;
  const lanes = stacked(rowsBottom, [
    ...courses.map((course) => (top: number) => lane(frame, course, top)),
    ...(look.medium === 'paper' ? [dates] : []),
  ]);
  const flags = events(frame, timeline, { plot: plotBottom, rows: rowsBottom + 2 });

  return {
    width,
    height: Math.ceil(rowsBottom + lanes.height + 1),
    look,
    axis,
    plot: { top: plotTop, height: plot.height },
    points,
    marks: [plot, flags, rows, lanes].flatMap(({ marks }) => marks),
    /** Explains the symbols that were used. */
    key: [...new Set([plot, flags, lanes].flatMap(({ key }) => key))],
    hasRows: bands.length > 0,
    sideEffectLetters: letters,
  };
}
