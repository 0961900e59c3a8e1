import type { Page } from '@playwright/test';
import { typicalMonth } from '../../support/sampleDiaries';
import { handsOn, openFromMore } from './controls';
import { openDiaryWith, openFreshDiary } from './diary';
import { expect } from './test';

/** Waits for this text, then inspects the screen or dialog that holds it. */
type Stop = (landmark: string | RegExp) => Promise<void>;
type Tour = (page: Page, stop: Stop) => Promise<void>;

const empty: Tour = async (page, stop) => {
  const { press } = handsOn(page);
  await page.clock.install({ time: '2027-04-15T08:02Z' });
  await openFreshDiary(page);
  await stop('No medications or visits yet');
  for (const [tab, landmark] of [
    ['Visits', 'No visits yet'],
    ['Meds', 'No medications yet'],
    ['Mood', 'Check in for a few days to see your graph.'],
  ] as const) {
    await press(tab, 'tab');
    await stop(landmark);
  }
  await press('Questionnaires');
  await stop('None filled in yet');
  await press('Back');
  await press('More', 'tab');
  await stop('For your doctor');
  for (const [row, landmark] of [
    ['Search', 'Find anything you wrote'],
    [/^Help now/, 'Add contacts and a plan'],
    [/^Share summary/, 'Nothing to export'],
    [/^Notifications/, 'Next reminder'],
    ['About and privacy', 'What is sent'],
    ['Delete all data', 'Delete everything'],
  ] as const) {
    await press(row);
    await stop(landmark);
    await press('Back');
  }
  await press('Meds', 'tab');
  await press('Scan prescription');
  await stop('Choose from library');
};

const today: Tour = async (page, stop) => {
  const { press, fill } = handsOn(page);
  await openDiaryWith(page, typicalMonth());
  await stop('Take all');
  await press('Taken, Sertraline, today at 08:00');
  await stop('Dose taken');
  await press(/^Taken 08:\d\d, Sertraline/);
  await stop('Undo this answer');
  await press('Close');
  await press(/^Mood 7 of 10/);
  await stop('Raise at next visit');
  await press('Add a side effect');
  await fill('Something else', 'Pins and needles in both hands at night');
  await stop('Something else');
  await press('Done');
  await press('Delete check-in');
  await stop('Delete this check-in?');
  await press('Cancel');
  await press('Close');
  await stop('Leave without saving?');
  await press('Discard changes');
  await press('Help now');
  await press('Add contacts and a plan');
  await press('Add a contact');
  await fill('Name', 'My sister');
  await fill('Phone number', '07700 900123');
  await fill('What helps when I am on my own', 'A shower, then the radio');
  await stop('Save plan');
  await press('Save plan');
  await stop('Export as PDF');
};

const medications: Tour = async (page, stop) => {
  const { press, fill } = handsOn(page);
  await openDiaryWith(page, typicalMonth());
  await press('Meds', 'tab');
  await stop('Active · 3');
  await press(/^Catch up/);
  await stop('I took them all');
  await press('Back');
  await press(/^Sertraline/);
  await stop('Around dose changes');
  await press('See all');
  await stop('Dose history');
  await press('Back');
  for (const [action, landmark, wayOut] of [
    ['Log an extra dose', 'Save dose', 'Close'],
    ['Add a refill', 'Save refill', 'Close'],
    ['Add a dose step', 'Save step', 'Close'],
    ['Taper or titrate', 'Save steps', 'Close'],
    ['Pause', 'Pause medication', 'Close'],
    ['Mark as stopped', 'Stop medication', 'Close'],
    ['Delete medication', 'Delete Sertraline?', 'Cancel'],
  ] as const) {
    await press('More actions');
    await press(action);
    await stop(landmark);
    await press(wayOut);
  }
  await press('Edit medication');
  await fill('Strength', '150 mg');
  await stop('Save medication');
  await press('Save medication');
  await stop('Did the dose change?');
  await press('Save change');
  await press('Back');
  await press('Add medication');
  await stop('Enter manually');
  await press('Enter manually');
  await press('As needed', 'radio');
  await press('Save medication');
  await stop('Not saved yet. See the marked fields.');
};

const visits: Tour = async (page, stop) => {
  const { press, fill, control } = handsOn(page);
  await openDiaryWith(page, typicalMonth());
  await press('Visits', 'tab');
  await stop('Upcoming');
  await press(/^Outpatient clinic/);
  await stop('Doses taken');
  await press('Add a question');
  await stop('Save question');
  await press('Close');
  await press('Share summary');
  await expect(control('Share PDF')).toBeEnabled();
  await stop('Share PDF');
  await press(/^Choose what to include/);
  await stop('What to include');
  await press('Done');
  await press('Back');
  await press('More actions');
  await stop('Mark cancelled');
  await press('Close');
  await page.clock.fastForward('27:00:00');
  await fill('Discussion', 'We kept the dosage.');
  await stop('Save record');
  await press('Save record');
  await stop('Your record');
  await press('Book next visit');
  await press('Save visit');
  await stop('New visit');
};

const mood: Tour = async (page, stop) => {
  const { press, fill, control } = handsOn(page);
  await openDiaryWith(page, typicalMonth());
  await press('Mood', 'tab');
  await stop('Tap a point to read its day');
  await press('Sleep and ratings', 'checkbox');
  await press('Previous day');
  await stop('Open check-in');
  await press('Questionnaires');
  await stop(/^9 of 27/);
  await press(/^Fill in PHQ-9/);
  await stop('Question 1');
  await press('Several days', 'radio');
  await stop('Back to the questions');
  await press('Back to the questions');
  await press('Save answers');
  await stop('Save as it is');
  await press('Save as it is');
  await stop('Your answers');
  await press('Done');
  await press('Back');
  await openFromMore(page, 'Search');
  await fill('Search your diary', 'sertraline');
  await stop(/^\d+ results$/);
  await press('Back');
  await press(/^Export/);
  await stop('Preview PDF');
  await press('Preview PDF');
  await expect(control('Share PDF')).toBeEnabled();
  await stop('Share PDF');
};

/** Every screen and dialog of an open diary. Lock, backup, import and scan have tours of their own. */
export const TOURS = { empty, today, medications, visits, mood };
