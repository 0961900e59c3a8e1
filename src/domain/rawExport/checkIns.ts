import type { CheckIn } from '../checkIns/schema';
import { type Columns, instant, yesOrNo } from './csv';

/** These headings together are how an import knows the file for the app's own. */
export const CHECK_IN_COLUMNS = {
  date: ({ day }) => day,
  mood: ({ score }) => score,
  note: ({ note }) => note,
  sleep_hours: ({ sleepHours }) => sleepHours,
  anxiety: ({ anxiety }) => anxiety,
  elevated_mood: ({ elevatedMood }) => elevatedMood,
  irritability: ({ irritability }) => irritability,
  // As JSON, since a side effect in a person's own words can hold any separator.
  side_effects: ({ sideEffects }) => sideEffects && JSON.stringify(sideEffects),
  raise_at_visit: ({ raise }) => yesOrNo(raise),
  updated_at: ({ updatedAt }) => instant(updatedAt),
} satisfies Columns<CheckIn>;
