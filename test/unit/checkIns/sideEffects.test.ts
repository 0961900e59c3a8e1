import { sideEffectChoices, withSideEffect } from '@/domain/checkIns/sideEffects';

const noting = (...sideEffects: string[]) => ({
  day: '2027-04-01',
  score: 5,
  note: '',
  updatedAt: 0,
  sideEffects,
});

it('offers three common side effects to a newcomer', () => {
  expect(sideEffectChoices([]).atHand).toEqual(['Dry mouth', 'Nausea', 'Headache']);
});

it('puts the person’s own first, the latest leading, and lists each once', () => {
  const { atHand, all } = sideEffectChoices([noting('Nausea'), noting('Vivid dreams')]);
  expect(atHand).toEqual(['Vivid dreams', 'Nausea', 'Dry mouth']);
  expect(all.filter((name) => name === 'Nausea')).toHaveLength(1);
});

it('keeps the form short when many were noted, and still lists them all', () => {
  const names = [...'ABCDEFGH'];
  const { atHand, all } = sideEffectChoices([noting(...names)]);
  expect(atHand).toEqual(names.slice(0, 6));
  expect(all.slice(0, 8)).toEqual(names);
});

it.each([
  [' dry  MOUTH ', ['Yawning', 'Dry mouth']],
  ['yawning', ['Yawning']],
  ['   ', ['Yawning']],
  ['Jaw ache', ['Yawning', 'Jaw ache']],
])('adds the typed %p under its known spelling, once', (typed, expected) => {
  expect(withSideEffect(['Yawning'], typed, ['Dry mouth'])).toEqual(expected);
});
