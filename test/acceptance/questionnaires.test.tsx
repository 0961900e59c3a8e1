import { act, fireEvent, screen } from '@testing-library/react-native';
import { ANSWER_NAMES } from '@/domain/questionnaires/instruments';
import { ALL_DAYS } from '@/domain/time/days';
import { launchApp, openTab, press, see, seeNo } from '../support/app';
import { openDiary } from '../support/diary';
import { visitOn } from '../support/visits';

const HELP = 'You can talk to someone now';

async function answer(...answers: (number | null)[]) {
  for (const [item, value] of answers.entries()) {
    if (value === null) continue;
    const radios = await screen.findAllByRole('radio', { name: ANSWER_NAMES[value] });
    await act(async () => fireEvent.press(radios[item]));
  }
}

async function begin(name: RegExp) {
  const opened = await openDiary();
  launchApp(opened.device);
  await openTab('Mood');
  await press(/Questionnaires/);
  await press(name);
  return opened;
}

it('scores a questionnaire, lists it and deletes it', async () => {
  const { reopen } = await begin(/Fill in GAD-7/);
  const stored = async () => (await (await reopen()).history('questionnaires', ALL_DAYS)).entries;
  await see(/Developed by Drs. Robert L. Spitzer/);
  await answer(3, 2, 2, 1, 1, 1, 0);
  await press('Save answers');
  await see('10 of 21');
  await see('Moderate');
  await seeNo(HELP);
  expect(await stored()).toMatchObject([
    { kind: 'gad7', day: '2027-04-15', answers: [3, 2, 2, 1, 1, 1, 0] },
  ]);

  await press('Done');
  await press(/10 of 21 · Moderate/);
  await press('Delete answers');
  await press('Delete');
  await see('None filled in yet');
  expect(await stored()).toEqual([]);
});

it('shows help as soon as item 9 is above 0, before any save and with no score', async () => {
  const { device } = await begin(/Fill in PHQ-9/);
  await answer(...Array<null>(8).fill(null), 1);
  await see(HELP);
  await press('Call 116 123');
  expect(device.links.opened).toEqual(['tel:116123']);

  await press('Back to the questions');
  await press('Save answers');
  await see(/there is no score/);
  await press('Save as it is');
  await see('No score');
  await see(HELP);
});

it('offers each questionnaire before a visit until it is filled in', async () => {
  const { device, diary } = await openDiary();
  await diary.write((tx) => tx.put('visits', visitOn('2027-04-16')));
  launchApp(device);
  await press(/Tomorrow/);
  await press('Fill in GAD-7');
  await answer(1, 1, 1, 1, 1, 1, null);
  await press('Save answers');
  await see('Save without question 7?');
  await press('Save as it is');
  await see('7 of 21');
  await see(/Estimated: 1 unanswered question/);
  await press('Done');
  await see('Fill in PHQ-9');
  expect(screen.queryByText('Fill in GAD-7')).toBeNull();
});
