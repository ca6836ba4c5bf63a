import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { DEV_DATABASE_URL } from '../../dev/database.ts';
import { withClient } from './connect.ts';

function openConnection(databaseUrl) {
  return withClient(databaseUrl, async () => {});
}

test('an unreachable server gives one line that names DATABASE_URL', async () => {
  const listener = createServer((socket) => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  const { port } = listener.address();

  await expect(
    openConnection(`postgres://127.0.0.1:${port}/rollby`)
  ).rejects.toThrow(
    `PostgreSQL at 127.0.0.1:${port} is unreachable. Check DATABASE_URL.`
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

  await expect(withClient(url, async () => {})).rejects.toThrow(
    'DATABASE_URL is not a URL'
  );
});
