import { adherenceOf } from '@/domain/doses/adherence';
import type { Dose } from '@/domain/doses/doses';
import { doseAmountText, doseText, scheduleText } from '@/domain/medications/words';
import type { Course } from '@/domain/summary/courses';
import { findLastIndexSorted, groupBy } from '@/domain/lists';
import { datedChange, NO_FIGURE } from '@/domain/summary/words';
import { counted, dotted } from '@/domain/text/words';
import { type DayRange, daysBetween } from '@/domain/time/days';
import { localTime } from '@/domain/time/wallClock';
import { type Content, html, typed } from '../html';
import { type Context, dateText, rangeText, renderEach, table } from './context';
import { ADHERENCE_NOTE, COUNT_COLUMNS, countCells, takenOnlyCells } from './medicationTable';

/** A row for each dose step. */
function doseTable(context: Context, { doses, steps, isAsNeeded }: Course) {
  const settled = doses.filter(({ status, answer }) =>
    answer?.unscheduled ? status === 'taken' : status !== 'pending' && status !== 'unreadable',
  );
  // An extra, as-needed or imported dose belongs to no step, and goes by its own amount.
  function stepOf(dose: Dose) {
    const dueTime = localTime(dose);
    const stepIndex = findLastIndexSorted(steps, (step) => step.version.from <= dueTime);
    const version = steps[stepIndex]?.version;
    const isOwn = version?.schedule.type === 'fixed' && version.strength === dose.strength;
    return isOwn && !dose.answer?.unscheduled ? version : undefined;
  }
  const groups = groupBy(
    settled,
    (dose) =>
      stepOf(dose) ?? `${dose.answer?.unscheduled} ${dose.amount} ${dose.unit} ${dose.strength}`,
  );
  const rows = [...groups].map(([step, group]) => {
    const [first] = group;
    const unscheduled = first.answer?.unscheduled;
    return [
      dotted(
        typeof step === 'string'
          ? doseAmountText(first, context.formats)
          : doseText(step, context.formats),
        unscheduled && (isAsNeeded ? 'as needed' : 'extra'),
      ) || NO_FIGURE,
      rangeText(context, { from: first.day, to: (group.at(-1) ?? first).day }),
      ...(unscheduled ? takenOnlyCells(group.length) : countCells(adherenceOf(group))),
    ];
  });
  return rows.length > 0 && table([['Dose'], ['Dates', 196], ...COUNT_COLUMNS], rows);
}

/** "3 Mar, 7 Mar – 9 Mar". */
function runsOfDays(context: Context, doses: readonly Dose[]): string[] {
  const runs: DayRange[] = [];
  for (const { day } of doses) {
    const run = runs.at(-1);
    if (run && daysBetween(run.to, day) <= 1) run.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs.map((run) => rangeText(context, run));
}

const withReason = (text: string, reason: string | undefined) =>
  reason ? html`${text} (${typed(reason)})` : text;

/** "3 Mar", "7 Mar, 2 doses (felt sick)". */
const dosesByDay = (context: Context, doses: readonly Dose[]) =>
  [...groupBy(doses, ({ day, answer }) => `${day} ${answer?.reason}`).values()].map((group) => {
    const [{ day, answer }] = group;
    const count = group.length > 1 ? `, ${group.length} doses` : '';
    return withReason(`${dateText(context, day)}${count}`, answer?.reason);
  });

const listLine = (title: string, items: readonly Content[]) =>
  items.length > 0 &&
  html`<p><b>${title}:</b> ${items.map((item, index) => [index > 0 && '; ', item])}</p>`;

function courseEntry(context: Context, course: Course) {
  const { formats, plainYear } = context;
  const { name, latest, changes, doses, unscheduled, isAsNeeded } = course;
  const withStatus = (status: Dose['status']) => doses.filter((dose) => dose.status === status);
  const later = doses.filter(({ answer }) => answer?.recordedLater).length;
  const state = latest.state !== 'active' && latest.state;
  return html`<article>
    <h3>${typed(name)}</h3>
    <p class="quiet">
      ${dotted(latest.strength, scheduleText(latest, formats), latest.schedule.type !== 'historyOnly' && state)}
    </p>
    ${[
      doseTable(context, course),
      listLine(
        'Changes',
        changes.map((change) =>
          withReason(datedChange(change, formats, plainYear), change.version.reason),
        ),
      ),
      listLine('Skipped', dosesByDay(context, withStatus('skipped'))),
      listLine('Days with a missed dose', runsOfDays(context, withStatus('missed'))),
      listLine(isAsNeeded ? 'Taken' : 'Extra doses', dosesByDay(context, unscheduled)),
      listLine('Recorded later', later > 0 ? [counted(later, 'dose')] : []),
    ]}
  </article>`;
}

export async function medicationsSection(context: Context) {
  const { courses } = context.summary;
  return (
    courses.length > 0 &&
    html`<h2>Medications and adherence</h2>
      <p class="note">${ADHERENCE_NOTE}</p>
      ${await renderEach(context, courses, (course) => courseEntry(context, course))}`
  );
}

export function triedSection({ summary: { tried }, formats }: Context) {
  const rows = tried.flatMap(({ name, spells, highest }) =>
    spells.map(({ from, to, reason }, index) => [
      index === 0 && html`<b>${typed(name)}</b>`,
      to ? formats.range({ from, to }) : `Since ${formats.date(from)}`,
      index === 0 &&
        (highest
          .map((version) => doseText(version, formats))
          .filter(Boolean)
          .join('; ') ||
          NO_FIGURE),
      to ? typed(reason ?? 'None given') : 'Not stopped',
    ]),
  );
  const columns = [
    ['Medication', 160],
    ['Dates', 180],
    ['Highest dose', 150],
    ['Reason for stopping'],
  ] as const;
  return (
    rows.length > 0 &&
    html`<h2>Medications I have tried</h2>
      <p class="note">From the whole diary, not only these dates.</p>
      ${table(columns, rows)}`
  );
}
