import type { Ports } from '@/ports';
import { noteBackup } from '../backup/state';
import { Diary } from '../storage/Diary';
import type { Keyring } from './Keyring';
import { LOBBY_AREA, lobbyOf } from './lobby';
import { formatAfter, migrate, type Migration } from './migrations';
import { SealedArea } from './sealedArea';
import { type Table, tableOf } from './table';

/** Has a row for each diary that is still being built, which holds its format. */
const UNFINISHED = 'unfinished';

export type StorePorts = Pick<
  Ports,
  'biometrics' | 'clock' | 'crypto' | 'database' | 'keystore' | 'temporaryFiles' | 'yieldToScreen'
> & { notifier: Pick<Ports['notifier'], 'clear'> };

export interface OpenDiary {
  diary: Diary;
  rows: SealedArea;
}

/** The diaries in the database: the one that the key record names and, briefly, its successor. */
export class DiaryStore {
  private readonly table: Table;
  private readonly format: number;

  constructor(
    private readonly ports: StorePorts,
    private readonly migrations: readonly Migration[],
  ) {
    this.table = tableOf(ports.database);
    this.format = formatAfter(migrations);
  }

  /** What the database holds, set against the diary that the key is for. It writes nothing. */
  async survey(wanted: string | undefined): Promise<'found' | 'empty' | 'another' | 'newer'> {
    if ((await this.table.format()) > this.format) return 'newer';
    const diaries = await this.areasBesides(UNFINISHED);
    if (wanted !== undefined && diaries.includes(wanted)) return 'found';
    const unfinished = await this.table.ids(UNFINISHED);
    return diaries.every((diary) => unfinished.includes(diary)) ? 'empty' : 'another';
  }

  async open(keyring: Keyring): Promise<OpenDiary> {
    const rows = await this.rowsOf(keyring);
    await migrate(rows, await this.settle(keyring.diary), this.migrations);
    const diary = await this.diaryOn(rows);
    // Not awaited: a commit also works without the prepared statement.
    this.table.prepareSingleUpsert().catch(() => undefined);
    return { rows, diary };
  }

  /** Builds a diary beside any other. It counts for nothing until its keyring is saved. */
  async build(keyring: Keyring, fill?: (diary: Diary) => Promise<void>) {
    const put = new Map([[keyring.diary, Uint8Array.of(this.format)]]);
    await this.table.commit({ area: UNFINISHED, put });
    try {
      const diary = await this.diaryOn(await this.rowsOf(keyring));
      // This first row also tells an empty diary from a key that outlived an uninstall.
      await diary.write((tx) => noteBackup(tx));
      await fill?.(diary);
      await diary.close();
    } catch (error) {
      await this.discard([keyring.diary]);
      throw error;
    }
  }

  /** Only for when no key record could name one of them. */
  async discardUnfinished() {
    await this.discard(await this.table.ids(UNFINISHED));
  }

  /** Every step can be repeated, and the marker in the key record's place goes last. */
  async eraseEverything() {
    const { biometrics, keystore, notifier, temporaryFiles } = this.ports;
    await lobbyOf(this.ports).destroyKey();
    await biometrics.forget();
    await this.table.destroy();
    await temporaryFiles.sweep();
    await notifier.clear();
    await keystore.remove('diary-key');
  }

  /** Deletes what a switch of diaries left behind, and returns the format of the one in use. */
  private async settle(diary: string): Promise<number> {
    const drop = await this.areasBesides(diary);
    if (drop.length === 0) return this.table.format();
    const mark = (await this.table.read(UNFINISHED, [diary])).get(diary);
    const format = mark?.[0] ?? (await this.table.format());
    await this.table.commit({ area: diary, drop, format }).catch((error: unknown) => {
      // On a full disk this can wait for the next launch, unless a migration has to follow.
      if (format !== this.format) throw error;
    });
    return format;
  }

  /** What cannot be deleted now goes when a diary is next opened. */
  private discard(diaries: string[]) {
    return this.table
      .commit({ area: UNFINISHED, remove: diaries, drop: diaries })
      .catch(() => undefined);
  }

  private async areasBesides(kept: string) {
    return (await this.table.areas()).filter((area) => area !== kept && area !== LOBBY_AREA);
  }

  private async rowsOf(keyring: Keyring) {
    return new SealedArea(this.ports, keyring.diary, await keyring.diaryCipher());
  }

  private diaryOn(rows: SealedArea) {
    const { clock, crypto } = this.ports;
    return Diary.open(rows, clock, () => crypto.randomUUID());
  }
}
