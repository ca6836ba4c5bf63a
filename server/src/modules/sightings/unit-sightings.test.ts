import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { getItemIds } from '../../../test/pages.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

function listUnitPage(query = {}) {
  return server.guest
    .get('/sightings')
    .query({ locomotiveNumber: '8099', ...query })
    .expect(200);
}

test("moves a sighting in its unit's list when its time is edited", async () => {
  const author = await createUser(server);
  const edited = await createSighting(server, author);
  const other = await createSighting(server, author, {
    observedAt: new Date('2027-01-09T12:00:00Z'),
  });

  await author.client
    .patch(`/sightings/${edited.id}`)
    .send({ observedAt: '2027-01-08T12:00:00Z' })
    .expect(200);

  expect(getItemIds(await listUnitPage())).toEqual([other.id, edited.id]);
});

test('pages a sighting once when two of its units share the number', async () => {
  const author = await createUser(server);
  const newer = await createSighting(server, author, {
    locomotives: [
      { number: '8099' },
      { number: '8099', railroadId: RAILROADS.UP.id },
    ],
  });
  const older = await createSighting(server, author, {
    observedAt: new Date('2027-01-09T12:00:00Z'),
  });

  const firstPage = await listUnitPage({ limit: 1 });
  const secondPage = await listUnitPage({ cursor: firstPage.body.nextCursor });

  expect([firstPage, secondPage].map(getItemIds)).toEqual([
    [newer.id],
    [older.id],
  ]);
});
