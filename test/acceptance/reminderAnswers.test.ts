import { undoAnswers } from '@/diary/medications/answers';
import { addMedication, stopMedication } from '@/diary/medications/medications';
import { lobbyOf } from '@/diary/vault/lobby';
import { MINUTE_MS } from '@/domain/time/wallClock';
import { tablets } from '../support/prescribe';
import { lastShown, reminded } from '../support/reminded';
import { visitOn } from '../support/visits';

const morningDose = () =>
  reminded('2027-02-04T07:00', tablets(['08:00']), { zone: 'Europe/Paris' });

it('records Taken once, at its own time, with the app closed and the press handed over twice', async () => {
  const app = await morningDose();
  await app.awayUntil('2027-02-04T08:03');
  const reminder = lastShown(app.device);
  await app.press('Taken');
  expect(app.system.tray.size).toBe(0);

  await app.awayUntil('2027-02-04T19:00');
  await app.system.handOver(reminder, 'Taken');
  await app.open();
  await app.system.handOver(reminder, 'Taken');
  const { entries } = await app.answers();
  expect(entries).toMatchObject([{ outcome: 'taken', takenAt: '2027-02-04T08:03' }]);
  expect(entries[0]?.recordedLater).toBeUndefined();

  await app.diary.write((tx) => undoAnswers(tx, entries));
  await app.system.handOver(reminder, 'Taken');
  expect(await app.day('2027-02-04')).toEqual(['08:00 50 mg missed']);
});

it('never lets yesterday’s notification mark today’s dose', async () => {
  const app = await morningDose();
  await app.awayUntil('2027-02-04T09:00');
  const yesterdays = lastShown(app.device);
  await app.awayUntil('2027-02-05T08:10');
  await app.press('Taken', yesterdays);
  await app.open();
  expect((await app.doses('2027-02-04', '2027-02-05')).map(({ status }) => status)).toEqual([
    'taken',
    'pending',
  ]);
});

it('finds the right day when Taken is pressed after a flight west', async () => {
  const app = await morningDose();
  await app.awayUntil('2027-02-05T09:00');
  app.clock.travelTo('America/New_York');
  await app.press('Taken');
  await app.open();
  expect((await app.answers()).entries).toMatchObject([{ day: '2027-02-05' }]);
  expect(await app.timesUntil('2027-02-06T09:00')).toEqual(['2027-02-06T08:00']);
});

it('marks no dose, and says so, for a repeat that fired by a zone that the app never saw', async () => {
  const app = await morningDose();
  await app.close();
  app.clock.travelTo('Asia/Kolkata');
  await app.awayUntil('2027-02-08T08:05');
  app.clock.travelTo('Europe/Paris');
  await app.press('Taken');
  expect(lastShown(app.device).request.content.title).toMatch(/^Your answer was not saved/);
  await app.open();
  expect((await app.answers()).entries).toEqual([]);
});

describe('a Taken response redelivered after crossing the date line', () => {
  async function redeliverResponse() {
    const app = await reminded('2027-02-04T07:00', tablets(['08:00']), {
      zone: 'Pacific/Honolulu',
    });
    await app.awayUntil('2027-02-04T08:03');
    const reminder = lastShown(app.device);
    await app.press('Taken');
    app.clock.travelTo('Pacific/Auckland');
    await app.open();
    await app.system.handOver(reminder, 'Taken');
    return { app, reminder };
  }

  it('shows no save error in the app', async () => {
    const { app } = await redeliverResponse();
    expect(app.state().receipt).toBeUndefined();
  });

  it('posts no new notification', async () => {
    const { app, reminder } = await redeliverResponse();
    expect(lastShown(app.device)).toBe(reminder);
  });

  it('stores one answer with the original date', async () => {
    const { app } = await redeliverResponse();
    const { entries } = await app.answers();
    expect(entries).toMatchObject([{ day: '2027-02-04' }]);
  });
});

it('still reminds for a late weekly repeat that a new plan folds into a daily one', async () => {
  const app = await reminded('2027-02-04T19:00', tablets(['08:00', '20:00']));
  app.system.alarms.lateness = () => 30 * MINUTE_MS;
  await app.answer('2027-02-04T20:00');
  await app.awayUntil('2027-02-05T20:10');
  await app.press('Taken');
  // On an iPhone the press has opened the app, where the dose is in view.
  expect(await app.timesUntil('2027-02-06T00:00')).toHaveLength(app.system.os === 'ios' ? 0 : 1);
});

it('never reminds for a stopped medication, even under a clock set back', async () => {
  const app = await morningDose();
  app.clock.passUntil('2027-02-20T12:00');
  await app.diary.write((tx) => stopMedication(tx, app.id));
  app.clock.setTo('2027-02-10T07:00');
  expect(await app.timesUntil('2027-02-12T00:00')).toEqual([]);
});

it('answers only its own unanswered doses', async () => {
  const app = await morningDose();
  await app.diary.write((tx) => {
    addMedication(tx, { name: 'Lithium', regimen: tablets(['08:00', '09:00'], { strength: 'A' }) });
    addMedication(tx, {
      name: 'Iron',
      regimen: tablets(['08:00'], { strength: 'B' }),
      remindersOn: false,
    });
  });
  await app.awayUntil('2027-02-04T08:05');
  await app.open();
  await app.answer('2027-02-04T08:00', 'skipped');
  await app.press('Taken');
  expect(await app.day('2027-02-04')).toEqual([
    '08:00 50 mg skipped',
    '08:00 A taken',
    '08:00 B pending',
    '09:00 A pending',
  ]);
});

it('snoozes across midnight, and Taken then answers last night’s dose', async () => {
  const app = await reminded('2027-02-04T12:00', tablets(['23:50']));
  await app.awayUntil('2027-02-04T23:55');
  await app.press('Snooze');
  expect(app.system.tray.size).toBe(0);
  expect(await app.timesUntil('2027-02-05T00:30')).toEqual(['2027-02-05T00:10']);
  await app.press('Taken');
  await app.open();
  expect((await app.answers()).entries).toMatchObject([
    { day: '2027-02-04', takenAt: '2027-02-05T00:30' },
  ]);
});

it.each([null, '2027-02-10'])(
  'leaves a late alarm to arrive when topping up (end %s)',
  async (endDay) => {
    const app = await reminded('2027-02-04T07:00', tablets(['09:00']), { endDay });
    app.system.alarms.lateness = () => 40 * MINUTE_MS;
    await app.close();
    await app.open();
    app.clock.passUntil('2027-02-04T09:10');
    expect(await app.timesUntil('2027-02-04T12:00')).toEqual(['2027-02-04T09:40']);
  },
);

it('plans a change although the diary locks before it is even stored', async () => {
  const app = await morningDose();
  const saved = app.edit({ regimen: tablets(['10:00']) });
  await Promise.all([app.diary.close(), saved]);
  expect(await app.timesUntil('2027-02-05T00:00')).toEqual(['2027-02-04T10:00']);
});

it('sets everything again after a force stop, with the diary still locked', async () => {
  const app = await morningDose();
  await app.close();
  app.system.forceStop();
  app.system.openApp();
  expect(await app.timesUntil('2027-02-05T00:00')).toEqual(['2027-02-04T08:00']);
});

it('says so when Taken cannot be stored', async () => {
  const app = await morningDose();
  await app.awayUntil('2027-02-04T08:03');
  app.device.disk.fill();
  await app.press('Taken');
  expect(lastShown(app.device).request.content.title).toMatch(/not saved/);
});

it('keeps Taken in the inbox until the diary has room for it', async () => {
  const app = await morningDose();
  await app.awayUntil('2027-02-04T08:03');
  await app.press('Taken');
  app.device.disk.fill();
  await app.open();
  expect(app.state().failed).toBe(true);
  await app.close();
  app.device.disk.mend();
  await app.open();
  expect((await app.answers()).entries).toMatchObject([{ takenAt: '2027-02-04T08:03' }]);
});

it('sets the rest and says so when the system refuses one behind the person’s back', async () => {
  const app = await morningDose();
  app.system.refuses = ({ identifier }) => identifier.includes('09:00');
  await app.edit({ regimen: tablets(['09:00', '10:00']) });
  app.device.lifecycle.enter('background');
  await app.settle();
  expect(lastShown(app.device).request.content.title).toMatch(/could not be set/);
  expect(await app.timesUntil('2027-02-05T00:00')).toEqual(['2027-02-04T10:00']);
});

it('keeps the person’s words out of the notifications and the lobby', async () => {
  const app = await reminded(
    '2027-02-04T07:00',
    tablets(['08:00'], { strength: 'zebra', amount: 7.25 }),
    { name: 'zebra', notes: 'zebra' },
  );
  await app.diary.write(async (tx) => {
    tx.put(
      'visits',
      visitOn('2027-02-20', { label: 'zebra', prepNotes: 'zebra', reminderOffsetMin: 60 }),
    );
    await stopMedication(tx, addMedication(tx, { name: 'zebra', regimen: tablets(['09:00']) }), {
      reason: 'zebra',
    });
  });
  await app.awayUntil('2027-02-04T08:03');
  await app.press('Taken');
  const lobby = lobbyOf(app.device.ports);
  for (const outside of [
    app.system.pending,
    await lobby.read('reminderPlan'),
    await lobby.read('reminderInbox'),
  ]) {
    expect(JSON.stringify(outside)).toContain('08:00');
    expect(JSON.stringify(outside)).not.toMatch(/zebra|7\.25/);
  }
});

it('brings nothing back after Delete all data', async () => {
  const app = await morningDose();
  await app.edit({ regimen: tablets(['10:00']) });
  await app.settle();
  await app.vault.eraseEverything();
  await app.vault.closeRetired();
  app.device.lifecycle.enter('active');
  expect(await app.timesUntil('2027-03-01T00:00')).toEqual([]);
  expect(app.device.keystore.items.size).toBe(0);
});
