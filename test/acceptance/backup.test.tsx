import { act, screen, waitFor } from '@testing-library/react-native';
import type { DiaryContents } from '@/domain/records';
import { seededDiary } from '../../bench/seededDiary';
import { fakeDevice } from '../fakes/device';
import { launchApp, leaveFor, openTab, passUntil, press, see, type } from '../support/app';
import { backupOf, RECOVERY_CODE, withPhotos } from '../support/backup';
import { checkIns, diaryWith, nextLaunch } from '../support/filledDiary';
import { enterCode } from '../support/passcode';

const CODE = '135790';
const A_RECOVERY_CODE = /^(\w{4}[-\s]){5}\w{4}$/;

async function openBackup(secret = RECOVERY_CODE, label = 'Recovery code') {
  await type(label, secret);
  await press('Open backup');
}

function fullDiary(): DiaryContents {
  const seeded = seededDiary({ days: 90, today: '2027-04-15' });
  const more = [1, 2, 3, 4, 5].map((copy) => ({ ...seeded.medications[0]!, id: `copy-${copy}` }));
  const medications = [...seeded.medications, ...more];
  return { ...seeded, medications, answers: seeded.answers.slice(-400) };
}

it('refuses half a backup, then restores the whole of it and plans reminders again', async () => {
  const { contents, photos } = withPhotos(fullDiary(), 2);
  const backup = await backupOf(contents, { photos });
  const { device, reopen } = await diaryWith(checkIns(1));
  launchApp(device);
  await openTab('More');
  await press(/^Restore/);

  device.files.toPick = backup.subarray(0, backup.length >> 1);
  await press('Choose a backup file');
  await see(/^This backup is incomplete/);
  expect(await nextLaunch(device)).toEqual(checkIns(1));
  expect(device.notifier.system.pending).toEqual([]);

  device.files.toPick = backup;
  await press('Choose a backup file');
  await openBackup();
  expect(await screen.findByLabelText('The backup')).toHaveTextContent(
    /90 check-ins9 medications400 doses4 visits.*2 photos/,
  );
  expect(screen.getByLabelText('Here now')).toHaveTextContent(/1 check-in0 medications/);
  await press('Replace with this backup');

  await see('Backup restored');
  await see('How is your mood today?');
  expect(await nextLaunch(device)).toEqual(contents);
  for (const [id, jpeg] of photos) expect(await (await reopen()).photo(id)).toEqual(jpeg);
  await waitFor(() => expect(device.notifier.system.pending).not.toEqual([]));
  expect(device.files.leftovers()).toEqual([]);
});

it('keeps one recovery code through a lock, asks nothing later, and nudges after 30 days', async () => {
  const { device } = await diaryWith(checkIns(3), CODE);
  launchApp(device);
  await enterCode(CODE);
  await openTab('More');
  await press(/No backup yet/);
  await press('Create a recovery code');
  const code = String((await see(A_RECOVERY_CODE))?.props.children);

  await leaveFor(device, 3);
  await enterCode(CODE);
  await see(code);
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  await press('I have kept this code somewhere safe', 'checkbox');
  await press('Back up now');
  await see(/^Backup made and checked/);

  await press('Back');
  await passUntil(device, '2027-05-15T09:00');
  await press(/Last backup 30 days ago. Worth making one/);
  await press('Back up now');
  await see('Last backup today');
  expect(device.files.saved.map(({ name }) => name)).toEqual([
    'diary-2027-04-15.diarybackup',
    'diary-2027-05-15.diarybackup',
  ]);
});

it('takes a backup under a passphrase to the first screen of another phone', async () => {
  const first = launchApp((await diaryWith(checkIns(3))).device);
  await openTab('More');
  await press(/No backup yet/);
  await press('Use my own passphrase instead');
  for (const passphrase of [CODE, 'otter lamp velvet rain']) {
    await type('Passphrase', passphrase);
    await type('Passphrase again', passphrase);
    await press('Use this passphrase');
    if (passphrase === CODE) await see('Use at least 12 characters');
  }
  await press('Back up now');
  await see(/^Backup made and checked/);
  screen.unmount();

  const second = launchApp(fakeDevice());
  second.files.toPick = first.files.saved[0]!.bytes;
  await press('Restore a backup');
  await press('Choose a backup file');
  await openBackup('otter lamp velvet snow', 'Backup passphrase');
  await see('That is not the passphrase for this backup.');
  await openBackup('otter lamp velvet rain', 'Backup passphrase');

  second.disk.fill(2);
  await press('Restore this backup');
  await press(/^Not now/);
  await see(/out of storage space/);
  second.disk.mend();
  await press('Restore this backup');
  await press('Set a passcode');
  await enterCode(CODE + CODE);
  await see('Backup restored');
  expect(await nextLaunch(second)).toEqual({ is: 'locked' });
  expect(await nextLaunch(second, CODE)).toEqual(checkIns(3));
});

it('keeps the chosen file when the lock falls behind the picker, and keeps the lock', async () => {
  const { device } = await diaryWith(checkIns(1), CODE);
  const { files } = launchApp(device);
  files.toPick = await backupOf(checkIns(5));
  const chosen = await files.pick();
  let closePicker = () => {};
  files.pick = () => new Promise((resolve) => (closePicker = () => resolve(chosen)));

  await enterCode(CODE);
  await openTab('More');
  await press(/^Restore/);
  await press('Choose a backup file');
  await leaveFor(device, 3);
  await act(async () => closePicker());
  await enterCode(CODE);

  await openBackup();
  await see('Your passcode stays the same.');
  await press('Replace with this backup');
  await see('Backup restored');
  expect(await nextLaunch(device)).toEqual({ is: 'locked' });
  expect(await nextLaunch(device, CODE)).toEqual(checkIns(5));
});
