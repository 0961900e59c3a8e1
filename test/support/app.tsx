import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/time/wallClock';
import type { Ports } from '@/ports';
import { App } from '@/shell/App';
import { fakeDevice } from '../fakes/device';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Generous, since a screen is compiled when it first opens and a passcode is slow on purpose.
configure({ asyncUtilTimeout: 20_000 });

type Device = ReturnType<typeof fakeDevice>;
type Name = string | RegExp;

/** Starts the whole app. A device that `openDiary` has prepared skips the first-launch screen. */
export function launchApp(device: Device = fakeDevice()) {
  render(<App ports={device.ports as unknown as Ports} />);
  return device;
}

/** The system ends the app with no warning: nothing that it tries to write afterwards arrives. */
export async function killApp({ disk }: Device) {
  disk.cutPowerAfter(0);
  screen.unmount();
  await new Promise((resolve) => setTimeout(resolve, 50));
  disk.mend();
}

export async function press(name: Name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const openTab = (name: string) => press(name, 'tab');

export async function type(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in a date or time field. */
export async function pick(label: Name, value: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent(field, 'change', value));
}

export const see = async (text: Name) => (await screen.findAllByText(text))[0];

export const seeNo = (text: Name) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const passUntil = ({ clock }: Device, local: string) =>
  act(async () => clock.passUntil(local));

/** The person uses another app for a while, then comes back. */
export async function leaveFor({ clock, lifecycle }: Device, minutes: number) {
  await act(async () => lifecycle.enter('background'));
  await act(async () => {
    clock.pass(minutes * MINUTE_MS);
    lifecycle.enter('active');
  });
}
