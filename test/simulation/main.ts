import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import type { Outcome } from './outcome';
import { report } from './report';

const USAGE = 'Usage: npm run -s simulate -- [--seed N] [--lives M] [--first LIFE] [--jobs J]';

function readOptions() {
  const option = (preset: number) => ({ type: 'string', default: String(preset) }) as const;
  const { values } = parseArgs({
    options: {
      seed: option(1),
      lives: option(20),
      first: option(1),
      jobs: option(availableParallelism()),
    },
  });
  function whole(name: keyof typeof values, least: number) {
    if (/^\d{1,15}$/.test(values[name]) && Number(values[name]) >= least)
      return Number(values[name]);
    throw new Error(`--${name} needs a whole number, ${least} or more.`);
  }
  return {
    seed: whole('seed', 0),
    lives: whole('lives', 1),
    first: whole('first', 1),
    jobs: whole('jobs', 1),
  };
}

async function simulate({ seed, lives, first, jobs }: ReturnType<typeof readOptions>) {
  const outcomes: Outcome[] = [];
  let begun = 0;

  async function work() {
    const worker = fork(join(__dirname, 'worker.ts'));
    worker.on('exit', (code) => code === 0 || process.exit(1));
    while (begun < lives) {
      worker.send({ seed, life: first + begun++ });
      const [outcome] = await once(worker, 'message');
      outcomes.push(outcome);
      if (process.stderr.isTTY) process.stderr.write(`${outcomes.length} of ${lives}\r`);
    }
    worker.disconnect();
  }

  await Promise.all(Array.from({ length: Math.min(jobs, lives) }, work));
  if (process.stderr.isTTY) process.stderr.clearLine(0);
  const { lines, exitCode } = report(outcomes.sort((a, b) => a.life - b.life));
  console.log(lines.join('\n'));
  process.exitCode = exitCode;
}

try {
  void simulate(readOptions());
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
