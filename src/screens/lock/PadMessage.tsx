import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { withText } from '@/ui/textUnits';
import { useAnnouncement } from '@/ui/useAnnouncement';

interface Props {
  alert: string | undefined;
  /** Changes each second, so it is not read out by itself. */
  timer?: string | null;
}

/** Keeps its room when empty, so that no key moves under a finger. */
export function PadMessage({ alert, timer }: Props) {
  useAnnouncement(alert);
  return (
    <View style={{ minHeight: withText(40), justifyContent: 'center' }}>
      {!!alert && (
        <Text role="alert" variant="caption" tone="notice" align="center">
          {alert}
        </Text>
      )}
      {!!timer && (
        <Text role="timer" variant="label" tone="notice" align="center">
          {timer}
        </Text>
      )}
    </View>
  );
}
