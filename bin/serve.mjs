import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8642;

function chosenPort() {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw new Error('PORT must be a whole number from 1 to 65535.');
}

/** @param {number} port */
const busyMessage = (port) =>
  `Port ${port} is busy. If the diary is running already, open http://${HOST}:${port}/\n` +
  'Otherwise stop the program that uses the port, and try again.\n' +
  'A browser keeps a diary under its address, so another port would show an empty one.';

/**
 * @param {import('node:http').RequestListener} [handler]
 * @returns {Promise<import('node:http').Server>}
 */
function listen(handler) {
  const port = chosenPort();
  return new Promise((resolve, reject) => {
    const server = createServer(handler);
    server.on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
      reject(error.code === 'EADDRINUSE' ? new Error(busyMessage(port)) : error),
    );
    server.listen(port, HOST, () => resolve(server));
  });
}

/**
 * @param {import('node:http').ServerResponse} response
 * @param {string} pathname
 */
function setHeaders(response, pathname) {
  // The one part of the policy that the page cannot state in its own meta tag.
  response.setHeader('Content-Security-Policy', "frame-ancestors 'none'");
  response.setHeader('X-Content-Type-Options', 'nosniff');
  const isNamedByContent = /[0-9a-f]{32}/.test(pathname);
  response.setHeader(
    'Cache-Control',
    isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
  );
}

/** Rejects if the port is taken, so that nobody waits for a build only to learn that. */
export async function checkPort() {
  const server = await listen();
  await new Promise((resolve) => server.close(resolve));
}

/** Serves the built app to this computer alone, and prints its address. */
export async function serve() {
  // Loaded here, because `npm start` checks the port before any package is installed.
  const { default: sirv } = await import('sirv');
  const dist = fileURLToPath(new URL('../dist', import.meta.url));
  // `dev` looks files up at each request, so a rebuild needs no restart.
  await listen(sirv(dist, { dev: true, etag: true, setHeaders }));
  console.log(`Mental Care Diary is at http://${HOST}:${chosenPort()}/`);
  console.log('Press Ctrl+C to stop. Your entries stay in the browser.');
}
