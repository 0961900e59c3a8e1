import type { View } from 'react-native';

/** Phones move a screen reader to a new screen themselves. */
export function focusHeading(_screen: View | null): void {}
