import { saveCheckIn } from '@/diary/checkIns';
import {
  addMedication,
  deleteMedication,
  editMedication,
  pauseMedication,
  stopMedication,
} from '@/diary/medications/medications';
import { changeReminderSettings } from '@/diary/reminders/settings';
import type { Transaction } from '@/diary/storage/Transaction';
import { eachDay } from '@/domain/time/days';
import { tablets } from '../support/prescribe';
import { reminded } from '../support/reminded';
import { visitOn } from '../support/visits';

const daily = (from: string, to: string, times: string[]) =>
  eachDay({ from, to }).flatMap((day) => times.map((time) => `${day}T${time}`));

it('reminds every dose of an open-ended daily schedule through a year away', async () => {
  const times = ['01:30', '08:00', '20:00'];
  const app = await reminded('2027-01-01T00:10', tablets(times));
  const skipped = '2027-03-28T01:30';
  expect(await app.timesUntil('2028-01-01T00:00')).toEqual(
    daily('2027-01-01', '2027-12-31', times).map((due) => due.replace(skipped, '2027-03-28T02:30')),
  );
});

it('keeps to the wall when clocks go forward', async () => {
  const app = await reminded('2027-03-22T07:00', tablets(['08:00', '20:00']), {
    zone: 'Europe/Berlin',
  });
  const shown = await app.awayUntil('2027-04-05T07:00');
  expect(shown.map(({ local }) => local)).toEqual(
    daily('2027-03-22', '2027-04-04', ['08:00', '20:00']),
  );
  expect(shown.map(({ utc }) => utc)).toEqual(
    expect.arrayContaining(['2027-03-27T07:00', '2027-03-28T06:00']),
  );
});

describe.each([
  ['a repeat', null],
  ['singles', '2027-11-20'],
])('with %s', (_, endDay) => {
  const newYork = { zone: 'America/New_York', endDay };
  const instants = (shown: { utc: string }[]) => shown.map(({ utc }) => utc);

  it('reminds a repeated time once, the first time', async () => {
    const app = await reminded('2027-11-05T12:00', tablets(['01:30', '09:00']), newYork);
    await app.awayUntil('2027-11-07T00:00');
    expect(instants(await app.awayUntil('2027-11-08T00:00'))).toEqual([
      '2027-11-07T05:30',
      '2027-11-07T14:00',
    ]);
  });

  it('reminds a skipped time an hour later', async () => {
    const app = await reminded('2027-03-13T12:00', tablets(['02:30']), newYork);
    expect(instants(await app.awayUntil('2027-03-14T03:35'))).toEqual(['2027-03-14T07:30']);
    await app.press('Taken');
    await app.open();
    expect(await app.day('2027-03-14')).toEqual(['02:30 50 mg taken']);
  });

  it('follows the person to another zone', async () => {
    const app = await reminded('2027-02-08T12:00', tablets(['22:00']), newYork);
    await app.take('2027-02-08T22:00', '2027-02-08T22:05');
    await app.awayUntil('2027-02-09T12:00');
    app.clock.travelTo('America/Los_Angeles');
    app.clock.passUntil('2027-02-09T15:00');
    await app.open();
    expect(instants(await app.awayUntil('2027-02-10T00:00'))).toEqual(['2027-02-10T06:00']);
  });

  it('reminds tomorrow’s dose after a wrong clock is put right', async () => {
    const app = await reminded('2027-04-15T09:00', tablets(['08:00']), { endDay });
    app.clock.setTo('2028-04-15T09:00');
    await app.settle();
    app.clock.setTo('2027-04-15T09:05');
    expect(await app.timesUntil('2027-04-17T00:00')).toEqual(['2027-04-16T08:00']);
  });
});

it('keeps tonight’s reminder when last night’s dose is taken after midnight', async () => {
  const app = await reminded('2027-02-10T12:00', tablets(['23:00']));
  await app.take('2027-02-10T23:00', '2027-02-11T00:20');
  expect(await app.timesUntil('2027-02-12T00:00')).toEqual(['2027-02-11T23:00']);
});

it('leaves nothing at the old time after a move, a double save and a restart', async () => {
  const app = await reminded('2027-02-17T12:00', tablets(['15:00']));
  const save = () => app.edit({ regimen: tablets(['18:30']) });
  await Promise.all([save(), save()]);
  await app.close();
  await app.open();
  expect(await app.timesUntil('2027-03-03T00:00')).toEqual(
    daily('2027-02-17', '2027-03-02', ['18:30']),
  );
});

it('is silent today when a taken dose is moved to later', async () => {
  const app = await reminded('2027-04-15T07:00', tablets(['08:00']));
  await app.take('2027-04-15T08:00', '2027-04-15T09:00');
  await app.edit({ regimen: tablets(['10:00']) });
  expect(await app.timesUntil('2027-07-01T00:00')).toEqual(
    daily('2027-04-16', '2027-06-30', ['10:00']),
  );
});

it('reminds once a day across a planned step', async () => {
  const app = await reminded('2027-03-01T07:00', tablets(['21:00']), {
    zone: 'America/Denver',
    endDay: '2027-03-14',
  });
  await app.diary.write((tx) =>
    addMedication(tx, { name: 'Lamotrigine', regimen: tablets(['21:00']), startDay: '2027-03-15' }),
  );
  await app.awayUntil('2027-03-14T12:00');
  expect(app.system.pending).toHaveLength(1);
  expect(await app.awayUntil('2027-03-16T12:00')).toMatchObject([
    { utc: '2027-03-15T03:00' },
    { utc: '2027-03-16T03:00' },
  ]);
});

it('reminds nine doses a day for three weeks, with one notification a time', async () => {
  const times = ['08:00', '14:00', '20:00'];
  const app = await reminded('2027-02-01T07:00', tablets(times));
  for (const name of ['Lithium', 'Buspirone']) {
    await app.diary.write((tx) => addMedication(tx, { name, regimen: tablets(times) }));
  }
  expect(await app.timesUntil('2027-02-22T07:00')).toEqual(
    daily('2027-02-01', '2027-02-21', times),
  );
});

it('ends a long course’s singles with a notice, and tops them up on Taken while locked', async () => {
  const app = await reminded('2027-02-01T07:00', tablets(['08:00', '20:00']), {
    endDay: '2027-03-20',
  });
  const shown = await app.awayUntil('2027-03-02T20:05');
  expect(shown).toHaveLength(60);
  expect(shown.filter(({ body }) => body)).toMatchObject([
    { local: '2027-03-02T20:00', body: expect.stringContaining('Open Diary') },
  ]);
  await app.press('Taken');
  expect(await app.timesUntil('2027-06-01T00:00')).toEqual(
    daily('2027-03-03', '2027-03-20', ['08:00', '20:00']),
  );
});

it.each<[string, (tx: Transaction, id: string) => Promise<void>]>([
  ['stopped', stopMedication],
  ['paused', pauseMedication],
  ['deleted', (tx, id) => deleteMedication(tx, id, { keepHistory: true })],
  ['silenced', (tx, id) => editMedication(tx, id, { remindersOn: false })],
])('drops even a snooze and a nudge when a medication is %s', async (_, end) => {
  const app = await reminded('2027-04-15T07:00', tablets(['08:00', '08:05']));
  await app.diary.write((tx) => changeReminderSettings(tx, { nudge: true }));
  await app.awayUntil('2027-04-15T08:06');
  await app.press('Snooze');
  await app.open();
  await app.diary.write((tx) => end(tx, app.id));
  expect(await app.timesUntil('2027-05-15T00:00')).toEqual([]);
  expect(app.system.tray.size).toBe(0);
});

it('nudges only a dose that has no answer', async () => {
  const app = await reminded('2027-04-15T07:00', tablets(['08:00', '20:00']));
  await app.diary.write((tx) => changeReminderSettings(tx, { nudge: true }));
  await app.awayUntil('2027-04-15T08:10');
  await app.press('Taken');
  expect(await app.timesUntil('2027-04-16T00:00')).toEqual([
    '2027-04-15T20:00',
    '2027-04-15T20:30',
  ]);
});

it('keeps the check-in reminder silent on a day already logged', async () => {
  const app = await reminded('2027-04-15T07:00', tablets(['08:00']), { remindersOn: false });
  await app.diary.write((tx) => changeReminderSettings(tx, { checkInTime: '19:00' }));
  await app.settle();
  await app.diary.write((tx) => saveCheckIn(tx, { day: '2027-04-15', score: 5, note: '' }));
  expect(await app.timesUntil('2027-06-15T00:00')).toEqual(
    daily('2027-04-16', '2027-06-14', ['19:00']),
  );
});

it('reminds of visits an hour or a calendar day before, unless cancelled', async () => {
  const app = await reminded('2027-03-20T07:00', tablets(['08:00']), { remindersOn: false });
  await app.diary.write((tx) => {
    tx.put('visits', visitOn('2027-03-22', { reminderOffsetMin: 60 }));
    tx.put('visits', visitOn('2027-03-23'));
    tx.put('visits', visitOn('2027-03-24', { reminderOffsetMin: 60, cancelled: true }));
    tx.put('visits', visitOn('2027-03-28', { reminderOffsetMin: 1440 }));
  });
  expect(await app.timesUntil('2027-04-01T00:00')).toEqual([
    '2027-03-22T09:30',
    '2027-03-27T10:30',
  ]);
});
