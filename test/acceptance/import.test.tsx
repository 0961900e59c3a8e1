import { act, screen, waitFor } from '@testing-library/react-native';
import { saveCheckIn } from '@/diary/checkIns';
import { readContents } from '@/diary/storage/contents';
import { launchApp, openTab, press, see, seeNo, type } from '../support/app';
import { openDiary } from '../support/diary';
import { DAYLIO_HEADER, IMPORT_FILES, lines } from '../support/importFiles';

async function launchOn(row: RegExp) {
  const { device, diary, reopen } = await openDiary();
  await diary.write((tx) => saveCheckIn(tx, { day: '2027-04-12', score: 2, note: 'mine' }));
  launchApp(device);
  await openTab('More');
  await press(row);
  return {
    device,
    choose(file: string) {
      device.files.toPick = Buffer.from(file);
      return press('Choose a file');
    },
    stored: async () =>
      (await readContents(await reopen())).checkIns.map(
        ({ day, score, note }) => `${day} ${score} ${note}`,
      ),
  };
}

it('asks what is unclear, previews, replaces a day when told to, and undoes it', async () => {
  const { device, choose, stored } = await launchOn(/^Import/);
  await choose(lines('Date,Mood,Note', '11/04/27,5,good', '12/04/27,2,theirs', 'soon,3,'));
  await press('Sunday, 11 April 2027', 'radio');
  expect(device.files.leftovers()).toEqual([]);
  await press('Continue');
  await press('1 to 5', 'radio');
  await press('Continue');

  await see('11 Apr – 12 Apr 2027');
  await see('Row 4: the date cannot be read (“soon”)');
  await see('Import 1 check-in');
  await press(/^Replace/, 'radio');
  await press('Import 2 check-ins');
  await see('Imported 2 check-ins.');
  expect(await stored()).toEqual(['2027-04-11 10 good', '2027-04-12 3 theirs']);

  await press(/^Undo: Spreadsheet/);
  await press('Undo import');
  await see('Import undone');
  await seeNo('Imported 2 check-ins.');
  expect(await stored()).toEqual(['2027-04-12 2 mine']);
});

it('places a person’s own mood names, and a long imported note can still be edited', async () => {
  const { choose, stored } = await launchOn(/^Import/);
  const note = 'word '.repeat(100).trim();
  await choose(lines(DAYLIO_HEADER, `2027-04-15,,,07:00,foggy,,,${note}`));
  expect(await screen.findByRole('button', { name: '1 mood left to place' })).toBeDisabled();
  await press('foggy: Low', 'radio');
  await press('Continue');
  await press('Import 1 check-in');
  await press('Open Mood');
  await openTab('Today');
  await press(/^Mood 3 of 10/);
  await type('Note (optional)', `${note} more`);
  await press('Save check-in');
  await seeNo('Save check-in');
  expect((await stored())[1]).toBe(`2027-04-15 3 ${note} more`);
});

it('says why a file is refused or cannot be stored, and a second try works', async () => {
  const { device, choose } = await launchOn(/^Import/);
  await choose(IMPORT_FILES.Pixels.slice(0, -9));
  await see(/cut off/);
  expect(device.files.leftovers()).toEqual([]);

  await choose(IMPORT_FILES.MyTherapy);
  await see('1 taken · 1 skipped · 1 missed');
  device.disk.fill();
  await press('Import 4 doses');
  await see(/out of storage space/);
  device.disk.mend();
  await press('Import 4 doses');
  await see('Imported 4 doses.');

  await choose(IMPORT_FILES.MyTherapy);
  await see('4 doses already in your diary');
  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

it('imports nothing when cancelled on the way', async () => {
  const { device, choose, stored } = await launchOn(/^Import/);
  let gate = Promise.resolve();
  let open = () => {};
  device.ports.yieldToScreen = () => gate;
  await choose(IMPORT_FILES.Daylio);
  await see('Import 2 check-ins');
  gate = new Promise((resolve) => (open = resolve));
  await press('Import 2 check-ins');
  await screen.findByRole('progressbar', { name: 'Importing' });
  await press('Cancel');
  await act(async () => open());
  await see('Import 2 check-ins');
  expect(await stored()).toEqual(['2027-04-12 2 mine']);
});

it('warns that a raw export is not encrypted, lets the person place it, and keeps no copy', async () => {
  const { files } = (await launchOn(/^Raw export/)).device;
  files.destinations = ['folder', 'app'];
  await see('These files are not encrypted');
  await press(/^Check-ins as CSV/);
  await press(/^Save to a folder/);
  await see('File exported');
  expect(files.saved).toMatchObject([
    { name: 'diary-check-ins-2027-04-15.csv', destination: 'folder' },
  ]);
  expect(Buffer.from(files.saved[0]!.bytes).toString()).toContain('"2027-04-12",2,"mine"');
  await waitFor(() => expect(files.leftovers()).toEqual([]));
});
