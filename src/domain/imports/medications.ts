import type { Medication, Version } from '../medications/schema';
import { startOf } from '../medications/versions';
import { fold } from '../text/fold';
import type { DayRange } from '../time/days';
import { localTime, type Now } from '../time/wallClock';

/** "Lithium 400mg" and "lithium 400 mg" are one medication. */
export const medicationKey = (name: string) => fold(name).replace(/\s/g, '');

/** The words ahead of any strength or remark, each followed by a space. */
const stemOf = (name: string) =>
  `${fold(name)
    .replace(/\s+/g, ' ')
    .replace(/(?: \d|[,(]).*/, '')
    .trim()} `;

/** "Lithium 400 mg" may be "Lithium carbonate", but "Vitamin D" is not "Vitamin B12". */
export function mayBeSame(name: string, other: string): boolean {
  const [stem, otherStem] = [stemOf(name), stemOf(other)];
  return stem.startsWith(otherStem) || otherStem.startsWith(stem);
}

/** The medication that an earlier import made for this name. */
export const importedUnder = (name: string, medications: readonly Medication[]) =>
  medications.find(
    ({ importedAs }) => importedAs && medicationKey(importedAs) === medicationKey(name),
  );

export const historyVersions = ({ from, to }: DayRange, old?: Version): Medication['versions'] => [
  {
    appliedAt: null,
    state: 'stopped',
    strength: '',
    unit: 'tablet',
    ...old,
    from: startOf(from),
    schedule: { type: 'historyOnly', lastDay: to },
  },
];

/** With no schedule, it has no reminders and no missed doses but those that the file records. */
export const historyMedication = (
  { id, importId, name }: { id: string; importId: string; name: string },
  now: Now,
): Medication => ({
  id,
  name,
  notes: '',
  remindersOn: false,
  versions: historyVersions({ from: now.day, to: now.day }),
  trackedFrom: localTime(now),
  supply: null,
  prescriptionIds: [],
  deleted: false,
  importId,
  importedAs: name,
  createdAt: now.at,
  updatedAt: now.at,
});
