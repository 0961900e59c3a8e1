import type { Dose } from '@/domain/doses/doses';
import type { Course } from '@/domain/summary/courses';
import type { Period } from './axis';
import type { Frame } from './frame';
import { type Band, box, cross, label, painted, ring, triangle } from './marks';

const NOTHING: Band = { height: 0, marks: [] };
/** A day narrower than this has no room for a symbol. */
const SYMBOL_WIDTH = 5.5;

const filled = ({ axis }: Frame, doses: readonly Dose[]) =>
  doses.length > 0 ? axis.spread(doses).filter(({ entries }) => entries.length > 0) : [];

function tick({ x, width }: Period, top: number, height: number) {
  const wide = Math.max(1, width * 0.7);
  return box(x - wide / 2, top, wide, height);
}

/** The days on which a dose that was due was skipped or missed. */
export function lapses(frame: Frame, { doses }: Course, top: number): Band {
  const { axis, look } = frame;
  const lapsed = doses.filter(
    ({ status, answer }) => (status === 'missed' || status === 'skipped') && !answer?.unscheduled,
  );
  if (lapsed.length === 0) return NOTHING;

  if (axis.dayWidth < SYMBOL_WIDTH) {
    const ticks = filled(frame, lapsed).map((period) => {
      const share = new Set(period.entries.map(({ day }) => day)).size / period.days;
      return tick(period, top, 0.7 + 4.3 * share);
    });
    return {
      height: 6,
      marks: painted(ticks, { fill: look.colors.muted }),
      key: ['Under a bar: days with a dose skipped or missed'],
    };
  }

  const days = filled(frame, lapsed);
  const skipped = days.filter(({ entries }) => entries.some(({ status }) => status === 'skipped'));
  const missed = days.filter((day) => !skipped.includes(day));
  // They touch their own bar, so that none seems to belong to the bar below.
  const y = top + 2.8;
  return {
    height: 7,
    marks: painted(
      [...missed.map(({ x }) => cross(x, y, 2.2)), ...skipped.map(({ x }) => ring(x, y, 2.3))],
      { stroke: look.colors.text, lineWidth: 1 },
    ),
    key: [...(missed.length > 0 ? ['× missed'] : []), ...(skipped.length > 0 ? ['○ skipped'] : [])],
  };
}

/** As-needed and extra doses, on a line 11 points high, with a count above where there are several. */
export function unscheduledDoses(frame: Frame, course: Course, top: number): Band {
  const { axis, look } = frame;
  const { accent: fill } = look.colors;
  const periods = filled(frame, course.unscheduled);
  if (periods.length === 0) return NOTHING;
  const most = Math.max(...periods.map(({ entries }) => entries.length));
  const kind = course.isAsNeeded ? 'as-needed' : 'extra';

  if (axis.dayWidth < SYMBOL_WIDTH) {
    const ticks = periods.map((period) => {
      const height = (10 * period.entries.length) / Math.max(2, most);
      return tick(period, top + 11 - height, height);
    });
    return { height: 11, marks: painted(ticks, { fill }), key: [`Thin bars: ${kind} doses`] };
  }

  const above = most > 1 ? 10 : 0;
  const radius = Math.min(5, axis.dayWidth / 2);
  const counts = periods
    .filter(({ entries }) => entries.length > 1)
    .map(({ x, entries }) =>
      label(String(entries.length), x, top + 6, { fill, size: 9, align: 'center' }),
    );
  return {
    height: above + 11,
    marks: [
      ...painted(
        periods.map(({ x }) => triangle(x, top + above + 11 - 0.8 * radius, radius)),
        { fill },
      ),
      ...counts,
    ],
    key: [`▲ ${kind} dose`],
  };
}
