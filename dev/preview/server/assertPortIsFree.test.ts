import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { assertPortIsFree } from './assertPortIsFree';

test('names the port and the service when the port is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  await expect(assertPortIsFree(port, 'Metro')).rejects.toThrow(
    `Port ${port} (Metro) is not available: EADDRINUSE`,
  );
  server.close();
});
