import type { Regimen } from '@/domain/medications/schema';
import { directionsDiffer, strengthDiffers } from '@/domain/prescriptions/differences';
import { dosingOf } from '@/domain/prescriptions/toProposal';

const ONE_TABLET_DAILY: Regimen = {
  strength: '50 mg',
  unit: 'tablet',
  schedule: {
    type: 'fixed',
    slots: [{ id: 'a', time: '09:30', amount: 1 }],
    days: { type: 'daily' },
  },
};

const printed = (strength: string, instructions = '') => ({
  strength,
  ...dosingOf({ instructions, form: null }),
});

it.each([
  ['50MG', false],
  ['', false],
  ['100 mg', true],
])('a repeat at %j changes the strength: %s', (strength, expected) => {
  expect(strengthDiffers(printed(strength), ONE_TABLET_DAILY)).toBe(expected);
});

it.each([
  ['one each morning', false],
  ['50 mg daily', false],
  ['as directed', false],
  ['two each morning', true],
  ['one twice a day', true],
  ['one on alternate days', true],
  ['one on Mondays', true],
  ['one when needed', true],
])('a repeat that says %j changes the schedule: %s', (instructions, expected) => {
  expect(directionsDiffer(printed('', instructions), ONE_TABLET_DAILY)).toBe(expected);
});
