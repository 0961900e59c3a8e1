import { type Limit, LIMITS, type Outcome } from './outcome';

const TARGET = 0.98;
const LIVES_LISTED = 10;
const limits = Object.keys(LIMITS) as Limit[];

const lost = ({ unreminded }: Outcome) => limits.reduce((sum, limit) => sum + unreminded[limit], 0);
const share = (outcome: Outcome) => 1 - lost(outcome) / (outcome.due || 1);
/** Rounded down, so that 100% means every one. */
const percent = (fraction: number) => `${(Math.floor(fraction * 10_000) / 100).toFixed(2)}%`;

function describe(outcome: Outcome): string {
  const { life, about, unreminded } = outcome;
  const main = limits.reduce((a, b) => (unreminded[b] > unreminded[a] ? b : a));
  return `  life ${life}: ${percent(share(outcome))} (${about}); mostly: ${LIMITS[main]}`;
}

export function report(outcomes: Outcome[]): { lines: string[]; exitCode: number } {
  const total = (count: (outcome: Outcome) => number) =>
    outcomes.reduce((sum, outcome) => sum + count(outcome), 0);
  const due = total((outcome) => outcome.due);
  const ofDue = (count: number) => percent(count / (due || 1));
  const short = outcomes
    .filter((outcome) => share(outcome) < TARGET)
    .sort((a, b) => share(a) - share(b));
  const violations = outcomes.flatMap(({ life, violation }) =>
    violation ? `  life ${life}: ${violation.fault}: ${violation.detail}` : [],
  );

  const lines = [
    `Lives: ${outcomes.length}`,
    `Doses due and unanswered: ${due}`,
    'Not reminded, by the limit that stood in the way:',
    ...limits.map((limit) => {
      const count = total(({ unreminded }) => unreminded[limit]);
      return `  ${ofDue(count)} (${count}) ${LIMITS[limit]}`;
    }),
    `Lives under ${TARGET * 100}%: ${short.length}${short.length > LIVES_LISTED ? ', the lowest being' : ''}`,
    ...short.slice(0, LIVES_LISTED).map(describe),
    `Reminders that the system repeated before the app saw a change of zone or clock: ${total(({ strays }) => strays)}`,
    `Violations: ${violations.length}`,
    ...violations,
    `Reminded by the nearest 60, one per dose: ${ofDue(total((outcome) => outcome.remindedByNearest60))}`,
    `Reminded: ${ofDue(due - total(lost))}`,
  ];
  return { lines, exitCode: violations.length > 0 ? 1 : 0 };
}
