import { type Dose, dosesIn } from '../doses/doses';
import { EMPTY_PLAN, writtenParts } from '../help/safetyPlan';
import { spanOf } from '../imports/plan';
import type { Medication, Version } from '../medications/schema';
import { medicationStatus } from '../medications/versions';
import { scheduleText } from '../medications/words';
import { ascending } from '../order';
import { INSTRUMENTS } from '../questionnaires/instruments';
import type { Questionnaire } from '../questionnaires/schema';
import { scoreOf } from '../questionnaires/scoring';
import type { DiaryContents } from '../records';
import { type Month, oneDay } from '../time/days';
import type { Formats } from '../time/formats';
import { dayOf, localTime, type Now } from '../time/wallClock';
import type { Visit } from '../visits/schema';
import { visitStatus } from '../visits/visits';
import { CHECK_IN_COLUMNS } from './checkIns';
import { type Columns, csvPieces, instant, yesOrNo } from './csv';

export interface Context {
  now: Now;
  formats: Formats;
  /** Months whose stored answers no longer open. Their doses are not missed ones. */
  unreadable: readonly Month[];
}

/** Missed doses are never stored, so they are worked out here as on every screen. */
function pastDoses({ medications, answers }: DiaryContents, { now, unreadable }: Context): Dose[] {
  const starts = medications.map(({ trackedFrom }) => ({ day: dayOf(trackedFrom) }));
  const range = spanOf([...starts, ...answers, now]) ?? oneDay(now.day);
  return dosesIn(medications, { entries: answers, unreadable }, range, now).filter(
    ({ status }) => status !== 'pending',
  );
}

function doseColumns(medications: readonly Medication[]): Columns<Dose> {
  const names = new Map(medications.map(({ id, name }) => [id, name]));
  return {
    date: ({ day }) => day,
    time: ({ time }) => time,
    medication: ({ medicationId }) => names.get(medicationId),
    strength: ({ strength }) => strength,
    amount: ({ amount }) => amount,
    unit: ({ unit }) => unit,
    status: ({ status }) => status,
    scheduled: ({ answer }) => yesOrNo(!answer?.unscheduled),
    taken_at: ({ answer }) => answer?.takenAt,
    answered_at: ({ answer }) => instant(answer?.answeredAt),
    recorded_later: ({ answer }) => yesOrNo(answer?.recordedLater),
    reason: ({ answer }) => answer?.reason,
  };
}

const medicationColumns = (now: Now): Columns<Medication> => ({
  medication: ({ name }) => name,
  status: (medication) => (medication.deleted ? 'deleted' : medicationStatus(medication, now)),
  reminders: ({ remindersOn }) => yesOrNo(remindersOn),
  notes: ({ notes }) => notes,
  supply_counted: ({ supply }) => supply?.counted.amount,
  supply_counted_at: ({ supply }) => supply?.counted.at,
  refilled_since: ({ supply }) => supply?.refills.reduce((sum, { amount }) => sum + amount, 0),
  entered_at: ({ trackedFrom }) => trackedFrom,
});

const versionColumns = (formats: Formats): Columns<Version & { name: string }> => ({
  medication: ({ name }) => name,
  from: ({ from }) => from,
  state: ({ state }) => state,
  strength: ({ strength }) => strength,
  schedule: (version) => scheduleText(version, formats),
  most_doses_a_day: ({ schedule }) =>
    schedule.type === 'asNeeded' ? schedule.maxDosesPerDay : null,
  least_hours_apart: ({ schedule }) => (schedule.type === 'asNeeded' ? schedule.minGapHours : null),
  reason: ({ reason }) => reason,
});

const visitColumns = (now: Now): Columns<Visit> => ({
  date: ({ day }) => day,
  time: ({ time }) => time,
  with: ({ label }) => label,
  type: ({ type }) => type,
  status: (visit) => visitStatus(visit, now),
  to_raise: ({ prepNotes }) => prepNotes,
  ticked: ({ ticked }) => ticked.join('\n'),
  discussion: ({ discussion }) => discussion,
  feeling: ({ feelingScore }) => feelingScore,
  feeling_note: ({ feelingNote }) => feelingNote,
  next_steps: ({ nextSteps }) => nextSteps,
  reminder_minutes_before: ({ reminderOffsetMin }) => reminderOffsetMin,
});

const QUESTIONNAIRE_COLUMNS: Columns<Questionnaire> = {
  date: ({ day }) => day,
  questionnaire: ({ kind }) => INSTRUMENTS[kind].name,
  total: (questionnaire) => scoreOf(questionnaire)?.total,
  ...Object.fromEntries(
    INSTRUMENTS.phq9.items.map((_, index) => [
      `item_${index + 1}`,
      ({ answers }) => answers[index],
    ]),
  ),
  difficulty: ({ difficulty }) => difficulty,
};

/** The whole diary as CSV files, by name. Each is written piece by piece as it is read. */
export function csvTables(contents: DiaryContents, context: Context) {
  const { medications, settings } = contents;
  const plan = settings.safetyPlan ?? EMPTY_PLAN;
  return {
    'check-ins': csvPieces(contents.checkIns, CHECK_IN_COLUMNS),
    doses: csvPieces(pastDoses(contents, context), doseColumns(medications)),
    medications: csvPieces(medications, medicationColumns(context.now)),
    'medication-changes': csvPieces(
      medications.flatMap(({ name, versions }) =>
        versions.map((version) => ({ ...version, name })),
      ),
      versionColumns(context.formats),
    ),
    visits: csvPieces([...contents.visits].sort(ascending(localTime)), visitColumns(context.now)),
    questions: csvPieces(contents.questions, {
      noted_at: ({ askedAt }) => askedAt,
      question: ({ text }) => text,
    }),
    questionnaires: csvPieces(contents.questionnaires, QUESTIONNAIRE_COLUMNS),
    prescriptions: csvPieces(contents.prescriptions, {
      scanned_on: ({ day }) => day,
      issued_on: ({ issuedOn }) => issuedOn,
      text: ({ text }) => text,
    }),
    'safety-plan': csvPieces(writtenParts(plan), {
      part: ({ title }) => title,
      text: ({ text }) => text,
    }),
    contacts: csvPieces(plan.contacts, { name: ({ name }) => name, phone: ({ phone }) => phone }),
  };
}
