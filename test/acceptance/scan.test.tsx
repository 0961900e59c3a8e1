import { act, screen, waitFor } from '@testing-library/react-native';
import { addMedication } from '@/diary/medications/medications';
import type { Diary } from '@/diary/storage/Diary';
import { ALL_DAYS } from '@/domain/time/days';
import type { Picked } from '@/ports/photos';
import { photoOf } from '../fakes/photos';
import { killApp, launchApp, leaveFor, openTab, press, see, seeNo, type } from '../support/app';
import { openDiary } from '../support/diary';
import { enterCode } from '../support/passcode';

const PASSCODE = '135790';
const PHOTO = photoOf('the pixels of a label');
const TWO = `17 Mar 2027
Sertraline 100 mg tablets
One every morning
Qty: 28
Buspirone 1O mg
One tablet twice daily for 7 days`;

const valueOf = async (label: string) => (await screen.findByLabelText(label)).props.value;
const prescriptionsIn = async (diary: Diary) =>
  (await diary.history('prescriptions', ALL_DAYS)).entries;

const unlock = () => enterCode(PASSCODE);

async function openScan(text: string, { locked = false, takesSertraline = false } = {}) {
  const opened = await openDiary(undefined, locked ? { passcode: PASSCODE } : {});
  if (takesSertraline) {
    const schedule = { slots: [{ time: '09:00', amount: 1 }], days: { type: 'daily' as const } };
    await opened.diary.write((tx) =>
      addMedication(tx, {
        name: 'Sertraline HCl',
        startDay: '2027-04-01',
        endDay: '2027-04-16',
        regimen: { strength: '50 mg', unit: 'tablet', schedule: { type: 'fixed', ...schedule } },
      }),
    );
  }
  opened.device.photos.willGive(PHOTO);
  opened.device.textReader.willRead(text);
  launchApp(opened.device);
  if (locked) await unlock();
  await openTab('Meds');
  if (takesSertraline) await press('Add medication');
  await press('Scan prescription');
  return opened;
}

it('check 5: a scanned label is reviewed, and then prefills Medication edit', async () => {
  const { device, reopen } = await openScan('Sertraline 50 mg take one daily');
  await see(/ML Kit.*never sends the photo or its text/);
  await press('Take a photo');

  await see('1 medication found');
  expect([await valueOf('Name'), await valueOf('Strength')]).toEqual(['Sertraline', '50 mg']);
  expect(screen.getByRole('button', { name: 'Continue with 0 of 1' })).toBeDisabled();
  await press('Confirm Sertraline');
  await press('Continue with 1 of 1');

  await see('New medication');
  expect([await valueOf('Name'), await valueOf('Strength')]).toEqual(['Sertraline', '50 mg']);
  expect(await valueOf('Amount per dose')).toBe('1');
  expect(device.photos.asked).toEqual(['camera']);
  expect(device.photos.lent.size).toBe(0);
  expect(Buffer.from(device.database.bytes()).toString()).not.toMatch(/pixels|Sertraline/);
  expect((await reopen()).snapshot.records.medications).toEqual([]);
});

it('saves several in turn with their photo, which can be deleted without them', async () => {
  const { reopen } = await openScan(TWO);
  await press('Choose from library');
  await see('Not certain. The photo seems to say “1O mg”.');
  await press('Confirm Sertraline');
  await press('Confirm Buspirone');
  await press('Continue with 2 of 2');
  expect(await valueOf('Supply left (optional)')).toBe('28');
  await press('Save medication');
  await screen.findByDisplayValue('Buspirone');
  expect(await valueOf('Strength')).toBe('');
  await press('Save medication');

  await press(/^Prescription photo/);
  await see('Issued 17 Mar · Scanned 15 Apr');
  await press('Zoom in');
  await see('200%');
  await press('Delete prescription');
  await press('Delete');
  await see('Prescription deleted');

  const diary = await reopen();
  expect(diary.snapshot.records.medications.map((each) => each.prescriptionIds)).toEqual([[], []]);
  expect(diary.snapshot.records.drafts).toEqual([]);
  expect(await prescriptionsIn(diary)).toEqual([]);
});

it('gives no default for an amount or schedule that was not read', async () => {
  const { reopen } = await openScan('Diazepam 2 mg tablets\nTake as directed');
  await press('Take a photo');
  await see(/No single amount or schedule was read/);
  await press('Confirm Diazepam');
  await press('Continue with 1 of 1');
  await press('Save medication');
  await see(/Not saved yet/);
  expect((await reopen()).snapshot.records.medications).toEqual([]);
});

describe('a medication that is already active', () => {
  const NEW_END = { state: 'stopped', from: '2027-05-13T00:00' };

  async function scanRepeat(strength: string) {
    const text = `28 SERTRALINE ${strength} tablets\nTake one daily for 28 days`;
    const opened = await openScan(text, { takesSertraline: true });
    await press('Take a photo');
    await press('Confirm SERTRALINE');
    await press('Continue with 1 of 1');
    await see('You already take Sertraline HCl 50 mg');
    return async () => {
      await see('Prescription photo');
      return (await opened.reopen()).snapshot.records.medications;
    };
  }

  it('takes a refill, keeps its one schedule and ends with the new prescription', async () => {
    const saved = await scanRepeat('50mg');
    await press('Add a refill');
    await press('Save refill');
    expect(await saved()).toMatchObject([
      { versions: [{ strength: '50 mg' }, NEW_END], supply: { counted: { amount: 28 } } },
    ]);
  });

  it('takes a change of dose, and keeps its history', async () => {
    const saved = await scanRepeat('100 mg');
    await press('Change its dose');
    await press('Save medication');
    await press(/changed/, 'radio');
    await press('Save change');
    expect(await saved()).toMatchObject([
      { versions: [{ strength: '50 mg' }, { strength: '100 mg' }, NEW_END] },
    ]);
  });
});

it('survives the diary locking behind the camera, and again during the review', async () => {
  const { device } = await openScan('Sertraline 5O mg take one daily', { locked: true });
  let takePhoto = (_: Picked) => {};
  device.photos.willGive(new Promise((resolve) => (takePhoto = resolve)));
  await press('Take a photo');
  await leaveFor(device, 3);
  await seeNo('Take a photo');
  await act(async () => takePhoto(PHOTO));
  await unlock();

  await type('Strength', '50 mg');
  await leaveFor(device, 3);
  await unlock();
  expect(await valueOf('Strength')).toBe('50 mg');
});

it('explains a denied permission and offers manual entry', async () => {
  const { device } = await openScan('');
  device.photos.willGive('denied');
  await press('Take a photo');
  await see('Camera or photo access is off');
  await press('Enter manually');
  expect(await valueOf('Name')).toBe('');
});

it('keeps nothing of a cancelled reading or an unreadable photo', async () => {
  const { device, reopen } = await openScan('');
  const large = { ...PHOTO, jpeg: new Uint8Array(50_000) };
  const holdsPhoto = () => device.database.rows().some(({ body }) => body.length > 50_000);
  device.photos.willGive(large);
  device.textReader.willRead(new Promise(() => {}));
  await press('Take a photo');
  await waitFor(() => expect(device.photos.lent.size).toBe(1));
  expect(holdsPhoto()).toBe(true);
  await press('Cancel');

  device.textReader.willRead('');
  await press('Take a photo');
  await see('No medication text found — enter manually');
  await press('Enter manually');
  await see('New medication');
  expect([holdsPhoto(), device.photos.lent.size]).toEqual([false, 0]);
  expect((await reopen()).snapshot.records.drafts).toEqual([]);
});

it('offers to finish a scan that was cut short', async () => {
  const { device } = await openScan('Sertraline 50 mg take one tablet daily');
  await press('Take a photo');
  await press('Confirm Sertraline');
  await press('Continue with 1 of 1');
  await see('New medication');
  await killApp(device);
  launchApp(device);
  await openTab('Meds');
  await press(/^Finish your scan/);
  await press('Save medication');
  await see('Prescription photo');
});
