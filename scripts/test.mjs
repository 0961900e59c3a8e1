// Runs every check, even after one fails, and ends with the count. A test counts as one, and so
// does a tool that only passes or fails.
import { existsSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { ensureSite } from './build/site.mjs';
import { ensureChromium, ensureFonts } from './lib/browserSetup.mjs';
import { readJson } from './lib/files.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { inRoot, main, runTool } from './lib/run.mjs';

/** @typedef {{ passed: number, failed: number }} Count */

const REPORT = inRoot('.cache/test-report.json');
const WORKERS = Math.min(availableParallelism(), 4);

/**
 * @param {string} name
 * @param {...string} args
 */
const tool =
  (name, ...args) =>
  () =>
    runTool(name, args, { stdio: 'inherit', env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } });

/**
 * @param {string} name
 * @param {number} workers
 * @param {...string} projects
 */
const jest = (name, workers, ...projects) => ({
  name,
  run: tool(
    'jest',
    '--ci',
    `--maxWorkers=${workers}`,
    '--json',
    `--outputFile=${REPORT}`,
    '--selectProjects',
    ...projects,
  ),
  count() {
    const report = readJson(REPORT);
    const notPassed = report.numTotalTests - report.numPassedTests;
    return { passed: report.numPassedTests, failed: notPassed + report.numRuntimeErrorTestSuites };
  },
});

/** @type {{ name: string, run(): Promise<void>, count?(): Count }[]} */
const STEPS = [
  { name: 'Formatting', run: tool('prettier', '--check', '--cache', '.') },
  { name: 'Lint', run: tool('eslint', '--max-warnings=0') },
  { name: 'Types', run: tool('typescript') },
  { name: 'Architecture', run: tool('dependency-cruiser', 'index.ts', 'src') },
  { name: 'Unused code', run: tool('knip') },
  jest('Unit tests', WORKERS, 'unit'),
  jest('Phone tests', WORKERS, 'ios', 'android'),
  {
    name: 'Reminder simulation',
    run: tool('tsx', 'test/simulation/main.ts', '--seed', '1', '--lives', '8'),
  },
  { name: 'Browser build', run: ensureSite },
  {
    name: 'Browser tests',
    async run() {
      await ensureChromium();
      await ensureFonts();
      await tool('@playwright/test', 'test', `--workers=${WORKERS}`, '--reporter=list,json')();
    },
    count() {
      const { expected, unexpected, flaky, skipped } = readJson(REPORT).stats;
      return { passed: expected, failed: unexpected + flaky + skipped };
    },
  },
  jest('Bundles and native projects', 1, 'release'),
];

/**
 * @param {(typeof STEPS)[number]} step
 * @returns {Promise<Count>}
 */
async function runStep({ run, count }) {
  rmSync(REPORT, { force: true });
  let succeeded = true;
  await run().catch((error) => {
    succeeded = false;
    console.error(error.message);
  });
  if (!count) return { passed: Number(succeeded), failed: Number(!succeeded) };
  const { passed, failed } = existsSync(REPORT) ? count() : { passed: 0, failed: 0 };
  // A runner that crashed or ran nothing has failed, whatever its report says.
  return { passed, failed: Math.max(failed, Number(!succeeded || passed === 0)) };
}

/** @param {Count} count */
const describe = ({ passed, failed }) => `${passed} passed, ${failed} failed`;

main(async () => {
  await ensurePackages();
  const total = { passed: 0, failed: 0 };
  const summary = [];
  for (const step of STEPS) {
    console.log(`\n== ${step.name}`);
    const start = performance.now();
    const { passed, failed } = await runStep(step);
    const seconds = Math.round((performance.now() - start) / 1000);
    total.passed += passed;
    total.failed += failed;
    summary.push(
      `${failed ? 'FAIL' : 'ok  '} ${step.name}: ${passed} of ${passed + failed}, ${seconds} s`,
    );
  }
  console.log(`\n${summary.join('\n')}\n\n${describe(total)}`);
  process.exitCode = total.failed === 0 ? 0 : 1;
});
