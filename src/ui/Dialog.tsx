import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import {
  AppState,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Stack } from './Stack';
import { noteTap, raiseTapShield, TapShield } from './TapShield';
import { Text } from './Text';
import { makeStyles, spacing, useIsWide } from './theme';

interface Props {
  title: string;
  message?: string;
  /** Called for the Close button, a tap outside, Escape and Android's Back. */
  onClose: () => void;
  /** Turn off when the footer has its own way out. */
  closeButton?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A sheet on a phone and a centred card on a wide window. It is open while it is rendered. */
export function Dialog({ title, message, onClose, closeButton = true, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const away = useIsAway();
  useKeyboardPutAway();
  useLayoutEffect(() => {
    raiseTapShield();
    return raiseTapShield;
  }, []);
  return (
    <Overlay label={title} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && styles.centred, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          onStartShouldSetResponderCapture={noteTap}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, wide && styles.card, away && styles.unseen]}
        >
          <FormScroll
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              !wide && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <Row wrap={false} justify="space-between">
              <Text variant="headline" heading={2}>
                {title}
              </Text>
              {closeButton && (
                <View style={styles.close}>
                  <IconButton icon={X} label="Close" tone="muted" onPress={onClose} />
                </View>
              )}
            </Row>
            {!!message && <Text tone="muted">{message}</Text>}
            {children}
            {!!footer && (
              <Stack gap="sm" style={styles.footer}>
                {footer}
              </Stack>
            )}
          </FormScroll>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Overlay>
  );
}

/** A dialog lies above the cover that hides the diary in the app switcher. */
function useIsAway() {
  const [away, setAway] = useState(false);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => setAway(state !== 'active'));
    return () => listener.remove();
  }, []);
  return away;
}

/** Leaves the field that was being typed in behind the dialog, but not one inside it. */
function useKeyboardPutAway() {
  const [field] = useState(() =>
    Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput(),
  );
  useLayoutEffect(() => {
    field?.blur();
  }, [field]);
}

const useStyles = makeStyles(({ colors, size }) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialogWidth,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
  },
  card: { borderRadius: spacing.xl, marginBottom: spacing.xl },
  unseen: { opacity: 0 },
  content: { gap: spacing.md, padding: 20, paddingTop: spacing.xl },
  close: { margin: -spacing.md, marginLeft: 0 },
  footer: { paddingTop: spacing.xs },
}));
