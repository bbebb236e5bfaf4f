import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Matches the `Origin` header of a page on this machine. */
export const LOOPBACK_ORIGIN =
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface LoopbackServer {
  url: string;
  /** Stops listening and destroys every connection, including hanging ones. */
  close(): Promise<void>;
}

/** A `port` of 0 selects a free port. */
export async function startLoopbackServer(
  listener: RequestListener,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(listener);
  // Closing an idle connection can race with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
