import { tableOf } from '@/diary/vault/table';
import { database } from '@/platform/database';

// SQLite starts on its own thread while the screens' code runs. The vault reports any fault.
tableOf(database)
  .format()
  .catch(() => undefined);
