import { ensurePackages } from './lib/packages.mjs';
import { main, runExpo } from './lib/run.mjs';

main(async () => {
  await ensurePackages();
  await runExpo(['export', '--platform', 'web']);
});
