import { has, isAny, isMoment, isTiming, valuesOf, type Clause } from './clauses';
import type { Term } from './terms';

/** "One at night for a week, twice daily after": a step with no word to announce it. */
function changesAfterPeriod(terms: Term[], clauses: Clause[]): boolean {
  const at = terms.findIndex((one) => isAny(one, 'duration', 'span'));
  const [before, after] = [terms.slice(0, at), terms.slice(at)];
  if (at < 0 || !before.some(isTiming)) return false;
  const doses = new Set(clauses.map(({ amount }) => amount));
  const amount = before.findLast((one) => doses.has(one));
  const [count = before.filter(isMoment).length || 1] = valuesOf(before, 'count');
  return after.some((one) =>
    isAny(one, 'count')
      ? one.value !== count
      : amount && doses.has(one) && one.value !== amount.value,
  );
}

/** A taper, a loading dose or a planned step: no one schedule describes it. */
export function changesOverTime(terms: Term[], clauses: Clause[]): boolean {
  const after = (kind: string) => {
    const at = terms.findIndex((one) => isAny(one, kind));
    return at < 0 ? [] : terms.slice(at + 1);
  };
  const amounts = clauses.flatMap(({ amount }) => (amount ? [amount.value] : []));
  const step = after('adjust').slice(0, 3);
  const timed = clauses.filter((clause) => clause.terms.some(isTiming));
  const oneAfterAnother = timed.length > 1 && !terms.some(isMoment) && !has(terms, 'or', 'weekday');
  return (
    has(terms, 'taper') ||
    changesAfterPeriod(terms, clauses) ||
    after('then').some(
      (one) => isTiming(one) || isAny(one, 'amount', 'needed', 'adjust', 'directed'),
    ) ||
    // "To reduce cholesterol" is a reason, and "reduce to 1" a step.
    (has(terms, 'adjust') && (!isAny(step[0], 'word') || has(step, 'number', 'amount', 'dose'))) ||
    (has(terms, 'first') && amounts.length > 1) ||
    clauses.filter((clause) => has(clause.terms, 'duration')).length > 1 ||
    (new Set(amounts).size > 1 &&
      (oneAfterAnother || valuesOf(terms, 'interval').some((days) => days !== 1)))
  );
}
