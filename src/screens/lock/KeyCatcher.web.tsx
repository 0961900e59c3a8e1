import { type ComponentProps, useEffect, useEffectEvent } from 'react';
import type * as Phone from './KeyCatcher';

export function KeyCatcher({ onKey }: ComponentProps<typeof Phone.KeyCatcher>) {
  const onKeyDown = useEffectEvent(({ key, altKey, ctrlKey, metaKey, repeat }: KeyboardEvent) => {
    // A digit held down would use up every try in a moment.
    if (!altKey && !ctrlKey && !metaKey && (!repeat || key === 'Backspace')) onKey(key);
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  return null;
}
