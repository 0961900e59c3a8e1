import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

const SUB_PATH = '/someone/my-diary/';

/**
 * The plainest of static hosts, on a free loopback port: it serves a folder under a sub-path,
 * with no headers of the app's own, and lets nothing be cached.
 */
export async function staticHost(folder: string) {
  const files = sirv(folder, { dev: true });
  const notFound: string[] = [];

  const server = createServer((request, response) => {
    const { url = '' } = request;
    const refuse = () => {
      notFound.push(url);
      response.writeHead(404).end();
    };
    request.url = url.slice(SUB_PATH.length - 1);
    if (url.startsWith(SUB_PATH)) files(request, response, refuse);
    else refuse();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${SUB_PATH}`,
    notFound,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export type StaticHost = Awaited<ReturnType<typeof staticHost>>;
