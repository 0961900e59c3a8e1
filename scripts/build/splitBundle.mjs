import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ENTRY_SCRIPT = /<script src="\.\/(index-\w+\.js)" defer><\/script>/;
/** Metro starts each module definition on a new line. */
const MODULE_START = '\n__d(function';

/**
 * Returns the file name. It contains a hash of `source`, because hosts cache scripts as immutable.
 * @param {string} siteDirectory
 * @param {string} source
 */
function writeScript(siteDirectory, source) {
  const fileName = `index-${createHash('sha256').update(source).digest('hex').slice(0, 32)}.js`;
  writeFileSync(path.join(siteDirectory, fileName), source);
  return fileName;
}

/**
 * Splits the entry bundle between two module definitions, so that a browser compiles the halves
 * in parallel. They still execute in order.
 * @param {string} siteDirectory
 */
export function splitEntryBundle(siteDirectory) {
  const htmlPath = path.join(siteDirectory, 'index.html');
  const html = readFileSync(htmlPath, 'utf8');
  const entryFileName = ENTRY_SCRIPT.exec(html)?.[1];
  if (!entryFileName)
    throw new Error(`${htmlPath} has no script tag that matches ${ENTRY_SCRIPT}.`);

  const entryPath = path.join(siteDirectory, entryFileName);
  const source = readFileSync(entryPath, 'utf8');
  const splitIndex = source.indexOf(MODULE_START, source.length / 2);
  if (splitIndex < 0) throw new Error(`${entryPath} has no module definition in its second half.`);

  const scriptTags = [source.slice(0, splitIndex), source.slice(splitIndex)]
    .map((half) => writeScript(siteDirectory, half))
    .map((fileName) => `<script src="./${fileName}" defer></script>`);
  writeFileSync(htmlPath, html.replace(ENTRY_SCRIPT, scriptTags.join('')));
  rmSync(entryPath);
}
