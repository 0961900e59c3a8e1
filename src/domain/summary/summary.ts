import { adherenceOf } from '../doses/adherence';
import { computeDosesInBatches, type Dose, dosesIn } from '../doses/doses';
import { runsOutBy, supplyOf } from '../medications/supply';
import { monthOf } from '../time/days';
import type { Now } from '../time/wallClock';
import { buildCourses } from './courses';
import { moodFigures } from './mood';
import { trendsOf } from './results';
import type { Selection } from './selection';
import { ratingsIn, sideEffectsIn } from './symptoms';
import { triedOf } from './tried';

export type Summary = ReturnType<typeof buildSummary>;

/** What is low today or will not last until the visit. It says nothing about an earlier visit. */
function lowSupplies({ purpose, range, visit, medications, answers }: Selection, now: Now) {
  if (purpose !== 'visit' || range.to !== now.day) return [];
  return medications.flatMap((medication) => {
    const outlook = supplyOf(medication, answers, now);
    const isShort = outlook && (outlook.isLow || (visit && runsOutBy(outlook, visit.day)));
    return isShort ? { medication, outlook } : [];
  });
}

function buildSummary(selection: Selection, allDoses: readonly Dose[], now: Now) {
  const { medications, answers, tried, ...shown } = selection;
  const { checkIns, days } = selection;
  const courses = buildCourses(medications, allDoses, days);
  return {
    ...shown,
    now,
    figures: moodFigures(checkIns, days),
    sideEffects: sideEffectsIn(checkIns.entries),
    ratings: ratingsIn(checkIns.entries),
    trends: trendsOf(selection.results),
    courses,
    adherence: adherenceOf(allDoses),
    lowSupplies: lowSupplies(selection, now),
    tried: triedOf(tried, now.day),
    unreadableMonths: [...new Set([...checkIns.unreadable, ...answers.unreadable])]
      .filter((month) => month >= monthOf(days.from) && month <= monthOf(days.to))
      .sort(),
  };
}

/** Every figure of a summary, for the visit's card and the PDF alike. */
export function computeSummary(selection: Selection, now: Now): Summary {
  const { medications, answers, days } = selection;
  return buildSummary(selection, dosesIn(medications, answers, days, now), now);
}

/** `computeSummary` for a range of any length: it awaits `pause` between batches of days. */
export async function computeSummaryInBatches(
  selection: Selection,
  now: Now,
  pause: () => Promise<void>,
): Promise<Summary> {
  const { medications, answers, days } = selection;
  const doses = await computeDosesInBatches(medications, answers, days, now, pause);
  return buildSummary(selection, doses, now);
}

export const isEmpty = ({
  visit,
  visits,
  agenda,
  marked,
  checkIns,
  courses,
  results,
  tried,
}: Summary) =>
  !visit &&
  [visits, agenda, marked, checkIns.entries, courses, results, tried].every(
    ({ length }) => length === 0,
  );
