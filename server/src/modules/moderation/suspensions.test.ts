import { beforeEach, expect, test } from 'vitest';

import {
  createModerator,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { listModerationItems, postReport } from '../../../test/moderation.ts';
import { listAllItems } from '../../../test/pages.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = useTestServer();

let user, moderator;

beforeEach(async () => {
  user = await createUser(server);
  moderator = await createModerator(server);
});

function moderateUser(action, { id } = user) {
  server.clock.advance({ seconds: 1 });
  return moderator.client.post(`/moderation/users/${id}/${action}`);
}

test('a suspended user cannot write', async () => {
  await moderateUser('suspend').expect(204);

  const response = await postReport(user, { userId: moderator.id });

  expect(response.body.code).toBe('account_suspended');
});

test("suspending removes the user's pins from an open map", async () => {
  const { id } = await createSighting(server, user);
  const { waitForEvent } = await connectSocket(server);

  await moderateUser('suspend');

  expect(await waitForEvent('sighting:update')).toEqual({
    id,
    status: 'hidden',
  });
});

test.each([
  ['suspend', null],
  ['reinstate', new Date(0)],
])('%s emits visibility:changed to the user', async (action, suspendedAt) => {
  const targetUser = await createUser(server, { suspendedAt });
  const { waitForEvent } = await connectSocket(server, targetUser);

  await moderateUser(action, targetUser);

  expect(await waitForEvent('visibility:changed')).toEqual({
    userId: targetUser.id,
  });
});

test("the user's catch-up query reports a suspension", async () => {
  await moderateUser('suspend');

  const { body } = await user.client.get('/sightings/changes');

  expect(body.isVisibilityChanged).toBe(true);
});

test('suspending resolves reports of the user, not of their sightings', async () => {
  const reporter = await createUser(server);
  const { id } = await createSighting(server, user);
  await postReport(reporter, { userId: user.id });
  await postReport(reporter, { sightingId: id });

  await moderateUser('suspend');

  expect(await listModerationItems(moderator, 'reports')).toMatchObject([
    { sightingId: id },
  ]);
});

test('pages through suspended users, the last suspended first', async () => {
  const secondUser = await createUser(server);
  await moderateUser('suspend');
  await moderateUser('suspend', secondUser);

  const items = await listAllItems(
    moderator.client,
    '/moderation/suspended-users',
    { limit: 1 }
  );

  expect(items).toMatchObject([{ id: secondUser.id }, { id: user.id }]);
});

test("reinstating shows the user's sightings again", async () => {
  const { id } = await createSighting(server, user);
  await moderateUser('suspend');

  await moderateUser('reinstate').expect(204);

  expect((await server.guest.get(`/sightings/${id}`)).status).toBe(200);
});

test('a moderator cannot be suspended', async () => {
  const response = await moderateUser('suspend', await createModerator(server));

  expect(response.body.code).toBe('moderator_not_suspendable');
});

test('logs each change once', async () => {
  await moderateUser('suspend');
  await moderateUser('suspend');
  await moderateUser('reinstate');

  expect(await listModerationItems(moderator, 'log')).toMatchObject([
    { action: 'reinstate_user', targetUserHandle: user.handle },
    { action: 'suspend_user', targetUserHandle: user.handle },
  ]);
});
