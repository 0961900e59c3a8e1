import type { CheckIn } from '../checkIns/schema';
import { RATING_NAMES, RATINGS, SEVERITY_NAMES } from '../checkIns/terms';
import type { Answer } from '../doses/schema';
import { writtenParts } from '../help/safetyPlan';
import type { SafetyPlan } from '../help/schema';
import type { Medication } from '../medications/schema';
import { currentVersion, lastDayBefore } from '../medications/versions';
import { descending } from '../order';
import { INSTRUMENTS } from '../questionnaires/instruments';
import type { Questionnaire } from '../questionnaires/schema';
import type { History } from '../records';
import { type Day, type DayRange, inRange } from '../time/days';
import { dayOf, localTime, type Now } from '../time/wallClock';
import type { Question, Visit } from '../visits/schema';
import { type DoseHit, findDoses } from './findDoses';
import { searchKey } from './match';

export const MOST_RESULTS = 200;

export type SearchType = 'visits' | 'medications' | 'doses' | 'checkIns';

export interface Query {
  /** From `searchKey`. */
  key: string;
  type: SearchType | null;
  range: DayRange;
}

export interface Searched {
  visits: readonly Visit[];
  questions: readonly Question[];
  medications: readonly Medication[];
  checkIns: readonly CheckIn[];
  questionnaires: readonly Questionnaire[];
  safetyPlan: SafetyPlan | undefined;
  /** Undefined while they are being opened. Doses are left out until then. */
  answers: History<Answer> | undefined;
}

/** `text` is the one that matched. */
interface Found<Kind, Item> {
  kind: Kind;
  item: Item;
  day: Day;
  text: string;
}

export type Hit =
  | Found<'visit', Visit>
  | Found<'question', Question>
  | Found<'medication', Medication>
  | Found<'checkIn', CheckIn>
  | Found<'questionnaire', Questionnaire>
  | Found<'safetyPlan', SafetyPlan>
  | DoseHit;

// Folding is slow on phones, so each record is folded once. Its entry goes when the record does.
const keys = new WeakMap<object, string>();

function finder<const Kind, Item extends object>(kind: Kind, textsOf: (item: Item) => string[]) {
  function keyOf(item: Item) {
    const key = keys.get(item) ?? textsOf(item).map(searchKey).join('\n');
    keys.set(item, key);
    return key;
  }
  function find(items: readonly Item[], { key, range }: Query, dayFor: (item: Item) => Day) {
    const matching = items.filter(
      (item) => keyOf(item).includes(key) && inRange(dayFor(item), range),
    );
    return matching
      .sort(descending(dayFor))
      .slice(0, MOST_RESULTS + 1)
      .map((item): Found<Kind, Item> => {
        const index = keyOf(item)
          .split('\n')
          .findIndex((line) => line.includes(key));
        return { kind, item, day: dayFor(item), text: textsOf(item)[index] ?? '' };
      });
  }
  return { keyOf, find };
}

const visits = finder('visit', (visit: Visit) => [
  visit.discussion,
  visit.nextSteps,
  visit.prepNotes,
  visit.feelingNote,
  visit.label,
]);
const questions = finder('question', ({ text }: Question) => [text]);
const medications = finder('medication', ({ name, versions, notes }: Medication) => [
  name,
  ...versions.map(({ strength }) => `${name} ${strength}`),
  notes,
  ...versions.flatMap(({ reason }) => reason ?? []),
]);
const checkIns = finder('checkIn', (checkIn: CheckIn) => [
  checkIn.note,
  ...(checkIn.sideEffects ?? []),
  ...RATINGS.flatMap((rating) => {
    const severity = checkIn[rating];
    return severity ? `${RATING_NAMES[rating]}: ${SEVERITY_NAMES[severity] ?? ''}` : [];
  }),
]);
const questionnaires = finder('questionnaire', ({ kind }: Questionnaire) => [
  INSTRUMENTS[kind].name,
]);
const safetyPlans = finder('safetyPlan', (plan: SafetyPlan) => [
  ...writtenParts(plan).map(({ text }) => text),
  ...plan.contacts.map(({ name }) => name),
]);

/** Does the folding ahead of the first query. */
export function prepareSearch(searched: Pick<Searched, 'visits' | 'checkIns'>) {
  searched.visits.forEach(visits.keyOf);
  searched.checkIns.forEach(checkIns.keyOf);
}

/** The last day in the range that a medication was in use, or a day outside it if there is none. */
function lastDayInUse(medication: Medication, range: DayRange, now: Now): Day {
  const first = dayOf(medication.versions[0].from);
  const current = currentVersion(medication, now);
  const ended = current.schedule.type === 'historyOnly' ? current.schedule.lastDay : now.day;
  const last = current.state === 'stopped' ? lastDayBefore(current) : ended;
  if (first > range.to || first > last) return first;
  return last > range.to ? range.to : last;
}

/** Newest first. Doses come last, so that thousands of them never push a visit or a note out. */
export function search(searched: Searched, query: Query, now: Now) {
  const wants = (type?: SearchType) => query.type === null || query.type === type;
  const found: Hit[] = [];
  if (wants('visits')) {
    const latestFirst = [...searched.visits].sort(descending(localTime));
    found.push(...visits.find(latestFirst, query, ({ day }) => day));
    found.push(...questions.find(searched.questions, query, ({ askedAt }) => dayOf(askedAt)));
  }
  if (wants('medications')) {
    const dayFor = (medication: Medication) => lastDayInUse(medication, query.range, now);
    found.push(...medications.find(searched.medications, query, dayFor));
  }
  if (wants('checkIns')) found.push(...checkIns.find(searched.checkIns, query, ({ day }) => day));
  if (wants()) {
    found.push(...questionnaires.find(searched.questionnaires, query, ({ day }) => day));
    if (searched.safetyPlan)
      found.push(...safetyPlans.find([searched.safetyPlan], query, () => now.day));
  }
  found.sort(descending(({ day }) => day));

  const room = MOST_RESULTS + 1 - found.length;
  if (wants('doses') && searched.answers && room > 0) {
    found.push(...findDoses(searched.medications, searched.answers, query, now, room));
  }
  return { hits: found.slice(0, MOST_RESULTS), hasMore: found.length > MOST_RESULTS };
}
