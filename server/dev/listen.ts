import { once } from 'node:events';
import type { Server } from 'node:net';

import { z } from 'zod';

/** Listens on a free loopback port, and returns `127.0.0.1:<port>`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = z.object({ port: z.int() }).parse(server.address());
  return `127.0.0.1:${port}`;
}
