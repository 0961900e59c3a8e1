// Expo's command line as builds and tests use it: offline, and on loopback only.
import { main, runExpo } from './lib/run.mjs';

main(() => runExpo(process.argv.slice(2), { cwd: process.cwd(), stdio: 'inherit' }));
