import type { LocaleSettings } from '@/domain/time/formats';
import type { Clock } from './clock';
import type { CrashReports } from './crashReports';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Notifier } from './notifier';
import type { Photos } from './photos';
import type { TemporaryFiles } from './temporaryFiles';
import type { TextReader } from './textReader';
import type { VaultPorts } from './vault';

/** Kept off the start-up path. */
type OnFirstUse<Port> = () => Promise<Port>;

/** All that the app needs from a device. */
export interface Ports extends VaultPorts {
  clock: Clock;
  lifecycle: Lifecycle;
  locale: () => LocaleSettings;
  links: Links;
  notifier: Notifier;
  temporaryFiles: TemporaryFiles;
  crashReports: CrashReports;
  documents: OnFirstUse<Documents>;
  files: OnFirstUse<Files>;
  photos: OnFirstUse<Photos>;
  textReader: OnFirstUse<TextReader>;
}
