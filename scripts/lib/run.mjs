import { spawn } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readJson } from './files.mjs';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** @param {...string} parts */
export const inRoot = (...parts) => path.join(root, ...parts);

/**
 * Progress goes to stderr, so that a command's stdout holds its result alone.
 * @param {string} text
 */
export const progress = (text) => console.error(text);

/** @typedef {import('node:child_process').SpawnOptions} Options */

/**
 * Runs a program with its output on stderr, and rejects if it fails.
 * @param {string} command
 * @param {string[]} args
 * @param {Omit<Options, 'env'> & { env?: Record<string, string> }} [options]
 * @returns {Promise<void>}
 */
export function run(command, args, { env, ...options } = {}) {
  return new Promise((resolve, reject) => {
    spawn(command, args, {
      cwd: root,
      stdio: ['ignore', 2, 2],
      env: { ...process.env, ...env },
      // On Windows npm is a batch file.
      shell: process.platform === 'win32' && command === 'npm',
      ...options,
    })
      .on('error', reject)
      .on('close', (code) => {
        if (code === 0) resolve();
        else reject(new Error(`This command failed: ${command} ${args.join(' ')}`));
      });
  });
}

/**
 * Runs the command line of an installed package.
 * @param {string} name the package
 * @param {string[]} args
 * @param {Parameters<typeof run>[2]} [options]
 */
export function runTool(name, args, options) {
  const { bin } = readJson(inRoot('node_modules', name, 'package.json'));
  const file = typeof bin === 'string' ? bin : (bin[name] ?? Object.values(bin)[0]);
  return run(process.execPath, [inRoot('node_modules', name, file), ...args], options);
}

/**
 * Runs Expo's command line with no network, telemetry or prompts.
 * @param {string[]} args
 * @param {Parameters<typeof run>[2]} [options]
 */
export function runExpo(args, options = {}) {
  const preload = `--require=${JSON.stringify(inRoot('scripts/lib/loopbackOnly.cjs'))}`;
  const env = {
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} ${preload}`,
    ...options.env,
  };
  return runTool('expo', args, { ...options, env });
}

/**
 * Runs a script's work, and ends with the message of a failure instead of its stack.
 * @param {() => Promise<unknown>} work
 */
export function main(work) {
  work().catch((error) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
