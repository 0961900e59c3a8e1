import { fold } from '../text/fold';
import type { CheckIn } from './schema';

const COMMON = [
  'Dry mouth',
  'Nausea',
  'Headache',
  'Drowsiness',
  'Trouble sleeping',
  'Dizziness',
  'Restlessness',
  'Tremor',
  'Sweating',
  'Constipation',
  'Diarrhoea',
  'Appetite change',
  'Weight change',
  'Blurred vision',
  'Sexual problems',
  'Feeling numb',
];

const AT_HAND = { least: 3, most: 6 };

/** Keeps the first spelling of each name. */
function distinct(names: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const name of new Set(names)) if (!byKey.has(fold(name))) byKey.set(fold(name), name);
  return [...byKey.values()];
}

/** What to offer, given check-ins oldest first: the person's own lead, the latest first. */
export function sideEffectChoices(checkIns: readonly CheckIn[]) {
  const noted = distinct([...checkIns].reverse().flatMap(({ sideEffects = [] }) => sideEffects));
  const all = distinct([...noted, ...COMMON]);
  return {
    all,
    atHand: all.slice(0, Math.min(AT_HAND.most, Math.max(AT_HAND.least, noted.length))),
  };
}

/** "dry  mouth" is the known "Dry mouth", so that a summary counts the two as one. */
export function withSideEffect(
  chosen: string[],
  typed: string,
  known: readonly string[],
): string[] {
  const name = typed.trim().replace(/\s+/g, ' ');
  if (name === '') return chosen;
  return distinct([...chosen, known.find((each) => fold(each) === fold(name)) ?? name]);
}
