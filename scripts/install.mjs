import { ensurePackages } from './lib/packages.mjs';
import { main } from './lib/run.mjs';

main(ensurePackages);
