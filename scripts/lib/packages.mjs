import { existsSync } from 'node:fs';
import { readJson } from './files.mjs';
import { inRoot, progress, run } from './run.mjs';

function isInstalled() {
  // npm writes this file last, so an install that was cut short does not have it.
  if (!existsSync(inRoot('node_modules/.package-lock.json'))) return false;
  const { dependencies, devDependencies } = readJson(inRoot('package.json'));
  const { packages } = readJson(inRoot('package-lock.json'));
  return Object.keys({ ...dependencies, ...devDependencies }).every((name) => {
    const manifest = inRoot('node_modules', name, 'package.json');
    return (
      existsSync(manifest) &&
      readJson(manifest).version === packages[`node_modules/${name}`]?.version
    );
  });
}

/** Installs the locked packages, unless they are there already. */
export async function ensurePackages() {
  if (isInstalled()) return;
  progress('Installing packages. This happens once and takes a minute or two.');
  const command = existsSync(inRoot('node_modules/.package-lock.json')) ? 'install' : 'ci';
  // No package here needs its install script, and Sentry's would download a program.
  await run('npm', [
    command,
    '--include=dev',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ]);
}
