import { screen } from '@testing-library/react-native';
import { BRITAIN, fakeDevice } from '../fakes/device';
import { launchApp, leaveFor, press, see, seeNo, type } from '../support/app';
import { openDiary } from '../support/diary';

const deviceIn = (region: string) => fakeDevice({ locale: { ...BRITAIN, region } });

it('calls and texts the region’s line from Unlock, and shows nothing of the diary there', async () => {
  const { device, diary } = await openDiary(deviceIn('US'), { passcode: '135790' });
  await diary.write((tx) =>
    tx.set('safetyPlan', { contacts: [{ name: 'Sister', phone: '202 555 0142' }] }),
  );
  launchApp(device);
  await press('Help now');
  await press('Call 988');
  await press('Text 988');
  expect(device.links.opened).toEqual(['tel:988', 'sms:988']);
  expect(screen.queryByText(/Sister/, { includeHiddenElements: true })).toBeNull();
});

it('guesses no number for an unlisted region, and keeps a chosen one while locked', async () => {
  const { device } = await openDiary(deviceIn('AT'), { passcode: '135790' });
  launchApp(device);
  for (const digit of '135790') await press(digit);
  await see('How is your mood today?');
  await press('Help now');
  await see(/Call your local emergency services/);
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();

  await press('Region: Somewhere else');
  await press('Germany', 'radio');
  await leaveFor(device, 3);
  await see('Enter your passcode');
  await press('Help now');
  await press('Call 0800 111 0 111');
  expect(device.links.opened).toEqual(['tel:08001110111']);
});

it('gives the number to dial when the device cannot call', async () => {
  const { device } = await openDiary();
  device.links.open = () => Promise.reject(new Error('No dialler'));
  launchApp(device);
  await press('Help now');
  await press('Call 116 123');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Use a phone to reach 116 123/);
});

it('keeps a plan as a draft, saves it, calls a contact and exports it as text', async () => {
  const { device } = await openDiary();
  launchApp(device);
  await press('Help now');
  await press('Add contacts and a plan');
  await type('What helps when I am on my own', 'Tea & a <long> walk');
  await press('Close');
  await press('Keep as a draft');

  await press('Add contacts and a plan');
  await press('Add a contact');
  await type('Name', 'Sister');
  await type('Phone number', 'at work');
  await press('Save plan');
  await see('Enter one phone number, in digits');
  await type('Phone number', '07700 900123');
  await press('Add a contact');
  await press('Save plan');
  await seeNo('Save plan');

  await see('Tea & a <long> walk');
  expect(screen.getAllByRole('button', { name: /^Text/ })).toHaveLength(1);
  await press('Call Sister');
  expect(device.links.opened).toEqual(['tel:07700900123']);

  await press('Export as PDF');
  for (const text of ['Tea &amp; a &lt;long&gt; walk', '07700 900123', '116 123']) {
    expect(device.documents.shared[0]?.html).toContain(text);
  }
});
