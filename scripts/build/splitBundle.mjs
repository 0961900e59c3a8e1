import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ENTRY_SCRIPT = /<script src="\.\/index-(\w+)\.js" defer><\/script>/;
/** Metro starts each module definition on a new line. */
const MODULE_START = '\n__d(function';

/**
 * Moves the first half of the entry bundle's module definitions into a script of their own, so
 * that a browser compiles the two halves in parallel. The halves still execute in order.
 * @param {string} siteDirectory
 */
export function splitEntryBundle(siteDirectory) {
  const htmlPath = path.join(siteDirectory, 'index.html');
  const html = readFileSync(htmlPath, 'utf8');
  const hash = ENTRY_SCRIPT.exec(html)?.[1];
  if (!hash) throw new Error(`${htmlPath} has no script tag that matches ${ENTRY_SCRIPT}.`);

  const entryPath = path.join(siteDirectory, `index-${hash}.js`);
  const source = readFileSync(entryPath, 'utf8');
  const splitIndex = source.indexOf(MODULE_START, source.length / 2);
  if (splitIndex < 0) throw new Error(`${entryPath} has no module definition in its second half.`);

  const modulesFileName = `modules-${hash}.js`;
  writeFileSync(path.join(siteDirectory, modulesFileName), source.slice(0, splitIndex));
  writeFileSync(entryPath, source.slice(splitIndex));
  writeFileSync(
    htmlPath,
    html.replace(ENTRY_SCRIPT, `<script src="./${modulesFileName}" defer></script>$&`),
  );
}
