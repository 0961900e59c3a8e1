import { useState } from 'react';
import { useIsInFront } from '@/ui/useIsInFront';

/** Stops following `value` while the screen is covered, so that a save never redraws the graph. */
export function useFrozenOnBlur<Value>(value: Value): Value {
  const isFocused = useIsInFront();
  const [frozen, setFrozen] = useState<{ value: Value }>();
  if (isFocused && frozen) setFrozen(undefined);
  if (!isFocused && !frozen) setFrozen({ value });
  return !isFocused && frozen ? frozen.value : value;
}
