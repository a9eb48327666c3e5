import { once } from 'node:events';
import { createServer } from 'node:net';

/** Rejects, naming the port, if another program listens on one of these. */
export async function expectFreePorts(ports) {
  for (const port of ports) {
    const probe = createServer().listen(port, '127.0.0.1');
    await once(probe, 'listening').catch(() => {
      throw new Error(`Port ${port} is in use. Stop what holds it, such as another "npm run dev".`);
    });
    await once(probe.close(), 'close');
  }
}
