import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { inRoot } from '../lib/run.mjs';

/**
 * Writes a service worker that keeps every file of the site.
 * @param {string} site
 */
export async function addServiceWorker(site) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: site,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  });
  // A warning means that a file was left out, and the app would fail offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [inRoot('web/serviceWorker.js')],
    outfile: path.join(site, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}
