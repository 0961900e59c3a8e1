import { buildSite, ensureSite } from './build/site.mjs';
import { main } from './lib/run.mjs';

main(process.argv.includes('--if-needed') ? ensureSite : buildSite);
