import { dayOf, HOUR_MS, toLocalTime } from '../../time/wallClock';
import { z } from '../../zod';
import { readDate } from '../cells/dates';
import { keyword, noteFrom } from '../cells/words';
import { moodsIn, scoreOn } from '../cells/scores';
import { readInstant } from '../cells/times';
import type { JsonFormat } from '../source';

const RATINGS = [
  'extremely_bad',
  'very_bad',
  'bad',
  'neutral',
  'good',
  'very_good',
  'extremely_good',
];

// `settings` can hold the person's passcode, and is never looked at.
const fileSchema = z.object({
  items: z.custom<object>((items) => typeof items === 'object' && items),
});
const itemSchema = z.object({
  date: z.string().nullish(),
  dateTime: z.string().nullish(),
  rating: z.string(),
  message: z.string().nullish(),
});

/** Whether an instant falls on a day anywhere, from UTC−12 to UTC+14. */
function couldFallOn(day: string | undefined, at: number) {
  const hours = (at - Date.parse(day ?? '')) / HOUR_MS;
  return hours >= -14 && hours < 24 + 12;
}

export const pixy: JsonFormat = {
  format: 'Pixy',

  itemsIn(json) {
    const file = fileSchema.safeParse(json).data;
    if (!file) return undefined;
    const items: unknown[] = Object.values(file.items);
    const fits = items.slice(0, 100).some((item) => itemSchema.safeParse(item).success);
    return fits || items.length === 0 ? items : undefined;
  },

  read(json, row, zone) {
    const item = itemSchema.safeParse(json).data;
    if (!item) return { row, reason: 'the entry is not as Pixy writes one', written: '' };
    const date = readDate(item.date ?? '');
    const at = readInstant(item.dateTime ?? '');
    // One of Pixy's date pickers moves `dateTime` and leaves `date` behind.
    const isStale =
      at !== undefined && ![date.dayFirst, date.monthFirst].some((day) => couldFallOn(day, at));
    return {
      row,
      date: isStale ? readDate(dayOf(toLocalTime(at, zone))) : date,
      order: at,
      moods: moodsIn(keyword(item.rating)),
      note: noteFrom(item.message ?? ''),
    };
  },

  scoring: () => (mood) => scoreOn({ worst: 0, best: RATINGS.length - 1 }, RATINGS.indexOf(mood)),
};
