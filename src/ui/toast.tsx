import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { makeStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;
type Area = Pick<ViewStyle, 'left' | 'width' | 'height'>;

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

const ToastContext = createContext<ShowToast | null>(null);
const AreaContext = createContext<(area: Area) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [toast, setToast] = useState<{ message: string; action?: ToastAction }>();
  const [area, setArea] = useState<Area>({ left: 0, width: '100%', height: '80%' });
  const show = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);
  const action = toast?.action;

  // "Saved" must not linger over the next form. One with an action stays for its time.
  const moveOn = () => {
    if (toast && !action) setToast(undefined);
    return false;
  };

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <AreaContext value={setArea}>
        <View style={styles.app} onStartShouldSetResponderCapture={moveOn}>
          {children}
        </View>
      </AreaContext>
      <View role="status" style={[styles.area, area]}>
        {toast && (
          <Row
            gap="lg"
            justify="space-between"
            style={[styles.toast, !action && styles.untouchable]}
          >
            <Text tone="bg" style={styles.message}>
              {toast.message}
            </Text>
            {action && (
              <Button
                label={action.label}
                variant="text"
                size="small"
                tone="accentSoft"
                onPress={() => {
                  setToast(undefined);
                  action.onPress();
                }}
              />
            )}
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const show = useContext(ToastContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

/** The screen in front says where its body ends, so that a toast clears its button and the tabs. */
export function useToastArea() {
  return useContext(AreaContext);
}

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  app: { flex: 1 },
  area: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  untouchable: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.md },
}));
