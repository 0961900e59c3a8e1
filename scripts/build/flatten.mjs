import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder } from '../lib/files.mjs';

/** @param {string} file */
const flatName = (file) => path.posix.basename(file).replace(/^_+/, '');

/**
 * Copies Expo's export into one folder, and makes the addresses in it relative. Pages and workers
 * then find each file under any sub-path, and no name is one that static hosts leave out
 * (`_expo`, `node_modules`). Every name holds a hash of the content, so none collide.
 * @param {string} exported
 * @param {string} site
 */
export function flatten(exported, site) {
  const files = new Set(filesUnder(exported).filter((file) => /^(_expo|assets)\//.test(file)));
  for (const file of [...files, 'index.html']) {
    const from = path.join(exported, file);
    const to = path.join(site, flatName(file));
    if (/\.(js|css|html)$/.test(file)) {
      const text = readFileSync(from, 'utf8').replace(
        /\/((?:_expo|assets)\/[\w@./-]+)/g,
        (address, target) => (files.has(target) ? `./${flatName(target)}` : address),
      );
      writeFileSync(to, text);
    } else {
      copyFileSync(from, to);
    }
  }
}
