import { answerDoses } from '@/diary/medications/answers';
import {
  addMedication,
  editMedication,
  type MedicationInput,
} from '@/diary/medications/medications';
import { dosesIn } from '@/domain/doses/doses';
import type { EditOptions } from '@/domain/medications/edits';
import type { TypedRegimen } from '@/domain/medications/regimen';
import type { ScheduleDays } from '@/domain/medications/schema';
import { ALL_DAYS, type Day } from '@/domain/time/days';
import { createFormats } from '@/domain/time/formats';
import { dayOf, type LocalTime, timeOf } from '@/domain/time/wallClock';
import { BRITAIN, fakeDevice } from '../fakes/device';
import { openDiary } from './diary';

export const british = createFormats(BRITAIN);

export const tablets = (
  times: readonly string[],
  { strength = '50 mg', amount = 1, days = { type: 'daily' } as ScheduleDays } = {},
): TypedRegimen => ({
  strength,
  unit: 'tablet',
  schedule: { type: 'fixed', slots: times.map((time) => ({ time, amount })), days },
});

export const asNeeded = (
  maxDosesPerDay: number | null,
  minGapHours: number | null,
): TypedRegimen => ({
  strength: '25 mg',
  unit: 'tablet',
  schedule: { type: 'asNeeded', amount: 1, maxDosesPerDay, minGapHours },
});

/** A real diary with one medication, entered at `now`. */
export async function prescribe(
  now: LocalTime,
  regimen: TypedRegimen,
  { zone, ...rest }: Partial<MedicationInput> & { zone?: string } = {},
) {
  const opened = await openDiary(fakeDevice({ now, zone }));
  const { diary, device } = opened;
  const id = await diary.write((tx) => addMedication(tx, { name: 'Sertraline', regimen, ...rest }));
  const medications = () => diary.snapshot.records.medications;
  const answers = () => diary.history('answers', ALL_DAYS);
  const doses = async (from: Day, to = from) =>
    dosesIn(medications(), await answers(), { from, to }, diary.now());
  const answer = (due: LocalTime, outcome: 'taken' | 'skipped' = 'taken') =>
    diary.write((tx) =>
      answerDoses(tx, [{ medicationId: id, day: dayOf(due), time: timeOf(due) }], outcome),
    );

  return {
    ...opened,
    clock: device.clock,
    id,
    answers,
    doses,
    answer,
    medication() {
      const found = medications().find((each) => each.id === id);
      if (!found) throw new Error('The medication is gone');
      return found;
    },
    /** A day's doses, as "08:00 50 mg taken". */
    day: async (day: Day) =>
      (await doses(day)).map(({ time, strength, status }) => `${time} ${strength} ${status}`),
    /** Waits until the dose is due, or until `at`, and takes it. */
    take(due: LocalTime, at = due) {
      device.clock.passUntil(at);
      return answer(due);
    },
    edit: (edit: Partial<MedicationInput>, options?: EditOptions) =>
      diary.write((tx) => editMedication(tx, id, edit, options)),
  };
}
