import { useRef } from 'react';
import { TextInput } from 'react-native';

/** Passes on the keys of a hardware keyboard, which a phone sends only to a focused field. */
export function KeyCatcher({ onKey }: { onKey: (key: string) => unknown }) {
  // Android reports key presses for its soft keyboard only, so the keys are read from the text.
  const length = useRef(0);
  function follow(text: string) {
    const keys = text.length < length.current ? ['Backspace'] : text.slice(length.current);
    length.current = text.length;
    for (const key of keys) onKey(key);
  }

  return (
    <TextInput
      aria-hidden
      accessibilityElementsHidden
      importantForAccessibility="no"
      importantForAutofill="no"
      autoFocus
      caretHidden
      contextMenuHidden
      autoCorrect={false}
      keyboardType="number-pad"
      showSoftInputOnFocus={false}
      secureTextEntry
      onChangeText={follow}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
