import { crashQueueOf } from '@/diary/crashQueue';
import type { CrashReports } from '@/ports/crashReports';
import { fakeVaultPorts } from '../fakes/vaultPorts';

const SECRET = 'quetiapine';
const sent: string[] = [];
let answer: number | 'offline' = 200;
let mockSentryLoads = 0;
let stop = () => {};

jest.mock('@sentry/react-native', () => {
  mockSentryLoads++;
  return jest.requireActual('@sentry/react-native');
});

/** The real SDK runs, and this stands in for the network. */
globalThis.fetch = async (_url, request) => {
  if (answer === 'offline') throw new TypeError('Network request failed');
  sent.push(String(request?.body));
  return { status: answer, headers: new Map() } as unknown as Response;
};

function adapterFor(dsn: string): CrashReports {
  jest.resetModules();
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  return jest.requireActual('@/platform/crashReports').crashReports;
}

const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

async function started() {
  const crashReports = adapterFor('http://key@127.0.0.1/1');
  const store = { waiting: [] as never[] };
  const start = async () => {
    stop = crashReports.start(async (change) => {
      const before = store.waiting;
      store.waiting = change(before) as never[];
      return before;
    });
    await settle();
  };
  await start();
  return { crashReports, store, start };
}

function crash() {
  const message = `${SECRET}\n    at ${SECRET} (clinic:10:30)\n${SECRET}@example.org/${SECRET}.js:1:2`;
  const stack = `TypeError: ${message}\n    at saveVisit (address at /Users/${SECRET}/main.jsbundle:1:4200)`;
  return Object.assign(new TypeError(message, { cause: SECRET }), { stack, note: SECRET });
}

beforeEach(() => {
  jest.useFakeTimers();
  sent.length = 0;
  answer = 200;
  mockSentryLoads = 0;
});

afterEach(async () => {
  stop();
  await settle();
  jest.clearAllTimers();
});

it('is unavailable without an address, and then never loads Sentry', async () => {
  const crashReports = adapterFor('');
  stop = crashReports.start(async () => []);
  await settle();
  expect([crashReports.available, mockSentryLoads]).toEqual([false, 0]);
});

it('loads and sends nothing until it is started', async () => {
  const crashReports = adapterFor('http://key@127.0.0.1/1');
  crashReports.report(crash());
  await settle();
  expect([crashReports.available, mockSentryLoads, sent]).toEqual([true, 0, []]);
});

it('sends the error’s type and script frames, and nothing else', async () => {
  const { crashReports } = await started();
  const Sentry = jest.requireActual('@sentry/react-native');
  Sentry.setUser({ id: SECRET });
  Sentry.addBreadcrumb({ message: SECRET });
  for (const thrown of [
    crash(),
    SECRET,
    { [SECRET]: 1 },
    Object.assign(new Error(), { name: SECRET }),
  ]) {
    crashReports.report(thrown);
  }
  await settle();

  expect(sent).toHaveLength(4);
  expect(sent.join()).not.toContain(SECRET);
  const { event_id, timestamp, sdk, ...event } = JSON.parse(sent[0]!.split('\n')[2]!);
  expect(sdk.settings).toEqual({ infer_ip: 'never' });
  const frame = {
    filename: expect.stringMatching(/^app:\/\/\/[\w.]+$/),
    function: 'saveVisit',
    lineno: 1,
    colno: 4200,
  };
  expect(event).toEqual({
    platform: 'javascript',
    release: expect.stringMatching(/^mental-care-diary@/),
    dist: expect.stringMatching(/^(ios|android)$/),
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }] },
  });
});

it('queues a report while offline, holds it while stopped, and sends it after the next start', async () => {
  const { crashReports, store, start } = await started();
  answer = 'offline';
  crashReports.report(crash());
  await settle(60_000);
  expect(store.waiting).toHaveLength(1);
  expect(JSON.stringify(store.waiting)).not.toContain(SECRET);

  stop();
  answer = 200;
  crashReports.report(crash());
  await settle(600_000);
  expect([sent.length, store.waiting.length]).toEqual([0, 1]);

  await start();
  await settle(60_000);
  expect([sent.length, store.waiting.length]).toEqual([1, 0]);
});

it('drops a report that Sentry refuses', async () => {
  const { crashReports, store } = await started();
  answer = 403;
  crashReports.report(crash());
  await settle(60_000);
  expect([sent.length, store.waiting.length]).toEqual([1, 0]);
});

it('keeps the ten newest reports in the queue', async () => {
  const queue = crashQueueOf(fakeVaultPorts());
  for (let report = 1; report <= 12; report++) await queue((waiting) => [...waiting, report]);
  expect(await queue(() => [])).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(await queue(() => [])).toEqual([]);
});

it('gives a fatal error to the newest listener, and back to the system when none is left', () => {
  const [system, outer, inner] = [jest.fn(), jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(system);
  const crashReports = adapterFor('');
  const [stopOuter, stopInner] = [outer, inner].map((listener) =>
    crashReports.onUncaught(listener),
  );

  ErrorUtils.getGlobalHandler()('first', true);
  ErrorUtils.getGlobalHandler()('a warning', false);
  stopInner!();
  ErrorUtils.getGlobalHandler()('second', true);
  stopOuter!();
  expect([inner.mock.calls, outer.mock.calls]).toEqual([[['first']], [['second']]]);
  expect(ErrorUtils.getGlobalHandler()).toBe(system);
});
