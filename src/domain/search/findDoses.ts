import { type Dose, dosesIn } from '../doses/doses';
import type { Answer } from '../doses/schema';
import type { Medication } from '../medications/schema';
import type { History } from '../records';
import { addDays, type Day, type DayRange, lastDays } from '../time/days';
import { dayOf, type Now } from '../time/wallClock';
import { searchKey } from './match';

export interface DoseHit {
  kind: 'dose';
  item: Dose;
  medication: Medication;
  day: Day;
  text: string;
}

const FIRST_STRETCH_DAYS = 128;

/** The newest past doses whose medication, strength or reason for a skip matches. */
export function findDoses(
  medications: readonly Medication[],
  answers: History<Answer>,
  { key, range }: { key: string; range: DayRange },
  now: Now,
  most: number,
): DoseHit[] {
  const verdicts = new Map<string, boolean>();
  function matches(text: string | undefined): text is string {
    if (text === undefined) return false;
    const verdict = verdicts.get(text) ?? searchKey(text).includes(key);
    verdicts.set(text, verdict);
    return verdict;
  }

  const withReason = new Set(
    answers.entries.filter(({ reason }) => matches(reason)).map(({ medicationId }) => medicationId),
  );
  const candidates = medications.filter(
    ({ id, name, versions }) =>
      withReason.has(id) || versions.some(({ strength }) => matches(`${name} ${strength}`)),
  );
  if (candidates.length === 0) return [];

  const starts = candidates.map(({ versions }) => dayOf(versions[0].from));
  const [oldest = now.day] = [...starts, answers.entries[0]?.day ?? now.day].sort();
  const first = range.from > oldest ? range.from : oldest;
  const hits: DoseHit[] = [];

  // Ever longer stretches, going back: a common name fills the list from the last few months.
  let last = range.to < now.day ? range.to : now.day;
  for (let length = FIRST_STRETCH_DAYS; last >= first && hits.length < most; length *= 2) {
    for (const dose of dosesIn(candidates, answers, lastDays(length, last), now).reverse()) {
      const medication = candidates.find(({ id }) => id === dose.medicationId);
      if (!medication || dose.status === 'pending' || dose.day < first) continue;
      const text = [`${medication.name} ${dose.strength}`, dose.answer?.reason].find(matches);
      if (text) hits.push({ kind: 'dose', item: dose, medication, day: dose.day, text });
    }
    last = addDays(last, -length);
  }
  return hits.slice(0, most);
}
