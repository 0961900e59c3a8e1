import { keepDraft } from '@/diary/drafts';
import { openDiary } from '../../support/diary';
import { visitOn } from '../../support/visits';

const blank = { label: 'Clinic', note: '' };
const typed = { ...blank, note: 'Half a thought' };

async function typedIntoForm() {
  const opened = await openDiary();
  const draft = keepDraft(opened.diary, 'form', blank);
  draft.note(typed);
  const foundLater = async () => keepDraft(await opened.reopen(), 'form', blank).found;
  return { ...opened, draft, foundLater };
}

it('keeps only the changed fields, and has them before they are committed', async () => {
  const { diary, draft, foundLater } = await typedIntoForm();
  expect(keepDraft(diary, 'form', blank).found).toEqual({ note: typed.note });
  await draft.write();
  expect(await foundLater()).toEqual({ note: typed.note });
});

it('leaves no draft after a save, even if the form closes meanwhile', async () => {
  const { draft, foundLater } = await typedIntoForm();
  await draft.write();
  draft.note({ ...typed, label: 'Ward' });
  await Promise.all([
    draft.save(typed, (tx) => tx.put('visits', visitOn('2027-04-16'))),
    draft.write(),
  ]);
  expect(await foundLater()).toBeUndefined();
  expect(draft.wasSaved(typed)).toBe(true);
});

it('keeps the draft when the save fails', async () => {
  const { device, draft, foundLater } = await typedIntoForm();
  device.disk.fill();
  await expect(
    draft.save(typed, (tx) => tx.put('visits', visitOn('2027-04-16'))),
  ).rejects.toThrow();
  await expect(draft.write()).rejects.toThrow();
  device.disk.mend();
  await draft.write();
  expect(await foundLater()).toEqual({ note: typed.note });
  expect(draft.wasSaved(typed)).toBe(false);
});
