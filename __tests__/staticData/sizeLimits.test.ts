import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

const MAX_PEAK_MEGABYTES = 400;
const MAX_DURATION_MS = 45_000;
const CHUNK = Buffer.alloc(1_000_000, ' ');

/** Sends at most 100 MB a second, which is above any phone's connection. */
function sendEndlessBody(response: ServerResponse) {
  const timer = setInterval(() => {
    if (!response.writableNeedDrain) {
      response.write(CHUNK);
    }
  }, 10);
  response.on('close', () => clearInterval(timer));
}

async function requestInChildProcess(resource: 'trips' | 'posts') {
  const server = createServer((_, response) => sendEndlessBody(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        '--max-old-space-size=256',
        '--import=tsx',
        require.resolve('./requestOversizedResponse'),
        `http://127.0.0.1:${port}`,
        resource,
      ],
      { timeout: MAX_DURATION_MS, env: { ...process.env, no_proxy: '*' } },
    );
    return JSON.parse(stdout);
  } finally {
    server.closeAllConnections();
    server.close();
  }
}

test.each([
  ['trips', '/trips exceeds the size limit of 100 MB'],
  ['posts', '/posts exceeds the size limit of 2 MB'],
] as const)(
  'refuses an endless /%s response within a memory and time cap',
  async (resource, expectedMessage) => {
    const { message, peakMegabytes } = await requestInChildProcess(resource);

    expect(message).toBe(expectedMessage);
    expect(peakMegabytes).toBeLessThan(MAX_PEAK_MEGABYTES);
  },
);
