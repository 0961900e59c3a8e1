import { screen } from '@testing-library/react-native';
import { press } from './app';

/** Waits for the pad to be ready, as it is not while a code is being checked. */
export async function enterCode(digits: string) {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of digits) await press(digit);
}
