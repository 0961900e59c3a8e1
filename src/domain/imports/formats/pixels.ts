import { z } from '../../zod';
import { readDate } from '../cells/dates';
import { keyword, noteFrom } from '../cells/words';
import { FIVE_STEPS, numbersOn } from '../cells/scores';
import type { JsonFormat } from '../source';

const daySchema = z.object({
  date: z.string(),
  type: z.string().nullish(),
  scores: z.array(z.union([z.number(), z.string(), z.null()])),
  notes: z.string().nullish(),
});

export const pixels: JsonFormat = {
  format: 'Pixels',

  itemsIn: (json) =>
    Array.isArray(json) && json.slice(0, 100).some((day) => daySchema.safeParse(day).success)
      ? json
      : undefined,

  read(json, row) {
    const day = daySchema.safeParse(json).data;
    if (!day) return { row, reason: 'the entry is not as Pixels writes one', written: '' };
    if (day.type && keyword(day.type) !== 'mood') return undefined;
    return {
      row,
      date: readDate(day.date),
      order: undefined,
      moods: day.scores.map(String),
      note: noteFrom(day.notes ?? ''),
    };
  },

  scoring: () => numbersOn(FIVE_STEPS),
};
