import { expect, test } from 'vitest';

import {
  createFollow,
  createSighting,
  createUser,
  updateUser,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { getAudience, getFollowerRooms } from './audiences.ts';

const server = useTestServer();

test.each(['suspendedAt', 'deletionRequestedAt'])(
  'a follower with %s is outside the followers-only audience',
  async (column) => {
    const author = await createUser(server);
    const follower = await createUser(server, { [column]: server.clock.now() });
    await createFollow(server, follower, author);

    expect(await getFollowerRooms(server.database, author.id)).toEqual([
      getUserRoom(author.id),
    ]);
  }
);

test('the audience is empty when the author was suspended during the post', async () => {
  const author = await createUser(server);
  const sighting = await createSighting(server, author);

  await updateUser(server, author, { suspendedAt: server.clock.now() });

  expect(await getAudience(server.database, sighting)).toEqual({ rooms: [] });
});
