import type { CheckIn } from '../checkIns/schema';
import { scheduledOn } from '../doses/schedule';
import type { Answer } from '../doses/schema';
import type { Medication } from '../medications/schema';
import type { Day, DayRange } from '../time/days';
import { importedUnder, mayBeSame } from './medications';
import { eachPaced, type Pace } from './pace';
import type { ImportedCheckIn, ImportedDose, Reading } from './reading';

/** A file's entries of one kind, beside the diary's. */
export interface Comparison<Imported, Stored> {
  fresh: Imported[];
  /** The diary has its own entry there, which stays unless the person chooses otherwise. */
  differing: { imported: Imported; stored: Stored }[];
  alreadyThere: number;
}

export interface ImportPlan {
  checkIns: Comparison<ImportedCheckIn, CheckIn>;
  doses: Comparison<ImportedDose, Answer>;
  /** Doses on days when the diary itself tracked that medication. */
  tracked: number;
  /** Entries dated after today. */
  future: number;
}

/** What the diary holds for the days of a file. */
interface Stored {
  checkIns: readonly CheckIn[];
  answers: readonly Answer[];
  medications: readonly Medication[];
}

/** From the first entry's day to the last one's. */
export function spanOf(entries: readonly { day: Day }[]): DayRange | undefined {
  let span: DayRange | undefined;
  for (const { day } of entries) {
    span ??= { from: day, to: day };
    if (day < span.from) span.from = day;
    if (day > span.to) span.to = day;
  }
  return span;
}

/** What an import writes. */
export const toWrite = <Imported>(
  { fresh, differing }: Comparison<Imported, unknown>,
  replace: boolean,
) => (replace ? fresh.concat(differing.map(({ imported }) => imported)) : fresh);

const saysTheSame = ({ updatedAt, ...fields }: ImportedCheckIn, stored: CheckIn) =>
  JSON.stringify({ ...stored, ...fields }) === JSON.stringify(stored);

/** Finds, for a dose in a file, what the diary already has for it. */
function doseFinder({ answers, medications }: Stored) {
  const imported = new Map<string, Answer>();
  const answeredDays = new Set<string>();
  for (const answer of answers) {
    const { medicationId, day, time, slot, importId } = answer;
    if (importId === undefined) answeredDays.add(medicationId + day);
    else
      imported.set(`${medicationId}${day}@${time}`, answer).set(medicationId + day + slot, answer);
  }

  const named = new Map<string, { homeId: string | undefined; alike: Medication[] }>();
  return ({ medication: name, day, time, slot }: ImportedDose) => {
    const { homeId, alike } = named.get(name) ?? {
      homeId: importedUnder(name, medications)?.id,
      alike: medications.filter((each) => mayBeSame(name, each.name) || each.importedAs === name),
    };
    if (!named.has(name)) named.set(name, { homeId, alike });

    const stored = imported.get(homeId + day + slot) ?? imported.get(`${homeId}${day}@${time}`);
    const isTracked = (each: Medication) =>
      answeredDays.has(each.id + day) || scheduledOn(each, day).length > 0;
    return stored ?? (alike.some(isTracked) ? 'tracked' : undefined);
  };
}

export async function planImport(
  reading: Reading,
  diary: Stored,
  today: Day,
  pace: Pace,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    checkIns: { fresh: [], differing: [], alreadyThere: 0 },
    doses: { fresh: [], differing: [], alreadyThere: 0 },
    tracked: 0,
    future: 0,
  };

  const checkInOn = new Map(diary.checkIns.map((checkIn) => [checkIn.day, checkIn]));
  await eachPaced(reading.checkIns, pace, (imported) => {
    const stored = checkInOn.get(imported.day);
    if (imported.day > today) plan.future++;
    else if (!stored) plan.checkIns.fresh.push(imported);
    else if (saysTheSame(imported, stored)) plan.checkIns.alreadyThere++;
    else plan.checkIns.differing.push({ imported, stored });
  });

  const find = doseFinder(diary);
  await eachPaced(reading.doses, pace, (imported) => {
    const stored = find(imported);
    if (imported.day > today) plan.future++;
    else if (stored === 'tracked') plan.tracked++;
    else if (!stored) plan.doses.fresh.push(imported);
    else if (stored.slot !== imported.slot || stored.outcome === imported.outcome)
      plan.doses.alreadyThere++;
    else plan.doses.differing.push({ imported, stored });
  });
  return plan;
}
