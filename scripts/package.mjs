// npm's hooks for packing the app and for installing it from a git address.
import { copyFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ensureSite } from './build/site.mjs';
import { readJson } from './lib/files.mjs';
import { inRoot, main, root } from './lib/run.mjs';

const MANIFEST = inRoot('package.json');
const FULL_MANIFEST = inRoot('.cache/package.full.json');

/** @type {Record<string, () => Promise<void>>} */
const hooks = {
  // Also runs after a plain `npm install` here, which needs no build.
  async prepare() {
    const isForAnotherFolder = path.relative(process.env.INIT_CWD ?? root, root) !== '';
    if (isForAnotherFolder) await ensureSite();
  },

  // The app's libraries are compiled into dist/, so the tarball needs only the file server.
  async prepack() {
    await ensureSite();
    const { dependencies, devDependencies, scripts, main, ...manifest } = readJson(MANIFEST);
    const light = { ...manifest, dependencies: { sirv: dependencies.sirv } };
    copyFileSync(MANIFEST, FULL_MANIFEST);
    writeFileSync(MANIFEST, JSON.stringify(light, null, 2));
  },

  async postpack() {
    renameSync(FULL_MANIFEST, MANIFEST);
  },
};

main(async () => hooks[String(process.env.npm_lifecycle_event)]?.());
