import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../../fakes/database';
import { backupOf, RECOVERY_CODE, withPhotos } from '../../support/backup';
import { checkIns } from '../../support/filledDiary';

const { contents, photos } = withPhotos(checkIns(600), 2);
const createdAt = Date.UTC(2028, 8, 1);
let folder: string;

beforeEach(async () => {
  folder = temporaryFolder();
  writeFileSync(join(folder, 'my backup'), await backupOf(contents, { photos, createdAt }));
});

/** Typed in the backup's own folder, with the code on standard input. */
const openWith = (code: string) =>
  spawnSync(
    'npm',
    ['--prefix', process.cwd(), 'run', '-s', 'open-backup', '--', 'my backup', 'out'],
    {
      cwd: folder,
      input: `${code}\n`,
      encoding: 'utf8',
    },
  );

it('writes every record as JSON, and every photo', () => {
  expect(openWith(RECOVERY_CODE)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('not encrypted'),
  });
  const written = (path: string) => readFileSync(join(folder, 'out', path));
  expect(JSON.parse(written('diary.json').toString())).toEqual({
    createdAt,
    unreadable: [],
    ...contents,
  });
  for (const [id, jpeg] of photos) expect(written(`photos/${id}.jpg`).equals(jpeg)).toBe(true);
});

it('leaves nothing behind after a wrong code', () => {
  expect(openWith('0000')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('not the recovery code'),
  });
  expect(readdirSync(folder)).toEqual(['my backup']);
});

it('does not touch a folder that exists', () => {
  mkdirSync(join(folder, 'out/letters'), { recursive: true });
  expect(openWith('0000')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Name a new folder'),
  });
  expect(readdirSync(join(folder, 'out'))).toEqual(['letters']);
});
