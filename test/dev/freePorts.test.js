import { once } from 'node:events';
import { createServer } from 'node:net';
import { expectFreePorts } from '../../dev/freePorts.js';

test('the port that is in use is named, and not a free one before it', async () => {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address();
  await expect(expectFreePorts([0, port])).rejects.toThrow(`Port ${port} is in use.`);
  server.close();
});
