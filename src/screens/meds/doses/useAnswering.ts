import { useRef } from 'react';
import { answerDoses, logDose, undoAnswers } from '@/diary/medications/answers';
import type { Transaction } from '@/diary/storage/Transaction';
import { limitWarnings } from '@/domain/doses/asNeeded';
import type { Dose } from '@/domain/doses/doses';
import type { Answer } from '@/domain/doses/schema';
import type { Medication } from '@/domain/medications/schema';
import { MINUTE_MS } from '@/domain/time/wallClock';
import { useDialogs } from '@/ui/dialogs';
import { useToast } from '@/ui/toast';
import { useFormats } from '../../common/device';
import { useDiary } from '../../common/diary';
import { useWrite } from '../../common/useWrite';
import { useRecentAnswers } from '../hooks';

function useUndoable() {
  const write = useWrite();
  const toast = useToast();
  return async (done: string, record: (tx: Transaction) => Promise<Answer[]>) => {
    const recorded: Answer[] = [];
    const isSaved = await write(async (tx) => recorded.push(...(await record(tx))));
    if (!isSaved || recorded.length === 0) return;
    toast(`${recorded.length === 1 ? 'Dose' : `${recorded.length} doses`} ${done}`, {
      label: 'Undo',
      onPress: () => void write((tx) => undoAnswers(tx, recorded)),
    });
  };
}

export function useAnswer() {
  const record = useUndoable();
  return (doses: readonly Dose[], outcome: 'taken' | 'skipped') =>
    void record(outcome, (tx) => answerDoses(tx, doses, outcome));
}

/** One tap logs the usual amount. It asks first only past a limit, or straight after another. */
export function useLogDose(medication: Medication) {
  const diary = useDiary();
  const formats = useFormats();
  const { confirm } = useDialogs();
  const record = useUndoable();
  const answers = useRecentAnswers()?.entries ?? [];
  const isLogging = useRef(false);

  async function log() {
    const now = diary.now();
    const warnings = limitWarnings(medication, answers, now.at, now, formats);
    const wasJustLogged = answers.some(
      ({ medicationId, answeredAt, recordedLater }) =>
        medicationId === medication.id &&
        !recordedLater &&
        Math.abs(now.at - answeredAt) < MINUTE_MS,
    );
    if (wasJustLogged) warnings.unshift('You logged a dose a moment ago.');
    const question = {
      title: 'Log another dose?',
      message: warnings.join(' '),
      confirmLabel: 'Log it anyway',
    };
    if (warnings.length > 0 && !(await confirm(question))) return;
    await record('logged', async (tx) => [await logDose(tx, medication.id)]);
  }

  return () => {
    if (isLogging.current) return;
    isLogging.current = true;
    void log().finally(() => (isLogging.current = false));
  };
}
