export const RATINGS = ['anxiety', 'elevatedMood', 'irritability'] as const;

export type Rating = (typeof RATINGS)[number];

export const RATING_NAMES: Record<Rating, string> = {
  anxiety: 'Anxiety',
  elevatedMood: 'Elevated mood',
  irritability: 'Irritability',
};

/** A rating is an index into this list. */
export const SEVERITY_NAMES = ['None', 'Mild', 'Moderate', 'Severe'] as const;

export const CHECK_IN_LIMITS = { note: 280, sideEffect: 40, daysBack: 30 };
