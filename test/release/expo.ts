import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const root = path.resolve(__dirname, '../..');

/** A cold bundle on a slow machine takes minutes. */
export const EXPO_TIMEOUT_MS = 15 * 60_000;

export const expo = (args: string[], cwd = root) =>
  promisify(execFile)(process.execPath, [path.join(root, 'scripts/expo.mjs'), ...args], {
    cwd,
    // Jest sets NODE_ENV to "test", which would change how the app is compiled.
    env: { ...process.env, NODE_ENV: 'production' },
  });

/** A folder that is removed after the file's tests. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'diary-release-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
