import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { Screen } from '@/ui/Screen';
import { CheckInCard } from '../checkIn/CheckInCard';
import { UnsavedCheckIns } from '../checkIn/UnsavedCheckIns';
import { TodayDoses } from '../meds/TodayDoses';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { DamageNotice } from '../common/DamageNotice';
import { useFormats, useToday } from '../common/device';
import { NextVisit } from './NextVisit';

export function TodayScreen() {
  const navigation = useNavigation();
  const formats = useFormats();
  const day = useToday();

  return (
    <Screen
      wide
      title="Today"
      subtitle={formats.longDate(day, day)}
      actions={
        <Button
          label="Help now"
          icon={LifeBuoy}
          variant="text"
          size="small"
          tone="muted"
          onPress={() => navigation.navigate('HelpNow')}
        />
      }
    >
      <DamageNotice />
      <Columns>
        <>
          <CheckInCard />
          <UnsavedCheckIns />
          <ReminderBanner />
          <TodayDoses />
        </>
        <NextVisit />
      </Columns>
    </Screen>
  );
}
