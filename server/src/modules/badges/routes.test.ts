import { beforeEach, expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { awardBadges } from './award.ts';

const server = useTestServer();
let user;

beforeEach(async () => {
  user = await createUser(server);
  await createSighting(server, user);
  await createSighting(server, user);
  await awardBadges(server.database, user.id, server.clock.now());
});

async function listBadges() {
  return (await user.client.get('/badges')).body.items;
}

test('lists every badge with its progress', async () => {
  expect(await listBadges()).toMatchObject([
    { code: 'first_sighting', progress: 1, threshold: 1, isNew: true },
    { code: 'century', progress: 2, threshold: 100, isNew: false },
    { code: 'ten_railroads', progress: 1, threshold: 10, isNew: false },
    { code: 'editor', progress: 0, threshold: 5, isNew: false },
  ]);
});

test('keeps a badge after its sightings are deleted', async () => {
  await server.database.update(sightings).set({ status: 'deleted' });

  expect((await listBadges())[0]).toMatchObject({
    progress: 1,
    earnedAt: '2027-01-10T18:00:00.000Z',
  });
});

test('clears isNew once the badge is marked as seen', async () => {
  await user.client.post('/badges/first_sighting/seen').expect(204);

  expect((await listBadges())[0].isNew).toBe(false);
});

test('does not award a locked badge that is marked as seen', async () => {
  await user.client.post('/badges/century/seen').expect(204);

  expect((await listBadges())[1].earnedAt).toBeNull();
});
