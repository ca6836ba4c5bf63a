import { describe, expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { isSightingVisible } from './visibility.ts';

const server = useTestServer();

function countVisibleSightings(viewer) {
  return server.database.$count(
    sightings,
    isSightingVisible(viewer?.id ?? null)
  );
}

describe('a public sighting', () => {
  test('is visible to a guest', async () => {
    await createSighting(server, await createUser(server));

    expect(await countVisibleSightings(null)).toBe(1);
  });

  test.each(['hidden', 'deleted'])('is not visible once %s', async (status) => {
    const author = await createUser(server);
    await createSighting(server, author, { status });

    expect(await countVisibleSightings(author)).toBe(0);
  });

  test.each(['suspendedAt', 'deletionRequestedAt'])(
    'is not visible when its author has %s',
    async (column) => {
      const author = await createUser(server, { [column]: server.clock.now() });
      await createSighting(server, author);

      expect(await countVisibleSightings(null)).toBe(0);
    }
  );

  test('is not visible to a user whom its author blocked', async () => {
    const [author, viewer] = [
      await createUser(server),
      await createUser(server),
    ];
    await createSighting(server, author);
    await createBlock(server, author, viewer);

    expect(await countVisibleSightings(viewer)).toBe(0);
  });

  test('is not visible to a user who blocked its author', async () => {
    const [author, viewer] = [
      await createUser(server),
      await createUser(server),
    ];
    await createSighting(server, author);
    await createBlock(server, viewer, author);

    expect(await countVisibleSightings(viewer)).toBe(0);
  });
});

describe('a followers-only sighting', () => {
  async function createAuthorWithSighting() {
    const author = await createUser(server);
    await createSighting(server, author, { visibility: 'followers' });
    return author;
  }

  test('is visible to its author', async () => {
    expect(await countVisibleSightings(await createAuthorWithSighting())).toBe(
      1
    );
  });

  test('is visible to a follower', async () => {
    const viewer = await createUser(server);
    await createFollow(server, viewer, await createAuthorWithSighting());

    expect(await countVisibleSightings(viewer)).toBe(1);
  });

  test('is not visible to a user whom its author follows', async () => {
    const viewer = await createUser(server);
    await createFollow(server, await createAuthorWithSighting(), viewer);

    expect(await countVisibleSightings(viewer)).toBe(0);
  });

  test('is not visible to a guest', async () => {
    await createAuthorWithSighting();

    expect(await countVisibleSightings(null)).toBe(0);
  });
});
