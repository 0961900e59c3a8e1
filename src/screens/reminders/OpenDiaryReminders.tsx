import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { Diary } from '@/diary/storage/Diary';
import { catchUpRange } from '@/domain/doses/answers';
import { GRACE_MS } from '@/domain/doses/doses';
import type { Subject } from '@/domain/reminders/reminder';
import { dayOf, toInstant } from '@/domain/time/wallClock';
import { useDialogs } from '@/ui/dialogs';
import { useDiary } from '../common/diary';
import type { Routes } from '../common/navigation';
import { useReminders, useReminderState } from './useReminders';
import { useSystemSettings } from './useSystemSettings';

const push = <Name extends keyof Routes>(name: Name, params: Routes[Name]) =>
  StackActions.push(name, params);

function wayTo(subject: Subject, diary: Diary) {
  const { at, day: today, zone } = diary.now();
  if (
    subject.type === 'visit' &&
    diary.snapshot.records.visits.some(({ id }) => id === subject.id)
  ) {
    return push('VisitDetail', { id: subject.id });
  }
  if (subject.type === 'dose') {
    const day = dayOf(subject.due);
    const hasLeftToday = day < today && toInstant(subject.due, zone) + GRACE_MS <= at;
    if (hasLeftToday && day >= catchUpRange(today).from) return push('CatchUp', { day });
  }
  return StackActions.popTo('Tabs', { screen: 'Today' });
}

function useTappedNotification() {
  const diary = useDiary();
  const reminders = useReminders();
  const navigation = use(NavigationContainerRefContext);
  const destination = useReminderState((state) => state.destination);

  useEffect(() => {
    if (!destination || !navigation) return;
    const go = () => {
      reminders.acknowledge('destination');
      navigation.dispatch(wayTo(destination, diary));
    };
    return navigation.isReady() ? go() : navigation.addListener('ready', go);
  }, [destination, diary, navigation, reminders]);
}

/** Asks for what reminders need when the first is wanted, each thing once on a device. */
function useFirstReminder() {
  const reminders = useReminders();
  const { confirm } = useDialogs();
  const { openExactAlarms } = useSystemSettings();
  const need = useReminderState(({ plan, permission }) => {
    if (plan.length === 0) return undefined;
    if (permission === 'askable') return 'permission';
    return permission === 'granted' && openExactAlarms ? 'exactAlarms' : undefined;
  });

  useEffect(() => {
    async function ask() {
      if (!need || !(await reminders.isFirstTimeAsking(need))) return;
      if (need === 'permission') return reminders.askPermission();
      const agrees = await confirm({
        title: 'Get reminders on time',
        message:
          'Android can hold a reminder back for an hour or more. To prevent that, allow “Alarms & reminders” for Diary.',
        confirmLabel: 'Open the setting',
        cancelLabel: 'Not now',
      });
      if (agrees) openExactAlarms?.();
    }
    void ask();
  }, [need, reminders, confirm, openExactAlarms]);
}

/** Inside the navigation container, while the diary is open. */
export function OpenDiaryReminders() {
  const diary = useDiary();
  const reminders = useReminders();
  useEffect(() => reminders.follow(diary), [reminders, diary]);
  useTappedNotification();
  useFirstReminder();
  return null;
}
