import { useRef } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { spacing } from './theme';

/** A scrolling body that keeps the field being typed in above the keyboard, also as it grows. */
export function FormScroll(props: ScrollViewProps) {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  const revealField = () => {
    // Android and browsers follow the caret themselves.
    if (Platform.OS !== 'ios' || !Keyboard.isVisible()) return;
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, y, _across, fieldHeight) => {
        const hidden = y + fieldHeight + spacing.xl - (top + height);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden, animated: false });
      });
    });
  };

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealField}
      onContentSizeChange={revealField}
      {...props}
    />
  );
}
