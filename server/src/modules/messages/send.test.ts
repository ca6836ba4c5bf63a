import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createModerator, createUser } from '../../../test/factories.ts';
import { postMessage } from '../../../test/messages.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { moderationLog } from '../../db/schema/moderation-log.ts';

const server = useTestServer();

async function listMessages(user) {
  return (await user.client.get(`/threads/${user.id}/messages`)).body.items;
}

test("shows a moderator's reply in the user's thread, the newest first", async () => {
  const user = await createUser(server);
  await postMessage(user, user, { text: 'Question' });
  server.clock.advance({ minutes: 1 });

  await postMessage(await createModerator(server), user, { text: 'Answer' });

  expect(await listMessages(user)).toMatchObject([
    { text: 'Answer', isFromTeam: true },
    { text: 'Question', isFromTeam: false },
  ]);
});

test('stores one message for concurrent retries', async () => {
  const user = await createUser(server);
  const id = randomUUID();

  await Promise.all(
    [1, 2, 3].map(() => postMessage(user, user, { id }).expect(201))
  );

  expect(await listMessages(user)).toHaveLength(1);
});

test("refuses the id of another user's message", async () => {
  const [author, other] = [await createUser(server), await createUser(server)];
  const { id } = (await postMessage(author, author)).body;

  const { body } = await postMessage(other, other, { id });

  expect(body.code).toBe('message_id_taken');
});

test('accepts a message from a suspended user', async () => {
  const user = await createUser(server, { suspendedAt: server.clock.now() });

  expect((await postMessage(user, user)).status).toBe(201);
});

test.each([
  ['blank text without a photo', ' \n'],
  ['2,001 characters', 'a'.repeat(2001)],
])('refuses %s', async (_name, text) => {
  const user = await createUser(server);

  const { body } = await postMessage(user, user, { text });

  expect(Object.keys(body.fields)).toEqual(['text']);
});

test('accepts a photo without text', async () => {
  const user = await createUser(server);
  const photoKey = await uploadPhoto(user);

  const { body } = await postMessage(user, user, { text: '', photoKey });

  expect(body.photo.storageKey).toBe(photoKey);
});

test("stores nothing when the photo is another user's", async () => {
  const user = await createUser(server);
  const photoKey = await uploadPhoto(await createUser(server));

  await postMessage(user, user, { photoKey }).expect(403);

  expect(await listMessages(user)).toEqual([]);
});

test('refuses a reply to an unknown user', async () => {
  const moderator = await createModerator(server);

  const { status } = await postMessage(moderator, { id: randomUUID() });

  expect(status).toBe(404);
});

test('records which moderator replied', async () => {
  const moderator = await createModerator(server);

  await postMessage(moderator, await createUser(server));

  expect(await server.database.select().from(moderationLog)).toMatchObject([
    { moderatorId: moderator.id, action: 'send_reply' },
  ]);
});

test("emits a user's message to moderators", async () => {
  const user = await createUser(server);
  const socket = await connectSocket(server, await createModerator(server));

  const { body } = await postMessage(user, user);

  expect(await socket.waitForEvent('message:new')).toEqual(body);
});

test('emits to a user only the messages of their own thread', async () => {
  const [user, other] = [await createUser(server), await createUser(server)];
  const socket = await connectSocket(server, user);

  await postMessage(other, other, { text: 'Private' });
  await postMessage(await createModerator(server), user, { text: 'Reply' });

  expect(await socket.waitForEvent('message:new')).toMatchObject({
    text: 'Reply',
  });
});

test("does not emit a user's message to a moderator without a handle", async () => {
  const user = await createUser(server);
  const moderator = await createUser(server, {
    role: 'moderator',
    handle: null,
  });
  const socket = await connectSocket(server, moderator);

  await postMessage(user, user, { text: 'Private' }).expect(201);
  await postMessage(moderator, moderator, { text: 'Own thread' });

  expect(await socket.waitForEvent('message:new')).toMatchObject({
    text: 'Own thread',
  });
});
