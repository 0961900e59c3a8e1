import { fakeClock } from './clock';
import { fakeCrashReports } from './crashReports';
import { fakeDocuments } from './documents';
import { fakeFiles } from './files';
import { fakeLifecycle } from './lifecycle';
import { fakeNotifier } from './notifier';
import { fakePhotos } from './photos';
import { fakeTextReader } from './textReader';
import { fakeVaultPorts } from './vaultPorts';

export const BRITAIN = { tag: 'en-GB', region: 'GB', uses24HourClock: true, firstWeekday: 1 };

/** One phone. Its storage outlives the app, so a test can launch on it more than once. */
export function fakeDevice({
  now = '2027-04-15T08:02',
  zone = 'Europe/London',
  locale = BRITAIN,
} = {}) {
  const clock = fakeClock(now, zone);
  const opened: string[] = [];
  const temporaryFiles = { sweeps: 0, sweep: async () => void temporaryFiles.sweeps++ };
  const ready = {
    ...fakeVaultPorts(),
    clock,
    lifecycle: fakeLifecycle(),
    locale: () => locale,
    links: { opened, open: async (url: string) => void opened.push(url) },
    notifier: fakeNotifier(clock),
    temporaryFiles,
    crashReports: fakeCrashReports(),
  };
  const documents = fakeDocuments();
  const files = fakeFiles();
  const photos = fakePhotos();
  const textReader = fakeTextReader();

  return {
    ...ready,
    documents,
    files,
    photos,
    textReader,
    ports: {
      ...ready,
      documents: async () => documents,
      files: async () => files,
      photos: async () => photos,
      textReader: async () => textReader,
    },
  };
}
