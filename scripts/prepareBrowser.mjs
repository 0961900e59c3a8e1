// Everything that a script needs before it can drive the built app in Chromium.
import { ensureSite } from './build/site.mjs';
import { ensureChromium } from './lib/browserSetup.mjs';
import { main } from './lib/run.mjs';

main(async () => {
  await ensureSite();
  await ensureChromium();
});
