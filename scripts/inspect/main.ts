type Inspect = (file: string) => Promise<object | object[]>;

const KINDS = new Map<string, () => Promise<Inspect>>([
  ['directions', async () => (await import('./prescriptions')).inspectDirections],
  ['labels', async () => (await import('./prescriptions')).inspectLabels],
  ['photo', async () => (await import('./photo')).inspectPhoto],
  ['import', async () => (await import('./import')).inspectImport],
]);

const USAGE = `Usage: npm run -s inspect -- KIND FILE...

Runs the app's own code and prints one line of JSON for each input, in order.

  directions FILE.jsonl   the amount and schedule in each row's "text"
  labels FILE.jsonl       the medications in each row's "text"
  photo IMAGE...          the medications in each photo; SHOW_TEXT=1 also shows its text
  import FILE...          what another app's file would add to the diary`;

async function main([kind = '', ...files]: string[]) {
  if (['--help', '-h'].includes(kind)) return console.log(USAGE);
  const load = KINDS.get(kind);
  if (!load || files.length === 0) {
    process.exitCode = 2;
    return console.error(USAGE);
  }
  const inspect = await load();
  // npm runs scripts from the project's root, and file names are meant from where it was typed.
  process.chdir(process.env.INIT_CWD ?? '.');
  for (const file of files) {
    const results = await inspect(file).catch((error: unknown) => ({
      file,
      error: error instanceof Error ? error.message : String(error),
    }));
    for (const result of [results].flat()) {
      console.log(JSON.stringify(result));
      if ('error' in result) process.exitCode = 1;
    }
  }
}

void main(process.argv.slice(2));
