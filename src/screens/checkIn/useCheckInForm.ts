import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { deleteCheckIn, saveCheckIn } from '@/diary/checkIns';
import { dayProblem } from '@/domain/checkIns/dates';
import { type CheckInFields, checkInFields, checkInFormSchema } from '@/domain/checkIns/form';
import type { CheckIn } from '@/domain/checkIns/schema';
import { type Day, oneDay } from '@/domain/time/days';
import { afterPaint } from '@/ui/afterPaint';
import { useDialogs } from '@/ui/dialogs';
import { useToast } from '@/ui/toast';
import { useFormats, useToday } from '../common/device';
import { useDiary } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useDraftForm } from '../common/useDraftForm';
import { useWrite } from '../common/useWrite';

export interface CheckInFormOptions {
  day: Day;
  score?: number;
  /** The check-in to edit. */
  stored?: CheckIn;
  draftId: string;
}

export function useCheckInForm({ day, score, stored, draftId }: CheckInFormOptions) {
  const navigation = useNavigation<ScreenProps<'CheckIn'>['navigation']>();
  const diary = useDiary();
  const today = useToday();
  const formats = useFormats();
  const { confirm } = useDialogs();
  const toast = useToast();
  const write = useWrite();

  const [edited] = useState(stored);
  const [schema] = useState(() => checkInFormSchema(edited));
  const draft = useDraftForm({
    draftId,
    schema,
    initial: checkInFields(day, edited),
    chosen: score === undefined ? undefined : { score },
  });
  const values = useWatch({
    control: draft.form.control,
    compute: (fields: CheckInFields) => ({ day: fields.day, score: fields.score }),
  });

  // A score picked on Today wins over the draft when a lock reopens the form, so it has to keep up.
  const routeScore = useRef(score);
  useEffect(() => {
    const formScore = values.score;
    if (routeScore.current === undefined || formScore === null) return;
    if (formScore === routeScore.current) return;
    routeScore.current = formScore;
    afterPaint(() => navigation.setParams({ score: formScore }));
  }, [navigation, values.score]);

  async function mayTake(chosenDay: Day) {
    // A day that is not allowed goes on to be refused, with its reason.
    if (chosenDay === edited?.day || dayProblem(chosenDay, today)) return true;
    const [other] = (await diary.history('checkIns', oneDay(chosenDay))).entries;
    if (!other) return true;
    return confirm({
      title: 'Replace the earlier check-in?',
      message: `You already checked in ${formats.onDate(chosenDay, today)}, with mood ${other.score}${other.note.trim() && ' and a note'}. A day holds one check-in, so this one would take its place.`,
      confirmLabel: 'Replace',
    });
  }

  return {
    draft,
    edited,
    values,
    dayError: dayProblem(values.day, today, edited?.day),

    save: async () => {
      const saved = await draft.save(
        (tx, answers) => saveCheckIn(tx, answers, edited?.day),
        (answers) => mayTake(answers.day),
      );
      if (!saved) return;
      navigation.goBack();
      toast('Check-in saved');
    },

    remove: async () => {
      const sure = await confirm({
        title: 'Delete this check-in?',
        message: `The check-in for ${formats.longDate(day, today)} will be removed for good.`,
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!sure || !(await write((tx) => deleteCheckIn(tx, day)))) return;
      draft.discard();
      navigation.goBack();
      toast('Check-in deleted');
    },

    close: async () => {
      if (await draft.mayClose()) navigation.goBack();
    },
  };
}
