export const VISIT_TYPES = ['initial', 'follow_up', 'other'] as const;

export const VISIT_TYPE_NAMES: Record<(typeof VISIT_TYPES)[number], string> = {
  initial: 'Initial',
  follow_up: 'Follow-up',
  other: 'Other',
};

export const VISIT_LIMITS = {
  label: 80,
  prepNotes: 2000,
  question: 280,
  discussion: 4000,
  feelingNote: 500,
  nextSteps: 1000,
};
