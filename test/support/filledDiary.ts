import { addContents, readContents } from '@/diary/storage/contents';
import type { DiaryContents } from '@/domain/records';
import { addDays } from '@/domain/time/days';
import type { fakeDevice } from '../fakes/device';
import { EMPTY_DIARY } from './backup';
import { diaryIn, launchVault, openDiary } from './diary';

/** One check-in a day from 1 January 2027. */
export const checkIns = (count: number): DiaryContents => ({
  ...EMPTY_DIARY,
  checkIns: Array.from({ length: count }, (_, index) => ({
    day: addDays('2027-01-01', index),
    score: 1 + (index % 10),
    note: `Note ${index}`,
    updatedAt: 0,
  })),
});

export async function diaryWith(contents: DiaryContents, passcode?: string) {
  const opened = await openDiary(undefined, { passcode });
  await opened.diary.write((tx) => addContents(tx, contents));
  return opened;
}

/** What the next launch shows, after trying these codes: the contents, or else the stage. */
export async function nextLaunch(device: ReturnType<typeof fakeDevice>, ...codes: string[]) {
  const vault = await launchVault(device);
  for (const code of codes) if (vault.state.stage.is === 'locked') await vault.unlock(code);
  return vault.state.stage.is === 'open' ? readContents(diaryIn(vault)) : vault.state.stage;
}
