import type { Visit } from '@/domain/visits/schema';

export const visitOn = (day: string, rest: Partial<Visit> = {}): Visit => ({
  id: `visit-${day}`,
  day,
  time: '10:30',
  label: 'Outpatient clinic',
  type: 'follow_up',
  prepNotes: '',
  reminderOffsetMin: null,
  discussion: '',
  feelingScore: null,
  feelingNote: '',
  nextSteps: '',
  ticked: [],
  letGo: [],
  cancelled: false,
  createdAt: 0,
  updatedAt: 0,
  ...rest,
});
