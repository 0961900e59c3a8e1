import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { promisify } from 'node:util';

describe.each(['scripts/start.mjs', 'bin/mental-care-diary.mjs'])('%s', (script) => {
  const runOn = (port: string) =>
    promisify(execFile)(process.execPath, [script], { env: { ...process.env, PORT: port } });

  it('stops when its port is busy, and takes no other', async () => {
    const other = createServer().listen(0, '127.0.0.1').unref();
    await once(other, 'listening');
    const { port } = other.address() as AddressInfo;

    await expect(runOn(String(port))).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining(`Port ${port} is busy`),
    });
    other.close();
  });

  it.each(['0', '70000', 'eighty'])('refuses PORT=%s', async (port) => {
    await expect(runOn(port)).rejects.toMatchObject({
      code: 1,
      stderr: 'PORT must be a whole number from 1 to 65535.\n',
    });
  });
});
