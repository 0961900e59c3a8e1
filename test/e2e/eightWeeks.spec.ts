// Every expected figure is worked out here from the story, with none of the app's code.
import type { Page } from '@playwright/test';
import { handsOn } from './support/controls';
import { openFreshDiary } from './support/diary';
import { openPrinted, readPdf } from './support/pdf';
import { expect, test } from './support/test';

const RAISED_ON = 21;
const SECOND_VISIT = 56;
const MARKED_ON = 30;
const FIRST_PHQ = [3, 3, 2, 3, 2, 2, 2, 1, 0];
const SECOND_PHQ = [1, 1, 2, 1, 0, 1, 1, 0, 0];
const PHQ_ANSWERS = ['Not at all', 'Several days', 'More than half the days', 'Nearly every day'];

/** Day 0 is Monday 1 February 2027, the day of the first visit. */
const dateOf = (day: number) => new Date(Date.UTC(2027, 1, 1 + day));
const isoOf = (day: number) => dateOf(day).toISOString().slice(0, 10);
const dateText = (day: number) =>
  dateOf(day).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

const story = Array.from({ length: SECOND_VISIT }, (_, index) => {
  const day = index + 1;
  return {
    day,
    isAway: day % 11 === 5,
    skips: day % 17 === 3,
    score: 3 + Math.floor(day / 15) + (day % 3 === 0 ? 1 : 0),
    sleep: day % 4 === 0 ? undefined : 6 + 0.5 * (day % 3),
    hasNausea: day <= 7 || (day >= RAISED_ON && day < RAISED_ON + 3),
  };
});
type Day = (typeof story)[number];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => (Math.round((10 * sum(values)) / values.length) / 10).toFixed(1);
const span = (values: number[]) => `${Math.min(...values)}–${Math.max(...values)}`;

function figures(first: number, last: number) {
  const days = story.filter(({ day }) => day >= first && day <= last);
  const logged = days.filter(({ isAway }) => !isAway);
  const taken = logged.filter(({ skips }) => !skips).length;
  return {
    scores: logged.map(({ score }) => score),
    nights: logged.flatMap(({ sleep }) => sleep ?? []),
    nausea: logged.filter(({ hasNausea }) => hasNausea).map(({ day }) => day),
    taken,
    skipped: logged.length - taken,
    missed: days.length - logged.length,
    percent: `${Math.round((100 * taken) / days.length)}%`,
  };
}

async function passUntil(page: Page, day: number, time: string) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Date.parse(`${isoOf(day)}T${time}Z`) - now);
}

async function book(page: Page, day: number) {
  const { fill, press } = handsOn(page);
  await fill('Date', isoOf(day));
  await fill('Time', '10:30');
  await press('Save visit');
}

async function fillInPhq(page: Page, answers: number[]) {
  const { press, see } = handsOn(page);
  await press('Fill in PHQ-9');
  for (const [item, answer] of answers.entries()) {
    await page.getByRole('radio', { name: PHQ_ANSWERS[answer], exact: true }).nth(item).click();
  }
  await press('Save answers');
  await see(`${sum(answers)} of 27`);
  await press('Done');
}

async function firstVisit(page: Page) {
  const { press, fill, see } = handsOn(page);
  await press('Add visit');
  await fill('Clinic or clinician', 'Outpatient clinic');
  await fill('Preparation notes', 'Low since autumn\nCan I drive?');
  await book(page, 0);
  await fillInPhq(page, FIRST_PHQ);

  await passUntil(page, 0, '11:30');
  await press('Low since autumn', 'checkbox');
  await fill('Discussion', 'We agreed to try sertraline.');
  await fill('Feeling note', 'Scared but relieved');
  await fill('Next steps', 'Go up to 100 mg after three weeks');
  await press('Save record');
  await see('Your record');
  await press('Add a medication');
  await press('Enter manually');
  await fill('Name', 'Sertraline');
  await fill('Strength', '50 mg');
  await fill('Supply left (optional)', '52');
  await press('Save medication');
  await press('Book next visit');
  await book(page, SECOND_VISIT);
  await see('Since your last visit');
  await page.reload();
}

async function live(page: Page, { day, skips, score, sleep, hasNausea }: Day) {
  const { press, fill, see } = handsOn(page);
  await passUntil(page, day, '08:10');
  await press(`${skips ? 'Skip' : 'Taken'}, Sertraline, today at 08:00`);
  await press(`Mood ${score}`);
  await fill('Note (optional)', day === MARKED_ON ? 'Waking at four again' : 'For my eyes only');
  await press(/^More/);
  // The first press lands on 7 hours.
  for (let hours = 7.5; sleep && hours > sleep; hours -= 0.5) await press('Decrease sleep');
  if (hasNausea) await press('Nausea', 'checkbox');
  if (day === MARKED_ON) await press('Raise at next visit', 'switch');
  await press('Save check-in');
  await see(`Mood ${score} of 10`);
}

async function raiseDose(page: Page) {
  const { press, fill } = handsOn(page);
  await passUntil(page, RAISED_ON, '07:30');
  await press('Meds', 'tab');
  await press(/^Sertraline/);
  await press('Edit medication');
  await fill('Strength', '100 mg');
  await press('Save medication');
  await press('Save change');
  await press('Back');
  await press('Today', 'tab');
}

test('eight weeks between two visits add up the same on the screens and in the PDF', async ({
  page,
}) => {
  test.setTimeout(600_000);
  const { press, see } = handsOn(page);
  await page.clock.install({ time: `${isoOf(0)}T09:00Z` });
  await openFreshDiary(page);
  await firstVisit(page);
  for (const day of story.filter(({ isAway }) => !isAway)) {
    if (day.day === RAISED_ON) await raiseDose(page);
    await live(page, day);
  }

  const change = `50 → 100 mg on ${dateText(RAISED_ON)}`;
  const month = figures(SECOND_VISIT - 29, SECOND_VISIT);
  await press('Mood', 'tab');
  await see(
    `Mean ${mean(month.scores)} · range ${span(month.scores)} · ${month.scores.length} of 30 days logged`,
  );
  await press('Meds', 'tab');
  await press(/^Sertraline/);
  await see(
    month.percent,
    `${month.taken} taken`,
    `${month.skipped} skipped`,
    `${month.missed} missed`,
    change,
  );
  const sides = { before: figures(0, RAISED_ON - 1), after: figures(RAISED_ON, RAISED_ON + 27) };
  const screen = page.getByRole('main');
  for (const [side, { scores, nights }] of Object.entries(sides)) {
    await expect(screen).toContainText(`${mean(scores)}Mood ${side}, ${scores.length} days`);
    await expect(screen).toContainText(`${mean(nights)} hSleep ${side}, ${nights.length} nights`);
  }
  await press('Back');

  const { scores, nights, nausea, taken, skipped, missed, percent } = figures(0, SECOND_VISIT);
  const days = SECOND_VISIT + 1;
  const [before, after] = [sum(FIRST_PHQ), sum(SECOND_PHQ)];
  const supply = `${52 - taken} left, about ${52 - taken} days`;
  await press('Visits', 'tab');
  await press(/^Outpatient clinic/);
  await fillInPhq(page, SECOND_PHQ);
  await expect(screen).toContainText(
    `${mean(scores)}Mean mood (${span(scores)})${mean(nights)} hMean sleep${percent}Doses taken`,
  );
  await see(
    `1 Feb – 29 Mar · ${scores.length} of ${days} days logged`,
    `${taken} taken · ${skipped} skipped · ${missed} missed`,
    `Sertraline ${change}`,
    `Nausea ${nausea.length} days`,
    `PHQ-9: ${before} → ${after}`,
    `Marked to raise, ${dateText(MARKED_ON)}: Waking at four again`,
    `Sertraline: ${supply}`,
    'Go up to 100 mg after three weeks',
    'Carried over from 1 Feb',
  );

  await press('Share summary');
  const { pages, text } = await readPdf(await openPrinted(page));
  const weeks = [figures(0, 6), figures(SECOND_VISIT - 6, SECOND_VISIT)].map((week) =>
    mean(week.scores),
  );
  for (const expected of [
    `${days} days, since the last visit`,
    'What I want to raise 1. Can I drive? Check-in I marked',
    `“Waking at four again” ${dateText(MARKED_ON)} · mood ${story[MARKED_ON - 1].score}`,
    `Mean mood ${mean(scores)} of 10 Range ${span(scores)} First week ${weeks[0]}, last ${weeks[1]}`,
    `Days logged ${scores.length} of ${days} ${days - scores.length} days not logged`,
    `Mean sleep ${mean(nights)} hours Range ${span(nights)} ${nights.length} nights logged`,
    `PHQ-9 ${after} of 27 Down ${before - after} from ${before} 1 Feb → 29 Mar`,
    change,
    `${supply} ${taken} ${skipped} ${missed} ${percent} of ${SECOND_VISIT}`,
    `${nausea.length} days ${dateText(nausea[0])} – ${dateText(Math.max(...nausea))}`,
  ]) {
    expect.soft(pages[0]).toContain(expected);
  }
  expect(text).toContain('We agreed to try sertraline.');
  expect(text).not.toMatch(/For my eyes only|Scared but relieved/);
});
