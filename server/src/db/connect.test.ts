import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { DEV_DATABASE_URL } from '../../dev/database.ts';
import { listenOnLoopback } from '../../dev/listen.ts';
import { withClient } from './connect.ts';

function openConnection(databaseUrl) {
  return withClient(databaseUrl, async () => {});
}

test('an unreachable server gives one line that names DATABASE_URL', async () => {
  const listener = createServer((socket) => socket.destroy());
  const host = await listenOnLoopback(listener);
  onTestFinished(() => void listener.close());

  await expect(openConnection(`postgres://${host}/rollby`)).rejects.toThrow(
    `PostgreSQL at ${host} is unreachable. Check DATABASE_URL.`
  );
});

test('a refused login gives one line that names the role', async () => {
  const url = new URL(DEV_DATABASE_URL);
  url.username = 'unknown_role';

  await expect(openConnection(url.href)).rejects.toThrow(
    /^PostgreSQL at \S+ refused the connection \(.*unknown_role.*\)\. Check DATABASE_URL\.$/
  );
});

test('a malformed URL gives one line that names DATABASE_URL', async () => {
  const url = 'postgres://user:pass#word@database.invalid/rollby';

  await expect(openConnection(url)).rejects.toThrow(
    'DATABASE_URL is not a URL'
  );
});
