import { beforeEach, describe, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createUser,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { follows } from '../../db/schema/follows.ts';

const server = useTestServer();
let ann;
let bob;

beforeEach(async () => {
  ann = await createUser(server, { handle: 'ann' });
  bob = await createUser(server, { handle: 'bob' });
});

function postBlock(blocker, blocked) {
  return blocker.client.post('/blocks').send({ blockedId: blocked.id });
}

async function listBlockedHandles(user) {
  const response = await user.client.get('/blocks');
  return response.body.items.map((item) => item.handle);
}

describe('POST /blocks', () => {
  test("lists the user among the viewer's blocked users", async () => {
    await postBlock(ann, bob).expect(204);

    expect(await listBlockedHandles(ann)).toEqual(['bob']);
  });

  test('ends the follows in both directions', async () => {
    await createFollow(server, ann, bob);
    await createFollow(server, bob, ann);

    await postBlock(ann, bob);

    expect(await server.database.$count(follows)).toBe(0);
  });

  test('accepts a user who has blocked the viewer', async () => {
    await createBlock(server, bob, ann);

    await postBlock(ann, bob);

    expect(await listBlockedHandles(ann)).toEqual(['bob']);
  });

  test("refuses the viewer's own id", async () => {
    expect((await postBlock(ann, ann)).body.code).toBe('own_account');
  });

  test('leaves no follow that raced the block', async () => {
    const followers = await Promise.all(
      Array.from({ length: 20 }, () => createUser(server))
    );

    for (const follower of followers) {
      await Promise.all([
        follower.client.post('/follows').send({ followeeId: ann.id }),
        postBlock(ann, follower).expect(204),
      ]);
    }

    expect(await server.database.$count(follows)).toBe(0);
  });

  test('emits visibility:changed to the blocked user', async () => {
    const bobSocket = await connectSocket(server, bob);

    await postBlock(ann, bob);

    expect(await bobSocket.waitForEvent('visibility:changed')).toEqual({
      userId: ann.id,
    });
  });
});

describe('DELETE /blocks/{id}', () => {
  test("removes the viewer's block", async () => {
    await createBlock(server, ann, bob);

    await ann.client.delete(`/blocks/${bob.id}`).expect(204);

    expect(await listBlockedHandles(ann)).toEqual([]);
  });

  test("keeps the other user's block", async () => {
    await createBlock(server, ann, bob);

    await bob.client.delete(`/blocks/${ann.id}`).expect(204);

    expect(await listBlockedHandles(ann)).toEqual(['bob']);
  });
});
