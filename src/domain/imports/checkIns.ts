import { ascending } from '../order';
import type { Day } from '../time/days';
import { roundHalfUp } from './cells/scores';
import type { Reading } from './reading';
import type { MoodEntry, Scorer } from './source';

/** An entry with no time stays behind the one that it follows in the file. */
function inTimeOrder(entries: readonly MoodEntry[]): MoodEntry[] {
  let order = -Infinity;
  return entries
    .map((entry) => ({ entry, order: (order = entry.order ?? order) }))
    .sort(ascending((each) => each.order))
    .map(({ entry }) => entry);
}

/** Adds one day's entries as one check-in: the mean of their scores, and every note. */
export function addCheckIn(reading: Reading, day: Day, entries: MoodEntry[], scoreOf: Scorer) {
  let [sum, count] = [0, 0];
  for (const { row, moods } of entries) {
    for (const written of moods) {
      const score = scoreOf(written);
      if (score === undefined) {
        reading.unusable.push({ row, reason: 'the mood is not on the scale', written });
      } else {
        sum += score;
        count++;
      }
    }
  }

  const ordered = inTimeOrder(entries);
  const noted = ordered.filter(({ note }) => note !== '');
  if (count > 0) {
    const note = noted.map((entry) => entry.note).join('\n\n');
    reading.checkIns.push({
      ...ordered.at(-1)?.details,
      day,
      score: roundHalfUp(sum / count),
      note,
    });
    return;
  }
  for (const { row, note } of noted.filter(({ moods }) => moods.length === 0)) {
    reading.unusable.push({ row, reason: 'the day has a note but no mood', written: note });
  }
}
