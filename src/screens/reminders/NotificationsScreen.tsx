import Info from 'lucide-react-native/icons/info';
import { changeReminderSettings } from '@/diary/reminders/settings';
import { MAX_SCHEDULED } from '@/domain/reminders/plan';
import { NO_EXTRAS, NUDGE_MINUTES, wordsOf } from '@/domain/reminders/reminder';
import type { ReminderSettings } from '@/domain/reminders/schema';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Loading } from '@/ui/Loading';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { TimeField } from '@/ui/TimeField';
import { useDialogs } from '@/ui/dialogs';
import { useToast } from '@/ui/toast';
import { useFormats, usePorts } from '../common/device';
import { useSetting } from '../common/diary';
import type { ScreenProps } from '../common/navigation';
import { useWrite } from '../common/useWrite';
import { PlanCard } from './PlanCard';
import { ReminderBanner } from './ReminderBanner';
import { useReminders, useReminderState } from './useReminders';
import { useSystemSettings } from './useSystemSettings';

const FIRST_CHECK_IN_TIME = '19:00';

function TestButton() {
  const { notifier } = usePorts();
  const reminders = useReminders();
  const { alert } = useDialogs();
  const toast = useToast();

  async function send() {
    const title = 'Could not send a test';
    if (reminders.state.permission !== 'granted') await reminders.askPermission();
    if (reminders.state.permission !== 'granted') {
      return alert({ title, message: 'Notifications are off. Allow them, then try again.' });
    }
    try {
      await notifier.showNow('test');
      toast('Test reminder sent');
    } catch {
      await alert({ title, message: 'This device would not show the notification.' });
    }
  }

  return <Button label="Send a test reminder" variant="outline" onPress={() => void send()} />;
}

function Extras() {
  const formats = useFormats();
  const write = useWrite();
  const { nudge, checkInTime } = useSetting('reminders') ?? NO_EXTRAS;
  const isFull = useReminderState(({ plan }) => plan.some(({ lastCall }) => lastCall));
  const change = (changes: Partial<ReminderSettings>) =>
    void write((tx) => changeReminderSettings(tx, changes));

  return (
    <Section title="Extra reminders">
      <Card divided>
        <SwitchRow
          label="Second nudge"
          hint={`Once more after ${NUDGE_MINUTES} minutes, if a dose has no answer`}
          value={nudge}
          onChange={(on) => change({ nudge: on })}
        />
        <SwitchRow
          label="Daily check-in reminder"
          hint="Silent on a day when you have checked in"
          value={checkInTime !== null}
          onChange={(on) => change({ checkInTime: on ? FIRST_CHECK_IN_TIME : null })}
        />
      </Card>
      {isFull && (nudge || checkInTime !== null) && (
        <Banner
          message={`These are on hold for now. Only ${MAX_SCHEDULED} reminders can wait at once, and doses and visits come first.`}
        />
      )}
      {checkInTime !== null && (
        <TimeField
          label="Check-in reminder time"
          value={checkInTime}
          text={formats.time(checkInTime)}
          onChange={(time) => change({ checkInTime: time })}
        />
      )}
    </Section>
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { notifier } = usePorts();
  const { openExactAlarms } = useSystemSettings();
  const permission = useReminderState((state) => state.permission);
  const failed = useReminderState((state) => state.failed);

  return (
    <Screen title="Notifications" onBack={navigation.goBack}>
      <ReminderBanner />
      {permission ? <PlanCard permission={permission} /> : !failed && <Loading />}
      {!notifier.worksWhenClosed && (
        <Banner
          tone="accent"
          icon={Info}
          message="A browser can remind you only while the diary is open in a tab. For reminders at any time, use the phone app."
        />
      )}
      {openExactAlarms && (
        <Card title="Reminders on time">
          <Text>
            Android can hold a reminder back for an hour or more unless “Alarms & reminders” is
            allowed. The diary cannot see whether it is.
          </Text>
          <Button label="Open Alarms & reminders" variant="soft" onPress={openExactAlarms} />
        </Card>
      )}
      {permission !== 'unsupported' && <TestButton />}
      <Extras />
      <Text variant="caption" tone="muted">
        A reminder never names a medication, a clinic or a mood. For a dose it says “
        {wordsOf({ kind: 'dose' }).title}”.
      </Text>
    </Screen>
  );
}
