import type { MedicationProposal } from '../medications/proposal';
import type { Medication } from '../medications/schema';
import { MEDICATION_LIMITS, UNITS } from '../medications/terms';
import { isCurrent } from '../medications/versions';
import { ascending } from '../order';
import { fold } from '../text/fold';
import { addDays, type Day } from '../time/days';
import type { Now } from '../time/wallClock';
import { type Directions, readDirections } from './directions/readDirections';
import { isNameWord, wordsOf } from './label/words';
import type { Candidate } from './readPrescription';

/** The hours suggested for "twice a day" and its like, by the number of doses. */
const WAKING_HOURS = [
  [8],
  [8, 20],
  [8, 14, 20],
  [8, 12, 16, 20],
  [7, 11, 15, 19, 23],
  [7, 10, 13, 16, 19, 22],
];
/** The same for "every 8 hours" and its like. */
const ROUND_THE_CLOCK = [[8], [8, 20], [6, 14, 22], [0, 6, 12, 18], [], [2, 6, 10, 14, 18, 22]];

const timeAt = (minuteOfDay: number) =>
  [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

function scheduleOf(directions: Directions, countable: boolean): MedicationProposal['schedule'] {
  const { asNeeded, timesPerDay, everyNDays, weekdays, moments, amount } = directions;
  if (asNeeded) return { type: 'asNeeded' };
  const everyDays = weekdays.length > 0 ? 1 : everyNDays;
  if (!timesPerDay || !everyDays || timesPerDay > MEDICATION_LIMITS.times) return null;

  const hours = (directions.evenlySpaced ? ROUND_THE_CLOCK : WAKING_HOURS)[timesPerDay - 1] ?? [];
  const suggested = hours.map((hour) => ({ minuteOfDay: hour * 60, amount }));
  const doses = (moments.length > 0 ? moments : suggested)
    .flatMap(({ minuteOfDay, amount }) =>
      minuteOfDay === null ? [] : { time: timeAt(minuteOfDay), amount: countable ? amount : null },
    )
    .sort(ascending(({ time }) => time));
  return doses.length === timesPerDay ? { type: 'fixed', doses, everyDays, weekdays } : null;
}

type Dosing = Pick<MedicationProposal, 'amount' | 'unit' | 'schedule'>;

/** Spoonfuls and puffs are no unit of the diary's, so their number is left out along with them. */
export function dosingOf({ instructions, form }: Pick<Candidate, 'instructions' | 'form'>): Dosing {
  const directions = readDirections(instructions);
  const printed = UNITS.find((unit) => unit === directions.unit) ?? null;
  const countable = printed !== null || directions.unit === null;
  return {
    amount: countable ? directions.amount : null,
    unit: countable ? (printed ?? form) : null,
    schedule: scheduleOf(directions, countable),
  };
}

/** What the medication form will have to ask for. */
export function unreadParts({ amount, schedule }: Dosing): string[] {
  const amounts = schedule?.type === 'fixed' ? schedule.doses.map((dose) => dose.amount) : [amount];
  return [...(amounts.includes(null) ? ['amount'] : []), ...(schedule ? [] : ['schedule'])];
}

export function toProposal(
  candidate: Candidate,
  prescriptionId: string,
  today: Day,
): MedicationProposal {
  const { name, strength, instructions, supply, endDate } = candidate;
  const dosing = dosingOf(candidate);
  const { durationDays } = readDirections(instructions);
  return {
    prescriptionId,
    name,
    strength,
    instructions,
    ...dosing,
    // Supply is counted in the unit of a dose, and 28 tablets are not 28 mg.
    supply: dosing.unit === 'mg' || dosing.unit === 'drop' ? null : supply,
    endDate: endDate ?? (durationDays ? addDays(today, durationDays - 1) : null),
  };
}

/** "Sertraline HCl" and "Zoloft (sertraline)" share a word that is neither a salt nor a form. */
const keyWords = (name: string) =>
  wordsOf(fold(name)).filter((word) => word.length > 2 && isNameWord(word));

/** The current medications that a scanned name may be a repeat of. */
export function alreadyTaken(name: string, medications: readonly Medication[], now: Now) {
  const words = keyWords(name);
  return medications.filter(
    (medication) =>
      isCurrent(medication, now) &&
      (fold(medication.name) === fold(name) ||
        keyWords(medication.name).some((word) => words.includes(word))),
  );
}
