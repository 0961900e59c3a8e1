import { View, type ViewProps } from 'react-native';
import { onKeys } from './keys';

// An arrow only moves the focus, and Space chooses: passing over an answer must not give it.
const step = (by: number) => () => {
  const focused = document.activeElement;
  const group = focused?.closest('[role=radiogroup]');
  const radios = Array.from(group?.querySelectorAll<HTMLElement>('[role=radio]') ?? []);
  radios.at((radios.findIndex((radio) => radio === focused) + by) % radios.length)?.focus();
};

const ARROWS = { ArrowDown: step(1), ArrowRight: step(1), ArrowUp: step(-1), ArrowLeft: step(-1) };

export function RadioGroup({ label, ...rest }: ViewProps & { label: string }) {
  return <View role="radiogroup" aria-label={label} {...onKeys(ARROWS)} {...rest} />;
}
