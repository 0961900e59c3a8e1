import { tableOf } from '@/diary/vault/table';
import { database } from '@/platform/database';
import type * as Phone from './headStart';

/** A worker cannot be launched while the page's own thread is busy. */
const LAUNCH_MS = 25;

/** SQLite then boots in its worker while the screens' code runs. The vault reports any fault. */
export const giveDatabaseHeadStart: typeof Phone.giveDatabaseHeadStart = (startApp) => {
  tableOf(database)
    .format()
    .catch(() => undefined);
  setTimeout(startApp, LAUNCH_MS);
};
