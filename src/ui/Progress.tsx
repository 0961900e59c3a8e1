import { View } from 'react-native';
import { Button } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';

interface Props {
  label: string;
  /** How much is done, from 0 to 1. */
  value: number;
  onCancel?: () => void;
}

export function Progress({ label, value, onCancel }: Props) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text>{label}</Text>
        {onCancel && <Button label="Cancel" variant="text" size="small" onPress={onCancel} />}
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.sunken, overflow: 'hidden' },
  done: { height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
