import { existsSync, writeFileSync } from 'node:fs';
import { addContents, readContents } from '@/diary/storage/contents';
import { Lobby, lobbyOf } from '@/diary/vault/lobby';
import type { Migration } from '@/diary/vault/migrations';
import { Vault } from '@/diary/vault/Vault';
import { seededDiary } from '../../../bench/seededDiary';
import { fakeDevice } from '../../fakes/device';
import { EMPTY_DIARY } from '../../support/backup';
import { atEachWrite, damageRow, diaryIn, launchVault, openDiary } from '../../support/diary';
import { checkIns, diaryWith, nextLaunch } from '../../support/filledDiary';

const FAULTS = ['cutPowerAfter', 'fill'] as const;

describe('sealed rows', () => {
  it('leave no word, date or kind of record in the file', async () => {
    const contents = seededDiary({ days: 60, today: '2027-04-15' });
    const { device } = await diaryWith(contents);
    const stored = device.database.bytes().toString('latin1');
    expect(stored).toContain('SQLite format 3');
    for (const text of [contents.medications[0]!.name, '2027-03', 'checkIns', 'score', 'taken']) {
      expect(JSON.stringify(contents)).toContain(text);
      expect(stored).not.toContain(text);
    }
    expect(await nextLaunch(device)).toEqual(contents);
  });

  it('do not open under another row’s id', async () => {
    const { device, diary, reopen } = await openDiary();
    const before = device.database.rows().map(({ id }) => id);
    await diary.write((tx) => addContents(tx, checkIns(40)));
    const [first, second] = device.database.rows().filter(({ id }) => !before.includes(id));
    device.database.sql('UPDATE sealed_rows SET body = ? WHERE id = ?', [first!.body, second!.id]);

    const reopened = await reopen();
    await readContents(reopened);
    expect(reopened.snapshot.damaged).toHaveLength(1);
  });

  it('are wiped from the file once removed', async () => {
    const { device, diary } = await openDiary();
    await diary.write((tx) => tx.setPhoto('p', new Uint8Array(20_000)));
    const piece = device.database
      .rows()
      .find(({ body }) => body.length > 20_000)!
      .body.slice(-32);
    expect(device.database.bytes().includes(Buffer.from(piece))).toBe(true);
    await diary.write((tx) => tx.setPhoto('p', null));
    expect(device.database.bytes().includes(Buffer.from(piece))).toBe(false);
  });

  it.each(FAULTS)('hold all of a save or none of it (%s)', async (fault) => {
    const after = { ...EMPTY_DIARY, checkIns: checkIns(100).checkIns.slice(31) };
    await atEachWrite(
      fault,
      () => diaryWith(checkIns(40)),
      ({ diary }) =>
        diary.write(async (tx) => {
          await tx.removeEntries('checkIns', { from: '2027-01-01', to: '2027-01-31' });
          await tx.addEntries('checkIns', checkIns(100).checkIns.slice(40));
        }),
      async ({ device }, { resolved }) => {
        const ifRejected = fault === 'fill' ? [checkIns(40)] : [checkIns(40), after];
        expect(resolved ? [after] : ifRejected).toContainEqual(await nextLaunch(device));
      },
    );
  });
});

describe('launch', () => {
  it('writes nothing', async () => {
    const { device } = await diaryWith(checkIns(3));
    const { writes } = device.disk;
    await launchVault(device);
    expect(device.disk.writes).toBe(writes);
  });

  it.each(FAULTS)('starts over, or finds an empty diary, after a cut set-up (%s)', (fault) =>
    atEachWrite(
      fault,
      async () => ({ device: fakeDevice() }),
      ({ device }) => openDiary(device),
      async ({ device }) => {
        expect([{ is: 'new' }, EMPTY_DIARY]).toContainEqual(await nextLaunch(device));
        await openDiary(device);
        expect(new Set(device.database.rows().map(({ area }) => area)).size).toBe(1);
      },
    ),
  );

  it.each(['throws', 'is gone', 'is damaged'])('changes nothing when the key %s', async (fault) => {
    const { device } = await diaryWith(checkIns(60), '135790');
    const { items, unreadable } = device.keystore;
    const item = items.get('diary-key')!;
    const { writes } = device.disk;
    if (fault === 'throws') unreadable.add('diary-key');
    else if (fault === 'is gone') items.clear();
    else items.set('diary-key', item.replace('"wrappedKey":"', '$&00'));

    const vault = await launchVault(device);
    expect(vault.state.stage).toEqual({ is: 'blocked', by: 'keyMissing' });
    expect(device.disk.writes).toBe(writes);

    unreadable.clear();
    items.set('diary-key', item);
    await vault.start();
    await vault.unlock('135790');
    expect(await readContents(diaryIn(vault))).toEqual(checkIns(60));
  });

  it('does not take another install’s key for this diary’s', async () => {
    const [{ device }, other] = await Promise.all([diaryWith(checkIns(3)), openDiary()]);
    device.keystore.items.set('diary-key', other.device.keystore.items.get('diary-key')!);
    expect(await nextLaunch(device)).toEqual({ is: 'blocked', by: 'keyMissing' });
  });

  it('starts afresh when a key has outlived its database', async () => {
    const { device } = await diaryWith(checkIns(3), '135790');
    const reinstalled = fakeDevice();
    reinstalled.keystore.items.set('diary-key', device.keystore.items.get('diary-key')!);
    expect(await nextLaunch(reinstalled)).toEqual({ is: 'new' });
  });

  it('never reports damaged rows as a wrong passcode', async () => {
    const { device } = await diaryWith(checkIns(3), '135790');
    for (const { id } of device.database.rows()) device.database.damage(id);
    const vault = await launchVault(device);
    expect(await vault.unlock('135790')).toBe('right');
    expect(vault.state.stage).toEqual({ is: 'blocked', by: 'damaged' });
  });

  it('leaves a file that is no database as it is, until told to delete it', async () => {
    const { device } = await diaryWith(checkIns(3));
    const rubbish = Buffer.alloc(8192, 'rubbish');
    writeFileSync(device.database.path, rubbish);
    const vault = await launchVault(device);
    expect(vault.state.stage).toEqual({ is: 'blocked', by: 'storage' });
    expect(device.database.bytes().equals(rubbish)).toBe(true);

    await vault.eraseEverything();
    await vault.createDiary(null);
    expect(await nextLaunch(device)).toEqual(EMPTY_DIARY);
  });
});

describe('the format', () => {
  const renameNotes: Migration = (row) => {
    const text = Buffer.from(row).toString();
    return text.startsWith('checkIns/') ? Buffer.from(text.replaceAll('"Note', '"Note!')) : row;
  };

  async function launchNextVersion(device: ReturnType<typeof fakeDevice>) {
    const vault = new Vault(device.ports, [renameNotes]);
    await vault.start();
    return vault;
  }

  it('is refused untouched when it is newer', async () => {
    const { device } = await diaryWith(checkIns(3));
    await launchNextVersion(device);
    const bytes = device.database.bytes();
    expect(await nextLaunch(device)).toEqual({ is: 'blocked', by: 'newerFormat' });
    await expect(lobbyOf(device.ports).update('helpRegion', () => 'IE')).rejects.toThrow('newer');
    expect(device.database.bytes().equals(bytes)).toBe(true);
  });

  it.each(FAULTS)('migrates every row exactly once (%s)', (fault) =>
    atEachWrite(
      fault,
      () => diaryWith(checkIns(100)),
      ({ device }) => launchNextVersion(device),
      async ({ device }) => {
        const newer = { is: 'blocked', by: 'newerFormat' };
        expect([checkIns(100), newer]).toContainEqual(await nextLaunch(device));
        const migrated = await readContents(diaryIn(await launchNextVersion(device)));
        expect(migrated.checkIns.map(({ note }) => note)).toEqual(
          Array.from({ length: 100 }, (_, index) => `Note! ${index}`),
        );
      },
    ),
  );

  it('migrates around a damaged row', async () => {
    const { device } = await diaryWith(checkIns(32));
    await damageRow(device, 'checkIns/2027-01');
    const diary = diaryIn(await launchNextVersion(device));
    expect((await readContents(diary)).checkIns).toMatchObject([{ note: 'Note! 31' }]);
    expect(diary.snapshot.damaged).toEqual(['checkIns/2027-01']);
  });
});

describe('the lobby', () => {
  it('works while the diary is locked, in turn, and sealed', async () => {
    const { device, vault } = await diaryWith(checkIns(1), '135790');
    vault.lockNow();
    const add = (tap: string) =>
      lobbyOf(device.ports).update<string[]>('reminderInbox', (taps = []) => [...taps, tap]);
    await Promise.all([add('first tap'), add('second tap')]);

    expect(await new Lobby(device.ports).read('reminderInbox')).toEqual([
      'first tap',
      'second tap',
    ]);
    expect(device.database.bytes().toString('latin1')).not.toMatch(/first tap|reminder/);
  });

  it('starts again when its key is lost, but not when the key cannot be read just now', async () => {
    const { keystore, ports } = fakeDevice();
    const lobby = lobbyOf(ports);
    await lobby.update('helpRegion', () => 'IE');
    keystore.unreadable.add('lobby-key');
    await expect(lobby.update('helpRegion', () => 'NZ')).rejects.toThrow();
    keystore.unreadable.clear();
    expect(await lobby.read('helpRegion')).toBe('IE');

    keystore.items.clear();
    expect(await lobby.read('helpRegion')).toBeUndefined();
    await lobby.update('helpRegion', () => 'NZ');
    expect(await lobby.read('helpRegion')).toBe('NZ');
  });

  it('is not mistaken for a diary', async () => {
    const device = fakeDevice();
    await lobbyOf(device.ports).update('helpRegion', () => 'IE');
    expect(await nextLaunch(device)).toEqual({ is: 'new' });
  });
});

describe('Delete all data', () => {
  it.each(FAULTS)('leaves the whole diary or nothing at all (%s)', (fault) =>
    atEachWrite(
      fault,
      async () => {
        const opened = await diaryWith(checkIns(40), '135790');
        await opened.vault.setBiometrics(true);
        await lobbyOf(opened.device.ports).update('helpRegion', () => 'IE');
        return { ...opened, clear: jest.spyOn(opened.device.notifier, 'clear') };
      },
      ({ vault }) => vault.eraseEverything(),
      async ({ device, clear }, { resolved }) => {
        const found = await nextLaunch(device, '135790');
        if (!resolved && !('is' in found)) return expect(found).toEqual(checkIns(40));
        expect(found).toEqual({ is: 'new' });
        expect(existsSync(device.database.path) ? device.database.rows() : []).toEqual([]);
        expect(device.keystore.items.size).toBe(0);
        expect(device.biometrics.holdsSecret()).toBe(false);
        expect(device.temporaryFiles.sweeps).toBeGreaterThan(0);
        expect(clear).toHaveBeenCalled();
      },
    ),
  );

  it('lets no late write bring rows back', async () => {
    const { device, diary, vault } = await diaryWith(checkIns(1));
    await vault.eraseEverything();
    await expect(diary.write((tx) => tx.put('drafts', { id: 'a', values: {} }))).rejects.toThrow();
    expect(await nextLaunch(device)).toEqual({ is: 'new' });
  });
});
