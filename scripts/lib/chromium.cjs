const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser in `CHROME_PATH` or on `PATH`. Without one, Playwright uses its own. */
exports.findChromium = function findChromium() {
  const folders = String(process.env.PATH).split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return process.env.CHROME_PATH || onPath.find((file) => existsSync(file));
};
