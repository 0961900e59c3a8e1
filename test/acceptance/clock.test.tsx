import { fakeDevice } from '../fakes/device';
import { launchApp, see } from '../support/app';
import { openDiary } from '../support/diary';

it('shows the new day when midnight passes before the first clock subscription', async () => {
  const { device } = await openDiary(fakeDevice({ now: '2027-04-15T23:59' }));
  const timeBeforeMidnight = device.clock.now();
  device.clock.passUntil('2027-04-16T00:00');
  jest.spyOn(device.ports.clock, 'now').mockReturnValueOnce(timeBeforeMidnight);

  launchApp(device);

  expect(await see(/^Friday,? 16 April$/)).toBeOnTheScreen();
});
