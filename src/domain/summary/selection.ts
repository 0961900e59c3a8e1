import type { CheckIn } from '../checkIns/schema';
import type { Answer } from '../doses/schema';
import type { Medication } from '../medications/schema';
import { supplyRange } from '../medications/supply';
import { ascending } from '../order';
import type { Questionnaire } from '../questionnaires/schema';
import type { History } from '../records';
import { addDays, type DayRange } from '../time/days';
import { localTime, type Now } from '../time/wallClock';
import { agendaOf, markedBetween } from '../visits/agenda';
import type { Question, Visit } from '../visits/schema';
import { haveSameLabel } from '../visits/visits';
import type { Contents } from './contents';
import { within } from './mood';
import { BASELINE_DAYS, type Result, resultsFor } from './results';
import type { Scope } from './scope';

export interface Sources {
  medications: readonly Medication[];
  visits: readonly Visit[];
  questions: readonly Question[];
  checkIns: History<CheckIn>;
  answers: History<Answer>;
  questionnaires: History<Questionnaire>;
}

/** All that a summary may know. What was left out is gone before any figure is worked out. */
export interface Selection extends Scope {
  /** The part of the range that has come. Figures and the graph cover these days. */
  days: DayRange;
  agenda: string[];
  marked: CheckIn[];
  /** Oldest first. */
  visits: Visit[];
  medications: readonly Medication[];
  answers: History<Answer>;
  checkIns: History<CheckIn>;
  results: Result[];
  tried: readonly Medication[];
}

const NOTHING = { entries: [], unreadable: [] };

/** The days that each history in `Sources` must cover. */
export function rangesToRead(
  { range, purpose, markedFrom = range.from }: Scope,
  medications: readonly Medication[],
  now: Now,
) {
  const supply =
    purpose === 'visit' && range.to === now.day ? supplyRange(medications, now) : range;
  return {
    checkIns: { ...range, from: markedFrom },
    answers: { from: supply.from < range.from ? supply.from : range.from, to: supply.to },
    questionnaires: { ...range, from: addDays(range.from, -BASELINE_DAYS) },
  };
}

function selectVisits(all: readonly Visit[], scope: Scope, contents: Contents) {
  if (!contents.visits) return { visits: [], visit: undefined, previous: undefined };
  const trimmed = (visit: Visit): Visit => ({
    ...visit,
    ...(!contents.feelingNotes && { feelingScore: null, feelingNote: '' }),
    ...(!contents.toRaise && { prepNotes: '', ticked: [], letGo: [] }),
  });
  const reader = scope.visit ?? scope.previous;
  return {
    visit: scope.visit && trimmed(scope.visit),
    previous: scope.previous && trimmed(scope.previous),
    visits: within(all, scope.range)
      .filter((visit) => contents.otherVisits || (reader && haveSameLabel(visit, reader)))
      .sort(ascending(localTime))
      .map(trimmed),
  };
}

function selectCheckIns(history: History<CheckIn>, scope: Scope, contents: Contents, now: Now) {
  if (!contents.mood) return { checkIns: NOTHING, marked: [] };
  const { range, markedFrom = range.from } = scope;
  const all = within(history.entries, { ...range, from: markedFrom }).filter(
    ({ day }) => day <= now.day,
  );
  const marked = new Set(
    contents.toRaise ? markedBetween(all, scope.previous, scope.visit, now.zone) : [],
  );
  const entries = all.map((checkIn): CheckIn => {
    const { day, score, updatedAt } = checkIn;
    const raise = marked.has(checkIn);
    const note = raise || contents.notes ? checkIn.note : '';
    return { ...(contents.ratings && checkIn), day, score, updatedAt, raise, note };
  });
  return {
    checkIns: { ...history, entries: within(entries, range) },
    marked: entries.filter(({ raise }) => raise),
  };
}

function agendaFor({ visits, questions }: Sources, { purpose, visit }: Scope, now: Now) {
  if (purpose === 'export') return [];
  const items = visit
    ? agendaOf(visits, visit, now)
    : [...questions].sort(ascending(({ askedAt }) => askedAt));
  return items.map(({ text }) => text);
}

export function select(sources: Sources, scope: Scope, contents: Contents, now: Now): Selection {
  const { purpose, range } = scope;
  const hasBegun = range.from <= now.day;
  const withMedications = contents.medications && hasBegun;
  const results = contents.questionnaires ? resultsFor(sources.questionnaires.entries, scope) : [];
  const lastDay = hasBegun ? now.day : range.from;
  return {
    purpose,
    range,
    days: range.to > lastDay ? { from: range.from, to: lastDay } : range,
    agenda: contents.toRaise ? agendaFor(sources, scope, now) : [],
    ...selectVisits(sources.visits, scope, contents),
    ...selectCheckIns(sources.checkIns, scope, contents, now),
    medications: withMedications ? sources.medications : [],
    answers: withMedications ? sources.answers : NOTHING,
    results: contents.questionnaireAnswers
      ? results
      : results.map((result) => ({ ...result, replies: null })),
    tried: contents.tried ? sources.medications : [],
  };
}
