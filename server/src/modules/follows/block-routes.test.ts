import { beforeEach, describe, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createUser,
} from '../../../test/factories.ts';
import { getItemIds } from '../../../test/pages.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { follows } from '../../db/schema/follows.ts';

const server = useTestServer();
let viewer, otherUser;

beforeEach(async () => {
  viewer = await createUser(server);
  otherUser = await createUser(server);
});

function postBlock({ id }) {
  return viewer.client.post('/blocks').send({ blockedId: id });
}

async function listBlockedIds() {
  return getItemIds(await viewer.client.get('/blocks'));
}

describe('POST /blocks', () => {
  test("lists the user among the viewer's blocked users", async () => {
    await postBlock(otherUser).expect(204);

    expect(await listBlockedIds()).toEqual([otherUser.id]);
  });

  test('ends the follows in both directions', async () => {
    await createFollow(server, viewer, otherUser);
    await createFollow(server, otherUser, viewer);

    await postBlock(otherUser);

    expect(await server.database.$count(follows)).toBe(0);
  });

  test('accepts a user who has blocked the viewer', async () => {
    await createBlock(server, otherUser, viewer);

    await postBlock(otherUser);

    expect(await listBlockedIds()).toEqual([otherUser.id]);
  });

  test("refuses the viewer's own id", async () => {
    expect((await postBlock(viewer)).body.code).toBe('own_account');
  });

  test('leaves no follow that raced the block', async () => {
    const followers = await Promise.all(
      Array.from({ length: 20 }, () => createUser(server))
    );

    for (const follower of followers) {
      await Promise.all([
        follower.client.post('/follows').send({ followeeId: viewer.id }),
        postBlock(follower).expect(204),
      ]);
    }

    expect(await server.database.$count(follows)).toBe(0);
  });

  test('emits visibility:changed to the blocked user', async () => {
    const socket = await connectSocket(server, otherUser);

    await postBlock(otherUser);

    expect(await socket.waitForEvent('visibility:changed')).toEqual({
      userId: viewer.id,
    });
  });
});

describe('DELETE /blocks/{id}', () => {
  test("removes the viewer's block", async () => {
    await createBlock(server, viewer, otherUser);

    await viewer.client.delete(`/blocks/${otherUser.id}`).expect(204);

    expect(await listBlockedIds()).toEqual([]);
  });

  test("keeps the other user's block", async () => {
    await createBlock(server, viewer, otherUser);

    await otherUser.client.delete(`/blocks/${viewer.id}`).expect(204);

    expect(await listBlockedIds()).toEqual([otherUser.id]);
  });
});
