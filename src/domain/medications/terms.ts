export const UNITS = ['tablet', 'capsule', 'mg', 'ml', 'drop', 'injection', 'patch'] as const;
export type Unit = (typeof UNITS)[number];

export const MEDICATION_LIMITS = { name: 80, strength: 40, times: 6 };
