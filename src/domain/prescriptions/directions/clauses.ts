import { term, type Term } from './terms';

/** An amount and what is said about it: "two at night" in "one in the morning and two at night". */
export interface Clause {
  amount: Term | null;
  terms: Term[];
  /** Joined on by "and", so it adds doses. Otherwise it may only repeat what came before. */
  added: boolean;
}

export const isAny = (candidate: Term | undefined, ...kinds: string[]) =>
  kinds.includes(candidate?.kind ?? 'edge');

export const isMoment = (candidate?: Term) => isAny(candidate, 'part', 'clock');

export const isTiming = (candidate?: Term) =>
  isMoment(candidate) || isAny(candidate, 'count', 'interval', 'weekday');

export const has = (terms: Term[], ...kinds: string[]) => terms.some((one) => isAny(one, ...kinds));

export const valuesOf = (terms: Term[], kind: string) => [
  ...new Set(terms.filter((one) => one.kind === kind).map(({ value }) => value)),
];

/** "Do not take at night" is no schedule. A warning lasts until the next sentence or instruction. */
export function withoutWarnings(terms: Term[]): Term[] {
  let warning = false;
  return terms.filter((current, at) => {
    if (isAny(current, 'not')) warning = true;
    else if (isAny(current, 'stop', 'needed', 'then', 'taper', 'limit')) warning = false;
    else if (isAny(current, 'take') && !isAny(terms[at - 1], 'not')) warning = false;
    else if (isAny(current, 'and', ',') && isAny(terms[at + 1], 'number', 'amount'))
      warning = false;
    return !warning;
  });
}

/** A number with no unit is an amount only where one belongs: first, after a verb, or by a time. */
export function withBareAmounts(terms: Term[]): Term[] {
  let stated = false;
  return terms.map((current, at) => {
    const [before, after] = [terms[at - 1], terms[at + 1]];
    let read = current;
    if (isAny(current, 'ceiling') && !stated) read = term('amount');
    if (isAny(current, 'number')) {
      const echo = stated && isAny(after, 'count', 'interval') && after?.value === current.value;
      const placed =
        isAny(before, 'edge', 'take', 'then') ||
        (isTiming(after) && !(echo && isAny(before, 'amount'))) ||
        isAny(after, 'needed', 'first', 'directed') ||
        ((isMoment(before) || isAny(before, 'and', 'or')) && (current.value ?? 0) < 5);
      if (placed) read = term('amount', current.value);
    }
    stated ||= isAny(read, 'amount');
    return read;
  });
}

const COUNTED = [undefined, 'tablet', 'capsule', 'patch', 'injection', 'item', 'dose'];
const PACK_SIZE = 7;

export const sameUnit = (a: Term, b: Term) =>
  a.unit === b.unit || !b.unit || (COUNTED.includes(a.unit) && COUNTED.includes(b.unit));

export function toClauses(terms: Term[]): Clause[] {
  let open: Clause = { amount: null, terms: [], added: false };
  const clauses = [open];
  let timed = false;
  terms.forEach((current, at) => {
    timed ||= isTiming(current);
    if (!isAny(current, 'amount')) open.terms.push(current);
    else if (!open.amount) open.amount = current;
    // "1 tablet (50 mg) daily" says one amount twice, so the second opens no clause.
    else if (timed || sameUnit(open.amount, current)) {
      const added = terms.slice(Math.max(0, at - 2), at).some((near) => isAny(near, 'and'));
      open = { amount: current, terms: [], added };
      clauses.push(open);
      timed = false;
    }
  });

  // A later amount with no time of its own may be the pack ("28 tablets") or the strength.
  const first = clauses[0]?.amount;
  return clauses.map((clause, at) => {
    const { amount } = clause;
    if (at === 0 || !first || !amount || clause.terms.some(isTiming)) return clause;
    const isPack = COUNTED.includes(amount.unit) && (amount.value ?? 0) >= PACK_SIZE;
    return isPack || !sameUnit(first, amount) ? { ...clause, amount: null } : clause;
  });
}
