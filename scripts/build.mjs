import { buildSite } from './build/site.mjs';
import { main } from './lib/run.mjs';

main(buildSite);
