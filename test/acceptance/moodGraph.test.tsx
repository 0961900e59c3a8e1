import { act, screen } from '@testing-library/react-native';
import { launchApp, openTab, passUntil, press, see } from '../support/app';
import { prescribe, tablets } from '../support/prescribe';
import { checkInOn } from '../support/sampleDiaries';

/** One dose a day from 1 January. The first is taken, 198 are missed and today's is pending. */
async function createDiaryOf200Days() {
  const { device, diary, take } = await prescribe('2027-01-01T07:00', tablets(['08:00']));
  await take('2027-01-01T08:00');
  await diary.write((tx) => tx.addEntries('checkIns', [checkInOn('2027-01-01', 5)]));
  device.clock.passUntil('2027-07-19T08:05');
  return device;
}

async function openGraph(rangeLabel: string) {
  await openTab('Mood');
  await press(rangeLabel, 'radio');
}

const findGraph = (description: RegExp) => screen.findByRole('img', { name: description });

it('counts every dose once on the All graph', async () => {
  launchApp(await createDiaryOf200Days());
  await openGraph('All');

  expect(await findGraph(/ 1 taken, 0 skipped, 198 missed/)).toBeOnTheScreen();
});

it('excludes older doses from the 90-day graph', async () => {
  launchApp(await createDiaryOf200Days());
  await openGraph('All');
  await findGraph(/198 missed/);
  await press('90 days', 'radio');

  expect(await findGraph(/ 0 taken, 0 skipped, 89 missed/)).toBeOnTheScreen();
});

it('updates the All graph after a dose is taken', async () => {
  launchApp(await createDiaryOf200Days());
  await openGraph('All');
  await findGraph(/198 missed/);
  await openTab('Today');
  await press(/^Taken, Sertraline/);
  await openTab('Mood');

  expect(await findGraph(/ 2 taken, 0 skipped, 198 missed/)).toBeOnTheScreen();
});

it('updates the All graph after midnight', async () => {
  const device = launchApp(await createDiaryOf200Days());
  await openGraph('All');
  await findGraph(/198 missed/);
  await passUntil(device, '2027-07-20T00:01');

  expect(await findGraph(/to 20 Jul 2027.* 1 taken, 0 skipped, 199 missed/)).toBeOnTheScreen();
});

describe('while older doses are being computed', () => {
  let resumeComputation: () => void;

  beforeEach(async () => {
    const device = await createDiaryOf200Days();
    const paused = new Promise<void>((resolve) => (resumeComputation = resolve));
    device.ports.yieldToScreen = () => paused;
    launchApp(device);
    await openGraph('All');
  });

  it('draws the All graph without partial dose counts', async () => {
    expect(await findGraph(/^Mood graph\. 1 Jan 2027/)).not.toHaveAccessibleName(/Sertraline/);
  });

  it('shows a progress label until the computation ends', async () => {
    expect(await see('Adding medications')).toBeOnTheScreen();

    await act(async () => resumeComputation());
    await findGraph(/198 missed/);
    expect(screen.queryByText('Adding medications')).toBeNull();
  });
});
