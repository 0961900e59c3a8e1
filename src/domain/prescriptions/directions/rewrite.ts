import type { Term } from './terms';

export interface Match {
  terms: Term[];
  /** The values of the matched `number` terms, in order. */
  numbers: (number | null)[];
  /** Whether the term `distance` places back is one of these kinds. The text begins at `start`. */
  follows(kinds: string, distance?: number): boolean;
  /** The same, looking ahead. The text finishes with `end`. */
  precedes(kinds: string, distance?: number): boolean;
}

/** Returns what replaces the match, or false to leave it to the next rule. */
type Build = (match: Match) => Term | Term[] | false;

export interface Rule {
  slots: { kinds: string[]; optional: boolean }[];
  build: Build;
}

/** In a pattern, `a|b` is either kind of term and `a?` may be absent. */
export function rule(pattern: string, build: Build): Rule {
  const slots = pattern.split(' ').map((slot) => ({
    kinds: slot.replace('?', '').split('|'),
    optional: slot.endsWith('?'),
  }));
  return { slots, build };
}

function matchedLength({ slots }: Rule, input: Term[], start: number): number {
  let at = start;
  for (const { kinds, optional } of slots) {
    if (kinds.includes(input[at]?.kind ?? 'end')) at++;
    else if (!optional) return 0;
  }
  return at - start;
}

/** One sweep from left to right, where the first rule that fits wins. It never backs up. */
export function rewrite(input: Term[], rules: Rule[]): Term[] {
  const output: Term[] = [];

  function step(at: number): number {
    for (const candidate of rules) {
      const length = matchedLength(candidate, input, at);
      if (length === 0) continue;
      const terms = input.slice(at, at + length);
      const built = candidate.build({
        terms,
        numbers: terms.filter(({ kind }) => kind === 'number').map(({ value }) => value),
        follows: (kinds, distance = 1) =>
          kinds.split('|').includes(output.at(-distance)?.kind ?? 'start'),
        precedes: (kinds, distance = 1) =>
          kinds.split('|').includes(input[at + length + distance - 1]?.kind ?? 'end'),
      });
      if (!built) continue;
      output.push(...[built].flat());
      return length;
    }
    output.push(...input.slice(at, at + 1));
    return 1;
  }

  for (let at = 0; at < input.length;) at += step(at);
  return output;
}
