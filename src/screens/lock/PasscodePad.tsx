import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { PASSCODE_LENGTH } from '@/diary/vault/lockRules';
import { Icon, type IconGlyph } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { KeyCatcher } from './KeyCatcher';

export interface Shortcut {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

interface Props {
  onComplete: (digits: string) => void;
  /** A whole code is being checked. */
  busy: boolean;
  disabled?: boolean;
  /** Goes to the left of the zero. */
  shortcut?: Shortcut | null;
  /** Goes between the dots and the keys. */
  children: ReactNode;
}

const ROWS = ['123', '456', '789'].map((row) => row.split(''));
const PLACES = Array.from({ length: PASSCODE_LENGTH }, (_, place) => place);

export function PasscodePad({ onComplete, busy, disabled, shortcut, children }: Props) {
  const styles = useStyles();
  // Keys can come faster than renders.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const filled = busy ? PASSCODE_LENGTH : count;

  function press(key: string) {
    if (busy || disabled) return;
    const typed = key === 'Backspace' ? digits.current.slice(0, -1) : digits.current + key;
    const isWhole = typed.length === PASSCODE_LENGTH;
    digits.current = isWhole ? '' : typed;
    setCount(digits.current.length);
    if (isWhole) onComplete(typed);
  }

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      aria-label={digit}
      showsPressFirst={false}
      disabled={disabled}
      onPress={() => press(digit)}
      style={[styles.key, styles.raised]}
    >
      <Text variant="title" maxFontSizeMultiplier={2} selectable={false} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Stack gap="xxs" align="center">
      <KeyCatcher onKey={(key) => /^(\d|Backspace)$/.test(key) && press(key)} />
      <Row
        accessible
        role="img"
        aria-label={`${filled} of ${PASSCODE_LENGTH} digits entered`}
        style={styles.dots}
      >
        {PLACES.map((place) => (
          <View key={place} style={[styles.dot, place < filled && styles.filled]} />
        ))}
      </Row>
      {children}
      <Stack gap="lg">
        {ROWS.map((row) => (
          <View key={row[0]} style={styles.keys}>
            {row.map(digitKey)}
          </View>
        ))}
        <View style={styles.keys}>
          {shortcut ? (
            <Touchable aria-label={shortcut.label} onPress={shortcut.onPress} style={styles.key}>
              <Icon icon={shortcut.icon} tone="accent" size={30} />
            </Touchable>
          ) : (
            <View style={styles.key} />
          )}
          {digitKey('0')}
          <Touchable
            aria-label="Delete last digit"
            showsPressFirst={false}
            disabled={disabled}
            onPress={() => press('Backspace')}
            style={styles.key}
          >
            <Icon icon={Delete} tone="muted" size={28} />
          </Touchable>
        </View>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, size, spacing }) => ({
  dots: { columnGap: 18, paddingTop: spacing.sm },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  keys: { flexDirection: 'row', gap: 28 },
  key: {
    width: size.padKey,
    height: size.padKey,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.sunken },
  digit: { fontWeight: '400' },
}));
