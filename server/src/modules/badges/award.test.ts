import { beforeEach, expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { createProposal } from '../../../test/proposals.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { awardBadges } from './award.ts';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
});

async function awardUserBadges(database = server.database) {
  const awards = await awardBadges(database, user.id, server.clock.now());
  return awards.map(({ code }) => code);
}

async function createSightings(sightingCount) {
  await Promise.all(
    Array.from({ length: sightingCount }, () => createSighting(server, user))
  );
}

test('awards First Sighting for one sighting', async () => {
  await createSightings(1);

  expect(await awardUserBadges()).toEqual(['first_sighting']);
});

test('awards a badge once', async () => {
  await createSightings(1);
  await awardUserBadges();

  expect(await awardUserBadges()).toEqual([]);
});

test.each(['hidden', 'deleted'])(
  'does not count a %s sighting',
  async (status) => {
    await createSighting(server, user, { status });

    expect(await awardUserBadges()).toEqual([]);
  }
);

test.each([
  [99, false],
  [100, true],
])('with %i sightings, awards Century: %s', async (sightingCount, expected) => {
  await createSightings(sightingCount);

  expect((await awardUserBadges()).includes('century')).toBe(expected);
});

test.each([
  [9, false],
  [10, true],
])(
  'with %i railroads, awards Ten Railroads: %s',
  async (railroadCount, expected) => {
    await createSighting(server, user);
    for (const { id } of Object.values(RAILROADS).slice(0, railroadCount)) {
      await createSighting(server, user, { railroadId: id });
    }

    expect((await awardUserBadges()).includes('ten_railroads')).toBe(expected);
  }
);

test.each([
  ['approved', ['editor']],
  ['queued', []],
])('with a fifth edit that is %s, awards %j', async (status, expected) => {
  for (const proposalStatus of [...Array(4).fill('approved'), status]) {
    await createProposal(server, user, proposalStatus);
  }

  expect(await awardUserBadges()).toEqual(expected);
});

test('awards Century once when the last sightings commit concurrently', async () => {
  await createSightings(95);
  await awardUserBadges();

  const awardedCodes = await Promise.all(
    Array.from({ length: 5 }, () =>
      server.database.transaction(async (database) => {
        await createSighting({ ...server, database }, user);
        return awardUserBadges(database);
      })
    )
  );

  expect(awardedCodes.flat()).toEqual(['century']);
});
