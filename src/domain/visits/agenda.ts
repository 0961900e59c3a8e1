import type { CheckIn } from '../checkIns/schema';
import { ascending } from '../order';
import { linesOf } from '../text/words';
import { type LocalTime, localTime, type Now, toLocalTime } from '../time/wallClock';
import type { Question, Visit } from './schema';
import { heldVisits, previousVisit } from './visits';

export interface AgendaItem {
  text: string;
  ticked: boolean;
  /** The earlier visit where it was left unticked. */
  carriedFrom?: Visit;
}

interface Sources {
  visits: readonly Visit[];
  questions: readonly Question[];
}

/** The noted questions that joined a visit or, given none, those still waiting for a booking. */
export function questionsFor({ visits, questions }: Sources, visit?: Visit): Question[] {
  if (questions.length === 0) return [];
  const held = heldVisits(visits);
  return questions
    .filter(({ askedAt }) => held.find((each) => localTime(each) > askedAt)?.id === visit?.id)
    .sort(ascending(({ askedAt }) => askedAt));
}

const ownLines = (sources: Sources, visit: Visit) => [
  ...linesOf(visit.prepNotes),
  ...questionsFor(sources, visit).map(({ text }) => text),
];

/** What to raise at a visit: its own lines, then those left unticked at the visit before. */
export function agendaOf(sources: Sources, visit: Visit, now: Now): AgendaItem[] {
  const own = new Set(ownLines(sources, visit));
  const item = (text: string) => ({ text, ticked: visit.ticked.includes(text) });
  const previous = visit.cancelled ? undefined : previousVisit(sources.visits, visit, now);
  if (!previous) return [...own].map(item);

  const leftOver = new Set(
    ownLines(sources, previous).filter((text) => !own.has(text) && !previous.ticked.includes(text)),
  );
  return [
    ...[...own].map(item),
    ...[...leftOver].map((text) => ({ ...item(text), carriedFrom: previous })),
  ];
}

/** The marked check-ins made after one visit and before the next. Either end may be open. */
export function markedBetween(
  checkIns: readonly CheckIn[],
  previous: Visit | undefined,
  visit: Visit | undefined,
  zone: string,
): CheckIn[] {
  // On a visit's own day, the moment of saving tells which side of it a check-in falls.
  const madeAt = ({ day, updatedAt }: CheckIn): LocalTime => {
    const saved = toLocalTime(updatedAt, zone);
    return saved.startsWith(day) ? saved : `${day}T23:59`;
  };
  return checkIns.filter(
    (checkIn) =>
      checkIn.raise &&
      (!previous || madeAt(checkIn) >= localTime(previous)) &&
      (!visit || madeAt(checkIn) < localTime(visit)),
  );
}
