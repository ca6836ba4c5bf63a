import { expect, test } from 'vitest';

import { createModerator, createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { setRole } from './set-role.ts';

const server = useTestServer();

test('finds the account whatever the case of the email', async () => {
  const user = await createUser(server, { email: 'casey@example.com' });

  await setRole(server.database, 'Casey@Example.com', 'moderator');

  expect((await user.client.get('/me')).body.role).toBe('moderator');
});

test("a revoked moderator's session loses its access at once", async () => {
  const { email, client } = await createModerator(server);

  await setRole(server.database, email, 'user');

  expect((await client.get('/moderation/counts')).status).toBe(403);
});

test('names an email that has no account', async () => {
  await expect(
    setRole(server.database, 'casey@example.com', 'moderator')
  ).rejects.toThrow('No account has the email casey@example.com');
});
