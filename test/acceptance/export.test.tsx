import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pick, press, see } from '../support/app';
import { diaryWith } from '../support/filledDiary';
import { checkInOn, diaryOf, typicalMonth } from '../support/sampleDiaries';

async function sharePdf() {
  await screen.findByLabelText('PDF preview');
  await press('Share PDF');
}

it('check 10: March reaches the share sheet, and an empty range has nothing to export', async () => {
  const { documents } = launchApp((await diaryWith(typicalMonth())).device);
  await openTab('More');
  await press(/^Export/);
  await pick('From', '2026-03-01');
  await pick('To', '2026-03-31');
  await press('Preview PDF');
  await see('Nothing to export');
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();

  await press('Change choices');
  await press('All', 'radio');
  await see('22 Jan 2027');
  await press('Last month', 'radio');
  await press('Preview PDF');
  await sharePdf();
  expect(documents.shared).toMatchObject([{ fileName: 'Diary-2027-03-01-to-2027-03-31' }]);
  for (const part of ['We went over the first weeks', '<b>42%</b> of 31', '<svg']) {
    expect(documents.shared[0].html).toContain(part);
  }
});

it('shares the summary from Today with what was ticked, and says when that fails', async () => {
  const { documents } = launchApp((await diaryWith(typicalMonth())).device);
  await press('Share summary');
  documents.failure = new Error('No space left on device');
  await sharePdf();
  await see('Could not make the PDF');
  await press('OK');

  documents.failure = null;
  await sharePdf();
  await press(/^Choose what to include/);
  await press('Feeling notes', 'checkbox');
  await press('Done');
  await sharePdf();
  expect(documents.shared.map(({ html }) => html.includes('I felt rushed'))).toEqual([false, true]);
});

it('starts All on the diary’s first day', async () => {
  launchApp((await diaryWith(diaryOf({ checkIns: [checkInOn('2026-06-24', 5)] }))).device);
  await openTab('More');
  await press(/^Export/);
  await press('All', 'radio');
  expect(await see('24 Jun 2026')).toBeOnTheScreen();
});
