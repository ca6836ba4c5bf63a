import { describe, expect, test } from 'vitest';

import { createModerator, createUser } from '../../../test/factories.ts';
import { markThreadRead, postMessage } from '../../../test/messages.ts';
import { listModerationItems } from '../../../test/moderation.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = useTestServer();

async function getUnreadCount(viewer, threadUser) {
  return (await viewer.client.get(`/threads/${threadUser.id}`)).body
    .unreadCount;
}

test.each([
  [
    'reading the thread',
    (viewer, user) => viewer.client.get(`/threads/${user.id}`),
  ],
  [
    'listing its messages',
    (viewer, user) => viewer.client.get(`/threads/${user.id}/messages`),
  ],
  ['sending to it', postMessage],
  ['marking it read', markThreadRead],
])('forbids another user from %s', async (_name, sendRequest) => {
  const [viewer, user] = [await createUser(server), await createUser(server)];

  expect((await sendRequest(viewer, user)).status).toBe(403);
});

describe('unread counts', () => {
  test("count only the other side's messages", async () => {
    const user = await createUser(server);
    const moderator = await createModerator(server);
    await postMessage(user, user);
    await postMessage(user, user);
    await postMessage(moderator, user);

    expect(await getUnreadCount(user, user)).toBe(1);
    expect(await getUnreadCount(moderator, user)).toBe(2);
  });

  test('keep a message that is later than `until`', async () => {
    const user = await createUser(server);
    const moderator = await createModerator(server);
    const { createdAt } = (await postMessage(moderator, user)).body;
    server.clock.advance({ seconds: 1 });
    await postMessage(moderator, user);

    await markThreadRead(user, user, createdAt);

    expect(await getUnreadCount(user, user)).toBe(1);
  });
});

test('emits message:read to the user when the team reads the thread', async () => {
  const user = await createUser(server);
  await postMessage(user, user);
  const socket = await connectSocket(server, user);

  await markThreadRead(await createModerator(server), user);

  expect(await socket.waitForEvent('message:read')).toEqual({
    userId: user.id,
  });
});

describe('GET /moderation/threads', () => {
  test('lists each thread with its last message, the latest first', async () => {
    const amy = await createUser(server, { handle: 'amy' });
    const ben = await createUser(server, { handle: 'ben' });
    for (const [user, text] of [
      [amy, 'First'],
      [ben, 'Second'],
      [amy, 'Third'],
    ]) {
      server.clock.advance({ minutes: 1 });
      await postMessage(user, user, { text });
    }
    const moderator = await createModerator(server);

    const threads = await listModerationItems(moderator, 'threads');

    expect(threads).toMatchObject([
      {
        user: { handle: 'amy' },
        lastMessage: { text: 'Third' },
        unreadCount: 2,
      },
      {
        user: { handle: 'ben' },
        lastMessage: { text: 'Second' },
        unreadCount: 1,
      },
    ]);
  });

  test("omits the moderator's own thread", async () => {
    const moderator = await createModerator(server);
    await postMessage(moderator, moderator);

    const threads = await listModerationItems(moderator, 'threads');

    expect(threads).toEqual([]);
  });
});
