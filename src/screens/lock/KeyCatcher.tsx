import { TextInput } from 'react-native';

/** Passes on the keys of a hardware keyboard, which a phone sends only to a focused field. */
export function KeyCatcher({ onKey }: { onKey: (key: string) => unknown }) {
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
      value=""
      onKeyPress={({ nativeEvent }) => onKey(nativeEvent.key)}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
