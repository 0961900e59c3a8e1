export const UNITS = ['tablet', 'capsule', 'mg', 'ml', 'drop', 'injection', 'patch'] as const;
export type Unit = (typeof UNITS)[number];

export const MEDICATION_LIMITS = {
  name: 80,
  strength: 40,
  times: 6,
  notes: 2000,
  reason: 200,
  amount: 100_000,
  /** The longest gap between doses, and the longest part of a cycle. */
  days: 365,
  steps: 60,
};
