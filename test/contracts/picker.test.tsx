import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Picker } from '@/ui/Picker';
import { press } from '../support/app';

const isAndroid = Platform.OS === 'android';

it.each([
  ['date', 'RNCDatePicker', '2027-03-27', '2027-03-27T12:00Z', '2027-03-28T12:00Z', '2027-03-28'],
  ['time', 'RNCTimePicker', '08:00', '2000-01-01T08:00Z', '2000-01-01T23:45Z', '23:45'],
] as const)(
  'opens the phone’s %s picker in UTC, so that no zone shifts the choice',
  async (mode, module, value, opensAt, picks, expected) => {
    const onChange = jest.fn();
    const answer = { action: `${mode}SetAction`, timestamp: Date.parse(picks), utcOffset: 0 };
    const { open, dismiss } = NativeModules[module];
    open.mockResolvedValue(answer);
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Picker mode={mode} label="When" value={value} text={value} onChange={onChange}>
          {null}
        </Picker>
      </SafeAreaInsetsContext>,
    );
    await press('When');

    if (isAndroid) {
      expect(open.mock.lastCall).toMatchObject([
        { value: Date.parse(opensAt), timeZoneName: 'UTC' },
      ]);
    } else {
      const native = screen.UNSAFE_getByType('RNDateTimePicker' as never);
      expect(native.props).toMatchObject({ date: Date.parse(opensAt), timeZoneName: 'UTC' });
      await act(async () => fireEvent(native, 'change', { nativeEvent: answer }));
      await press('Done');
    }
    expect(onChange.mock.calls).toEqual([[expected]]);

    screen.unmount();
    expect(dismiss).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  },
);
