import { checkPort, serve } from '../bin/serve.mjs';
import { ensureSite } from './build/site.mjs';
import { main } from './lib/run.mjs';

main(async () => {
  await checkPort();
  await ensureSite();
  await serve();
});
