import { mapValues, omitBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { alerts } from '../src/db/schema/alerts.ts';
import { photos } from '../src/db/schema/photos.ts';
import { sightings } from '../src/db/schema/sightings.ts';
import { watches } from '../src/db/schema/watches.ts';
import { OPERATIONS } from './api/openapi.ts';
import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
  updateUser,
} from './factories.ts';
import { createGiveaway } from './giveaways.ts';
import { uploadPhoto } from './photos.ts';
import { RAILROADS } from './railroads.ts';
import { createLocomotive, createTrainSymbol } from './roster.ts';
import { useTestServer } from './test-server.ts';
import {
  OWN_CONTENT_PROBES,
  PROBED_LOCALITY,
  SHARED_CONTENT_PROBES,
  UNRELATED_READS,
} from './visibility-probes.ts';

const GUEST_PROBES = omitBy(
  SHARED_CONTENT_PROBES,
  (probe) => probe.isMemberOnly
);

const server = useTestServer();
let author;
let viewer;
let content;

/** Creates one public sighting, and a row for each read that can reach it. */
beforeEach(async () => {
  const { database } = server;
  const createdAt = server.clock.now();
  const unit = { railroadId: RAILROADS.NS.id, number: '8099' };
  author = await createUser(server);
  viewer = await createUser(server);

  await createLocomotive(server, { isHeritage: true });
  const symbol = await createTrainSymbol(server);
  const sighting = await createSighting(server, author, {
    locality: PROBED_LOCALITY,
    trainSymbolId: symbol.id,
  });
  content = { sighting, storageKey: await uploadPhoto(author) };
  await database
    .update(photos)
    .set({ purpose: 'sighting', sightingId: sighting.id });
  await database
    .insert(watches)
    .values({ ...unit, userId: viewer.id, createdAt });
  await database.insert(alerts).values({
    userId: viewer.id,
    kind: 'watchlist',
    status: 'sent',
    sightingId: sighting.id,
    createdAt,
  });
  await createGiveaway(server);
});

const CONDITIONS = {
  'followers-only': () =>
    server.database.update(sightings).set({ visibility: 'followers' }),
  hidden: () => server.database.update(sightings).set({ status: 'hidden' }),
  deleted: () => server.database.update(sightings).set({ status: 'deleted' }),
  'viewer follows author': () => createFollow(server, viewer, author),
  'author follows viewer': () => createFollow(server, author, viewer),
  'viewer unfollowed': () =>
    viewer.client.delete(`/follows?followeeId=${author.id}`).expect(204),
  'viewer removed': () =>
    author.client.delete(`/followers/${viewer.id}`).expect(204),
  'viewer blocks author': () => createBlock(server, viewer, author),
  'author blocks viewer': () => createBlock(server, author, viewer),
  'author suspended': () =>
    updateUser(server, author, { suspendedAt: server.clock.now() }),
  'viewer suspended': () =>
    updateUser(server, viewer, { suspendedAt: server.clock.now() }),
  'viewer pending deletion': () =>
    updateUser(server, viewer, { deletionRequestedAt: server.clock.now() }),
  'author pending deletion': () =>
    updateUser(server, author, { deletionRequestedAt: server.clock.now() }),
};

/** Applies `conditions`, then maps each probe to whether it revealed content. */
async function runProbes(probes, client, conditions) {
  for (const condition of conditions) await CONDITIONS[condition]();
  const results = {};
  for (const [name, probe] of Object.entries(probes)) {
    const response = await client.get(probe.getPath(content));
    results[name] =
      response.status >= 500 ? 'error' : probe.isRevealed(response);
  }
  return results;
}

test('every read has a probe or is listed as unrelated', () => {
  const listedNames = [
    ...Object.keys(SHARED_CONTENT_PROBES),
    ...Object.keys(OWN_CONTENT_PROBES),
    ...UNRELATED_READS,
  ];

  const unlistedReads = OPERATIONS.filter(
    (operation) =>
      operation.method === 'get' && operation['x-access'] !== 'moderator'
  )
    .map(({ operationId }) => operationId)
    .filter((operationId) => !listedNames.includes(operationId));

  expect(unlistedReads).toEqual([]);
});

describe('for a signed-in viewer', () => {
  test.each([
    [[], true],
    [['followers-only'], false],
    [['followers-only', 'viewer follows author'], true],
    [['followers-only', 'author follows viewer'], false],
    [['followers-only', 'viewer follows author', 'viewer unfollowed'], false],
    [['followers-only', 'viewer follows author', 'viewer removed'], false],
    [['hidden', 'viewer follows author'], false],
    [['deleted', 'viewer follows author'], false],
    [['viewer blocks author'], false],
    [['author blocks viewer'], false],
    [['author suspended'], false],
    [['author pending deletion'], false],
  ])(
    'with %j, every read reveals the sighting: %s',
    async (conditions, expected) => {
      const probes = SHARED_CONTENT_PROBES;

      expect(await runProbes(probes, viewer.client, conditions)).toEqual(
        mapValues(probes, () => expected)
      );
    }
  );

  test.each(['viewer suspended', 'viewer pending deletion'])(
    'with %s, no read reveals a followers-only sighting',
    async (condition) => {
      const probes = GUEST_PROBES;
      const conditions = ['followers-only', 'viewer follows author', condition];

      expect(await runProbes(probes, viewer.client, conditions)).toEqual(
        mapValues(probes, () => false)
      );
    }
  );

  test("no read of the viewer's own content counts another's", async () => {
    const probes = OWN_CONTENT_PROBES;

    expect(await runProbes(probes, viewer.client, [])).toEqual(
      mapValues(probes, () => false)
    );
  });
});

describe('for a guest', () => {
  test.each([
    [[], true],
    [['followers-only'], false],
    [['hidden'], false],
    [['deleted'], false],
    [['author suspended'], false],
    [['author pending deletion'], false],
  ])(
    'with %j, every read reveals the sighting: %s',
    async (conditions, expected) => {
      const probes = GUEST_PROBES;

      expect(await runProbes(probes, server.guest, conditions)).toEqual(
        mapValues(probes, () => expected)
      );
    }
  );
});

describe('for the author', () => {
  test.each([
    [['followers-only'], true],
    [['hidden'], false],
    [['deleted'], false],
  ])(
    'with %j, every own count includes the sighting: %s',
    async (conditions, expected) => {
      const probes = OWN_CONTENT_PROBES;

      expect(await runProbes(probes, author.client, conditions)).toEqual(
        mapValues(probes, () => expected)
      );
    }
  );
});
