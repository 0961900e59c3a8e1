// When a tap changes what is on screen, the second half of a double tap would land on whatever
// now lies under the finger: another score, or the next form's Save. That spot is briefly covered.
import { useSyncExternalStore } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 450;
const WIDTH = 64;

let lastTap: { left: number; top: number; at: number } | undefined;
let covered: typeof lastTap;
const listeners = new Set<() => void>();

function cover(spot: typeof covered) {
  covered = spot;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** For `onStartShouldSetResponderCapture`. It only watches. */
export function noteTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  lastTap = { left: pageX - WIDTH / 2, top: pageY - WIDTH / 2, at: performance.now() };
  return false;
}

/** Call as a screen or a dialog comes or goes. */
export function raiseTapShield() {
  const tap = lastTap;
  const remaining = tap ? tap.at + DOUBLE_TAP_MS - performance.now() : 0;
  if (remaining <= 0) return;
  cover(tap);
  setTimeout(() => covered === tap && cover(undefined), remaining);
}

/** Goes last in a view that fills the window. */
export function TapShield() {
  const spot = useSyncExternalStore(subscribe, () => covered);
  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.left, top: spot.top }]} />
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: WIDTH, height: WIDTH } });
