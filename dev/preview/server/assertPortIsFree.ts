import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from '../../feed-server/loopback';

export async function assertPortIsFree(
  port: number,
  serviceName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Port ${port} (${serviceName}) is not available: ${code}. End the process that uses it.`,
    );
  }
  await once(server.close(), 'close');
}
