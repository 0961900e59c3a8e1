import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { filesUnder } from '../lib/files.mjs';
import { ensurePackages } from '../lib/packages.mjs';
import { inRoot, progress, runExpo } from '../lib/run.mjs';
import { addCompileHints } from './compileHints.mjs';
import { flatten } from './flatten.mjs';
import { addFont, addTextRecognition } from './packageFiles.mjs';
import { finishPage } from './page.mjs';
import { splitEntryBundle } from './splitBundle.mjs';

const SOURCE_FOLDERS = ['src', 'public', 'web', 'scripts/build'];
const SOURCE_FILES = [
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
const STAMP = inRoot('.cache/built-from');

function fingerprint() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const files = SOURCE_FOLDERS.flatMap((folder) =>
    filesUnder(inRoot(folder)).map((file) => `${folder}/${file}`),
  );
  for (const file of [...SOURCE_FILES, ...files]) {
    hash.update(file).update(readFileSync(inRoot(file)));
  }
  return hash.digest('hex');
}

/** Writes the static browser app to dist/. A failed build leaves the last one in place. */
export async function buildSite() {
  await ensurePackages();
  const builtFrom = fingerprint();
  const exported = inRoot('.cache/export');
  const site = inRoot('.cache/site');

  progress('Building the app. The first build takes a minute or two.');
  // Settings come from the environment alone, so that the code and the page's policy agree.
  await runExpo(['export', '--platform', 'web', '--output-dir', exported], {
    env: { EXPO_NO_DOTENV: '1' },
  });

  rmSync(site, { recursive: true, force: true });
  cpSync(inRoot('public'), site, { recursive: true });
  flatten(exported, site);
  splitEntryBundle(site);
  addCompileHints(site);
  addTextRecognition(site);
  finishPage(site, addFont(site));
  // Its packages may have been installed only a moment ago.
  const { addServiceWorker } = await import('./serviceWorker.mjs');
  await addServiceWorker(site);

  rmSync(inRoot('dist'), { recursive: true, force: true });
  renameSync(site, inRoot('dist'));
  writeFileSync(STAMP, builtFrom);
  progress('The app is built, in dist/.');
}

/** Builds dist/ unless it was built from the source as it is now. */
export async function ensureSite() {
  await ensurePackages();
  const isBuilt = existsSync(inRoot('dist/index.html')) && existsSync(STAMP);
  if (!isBuilt || readFileSync(STAMP, 'utf8') !== fingerprint()) await buildSite();
}
