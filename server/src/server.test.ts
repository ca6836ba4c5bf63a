import { withTimeout } from 'es-toolkit';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { useTestDatabase } from '../test/test-database.ts';
import { createApp } from './app.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';

const databaseUrl = useTestDatabase();

test('closes while the socket adapter holds a leaked connection', async () => {
  const connectSpy = vi.spyOn(pg.Pool.prototype, 'connect');
  const server = await startServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    gateways: { logger: createLogger('silent') },
    createRequestListener: createApp,
  });
  // Only the adapter's pool has these two options.
  const adapterPool = connectSpy.mock.contexts.find(
    ({ options }) => options.max === 3 && options.options === '-c jit=off'
  );
  const leakedClient = await adapterPool.connect();
  onTestFinished(() => leakedClient.release());

  await expect(withTimeout(server.close, 15_000)).resolves.toBeUndefined();
});
