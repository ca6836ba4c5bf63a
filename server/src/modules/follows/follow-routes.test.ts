import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createUser,
} from '../../../test/factories.ts';
import { listAllItems } from '../../../test/pages.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = useTestServer();
let ann;
let bob;

beforeEach(async () => {
  ann = await createUser(server, { handle: 'ann' });
  bob = await createUser(server, { handle: 'bob' });
});

function postFollow(follower, followee) {
  return follower.client.post('/follows').send({ followeeId: followee.id });
}

async function listHandles(user, listName, client = server.guest) {
  const response = await client.get(`/users/${user.id}/${listName}`);
  return response.body.items.map((item) => item.handle);
}

describe('POST /follows', () => {
  test("adds the viewer to the followee's followers", async () => {
    await postFollow(ann, bob).expect(204);

    expect(await listHandles(bob, 'followers')).toEqual(['ann']);
  });

  test('stores one follow when it is repeated', async () => {
    await postFollow(ann, bob).expect(204);
    await postFollow(ann, bob).expect(204);

    expect(await listHandles(ann, 'following')).toEqual(['bob']);
  });

  test("refuses the viewer's own id", async () => {
    expect((await postFollow(ann, ann)).body.code).toBe('own_account');
  });

  test('refuses an unknown id', async () => {
    expect((await postFollow(ann, { id: randomUUID() })).status).toBe(404);
  });

  test('refuses a followee who has blocked the viewer', async () => {
    await createBlock(server, bob, ann);

    expect((await postFollow(ann, bob)).status).toBe(404);
  });

  test('emits visibility:changed to both users', async () => {
    const annSocket = await connectSocket(server, ann);
    const bobSocket = await connectSocket(server, bob);

    await postFollow(ann, bob);

    expect([
      await annSocket.waitForEvent('visibility:changed'),
      await bobSocket.waitForEvent('visibility:changed'),
    ]).toEqual([{ userId: bob.id }, { userId: ann.id }]);
  });
});

describe('with a mutual follow', () => {
  beforeEach(async () => {
    await createFollow(server, ann, bob);
    await createFollow(server, bob, ann);
  });

  test("DELETE /follows ends only the viewer's follow", async () => {
    await ann.client.delete('/follows').query({ followeeId: bob.id });

    expect(await listHandles(ann, 'following')).toEqual([]);
    expect(await listHandles(ann, 'followers')).toEqual(['bob']);
  });

  test("DELETE /followers/{id} ends only the other user's follow", async () => {
    await ann.client.delete(`/followers/${bob.id}`);

    expect(await listHandles(ann, 'following')).toEqual(['bob']);
    expect(await listHandles(ann, 'followers')).toEqual([]);
  });
});

describe('GET /users/{id}/followers', () => {
  test('lists the newest follower first', async () => {
    await createFollow(server, bob, ann);
    server.clock.advance({ minutes: 1 });
    await createFollow(
      server,
      await createUser(server, { handle: 'cal' }),
      ann
    );

    expect(await listHandles(ann, 'followers')).toEqual(['cal', 'bob']);
  });

  test('pages through followers who share a timestamp', async () => {
    await createFollow(server, bob, ann);
    await createFollow(
      server,
      await createUser(server, { handle: 'cal' }),
      ann
    );
    const path = `/users/${ann.id}/followers`;

    const items = await listAllItems(server.guest, path, { limit: 1 });

    expect(items.map((item) => item.handle).sort()).toEqual(['bob', 'cal']);
  });

  test('marks the users whom the viewer follows', async () => {
    await createFollow(server, bob, ann);
    await createFollow(server, ann, bob);

    const response = await ann.client.get(`/users/${ann.id}/followers`);

    expect(response.body.items).toMatchObject([{ isFollowed: true }]);
  });

  test('omits a follower who has blocked the viewer', async () => {
    const viewer = await createUser(server);
    await createFollow(server, bob, ann);
    await createBlock(server, bob, viewer);

    expect(await listHandles(ann, 'followers', viewer.client)).toEqual([]);
  });

  test('refuses the list of a user who has blocked the viewer', async () => {
    await createBlock(server, ann, bob);

    const response = await bob.client.get(`/users/${ann.id}/followers`);

    expect(response.status).toBe(404);
  });
});
