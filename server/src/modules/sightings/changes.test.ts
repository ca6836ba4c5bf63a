import { expect, test } from 'vitest';

import {
  createBlock,
  createFollow,
  createSighting,
  createUser,
  updateUser,
} from '../../../test/factories.ts';
import { getItemIds } from '../../../test/pages.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { broadcastUserSightings } from './broadcast.ts';

const server = useTestServer();

/** A public sighting, and a viewer who last caught up an hour after it. */
async function setUpViewer() {
  const author = await createUser(server);
  const viewer = await createUser(server);
  const { id } = await createSighting(server, author);
  server.clock.advance({ hours: 1 });
  const { body } = await viewer.client.get('/sightings/changes').expect(200);
  server.clock.advance({ minutes: 10 });
  const listChanges = (query = {}) =>
    viewer.client
      .get('/sightings/changes')
      .query({ since: body.nextSince, ...query })
      .expect(200);
  return { author, viewer, id, listChanges };
}

test('lists only what changed since the last query', async () => {
  const { author, listChanges } = await setUpViewer();
  const { id } = await createSighting(server, author);

  expect(getItemIds(await listChanges())).toEqual([id]);
});

test('lists a write that committed after the last query had passed it', async () => {
  const { author, listChanges } = await setUpViewer();
  const updatedAt = new Date('2027-01-10T18:59:50Z');
  const { id } = await createSighting(server, author, { updatedAt });

  expect(getItemIds(await listChanges())).toEqual([id]);
});

test('lists a deleted sighting with only its id and status', async () => {
  const { author, id, listChanges } = await setUpViewer();

  await author.client.delete(`/sightings/${id}`);

  expect((await listChanges()).body.items).toEqual([{ id, status: 'deleted' }]);
});

test('removes a sighting that became followers-only for a non-follower', async () => {
  const { author, id, listChanges } = await setUpViewer();

  await author.client
    .patch(`/sightings/${id}`)
    .send({ visibility: 'followers' });

  expect((await listChanges()).body.items).toEqual([{ id, status: 'hidden' }]);
});

test('lists a followers-only sighting for a follower', async () => {
  const { author, viewer, listChanges } = await setUpViewer();
  await createFollow(server, viewer, author);

  await createSighting(server, author, { visibility: 'followers' });

  expect((await listChanges()).body.items).toMatchObject([
    { status: 'published' },
  ]);
});

test('omits for a non-follower a sighting that was never public', async () => {
  const { author, listChanges } = await setUpViewer();

  await createSighting(server, author, { visibility: 'followers' });

  expect((await listChanges()).body.items).toEqual([]);
});

test("omits the blocker's sightings for a blocked user", async () => {
  const { author, viewer, listChanges } = await setUpViewer();
  await createBlock(server, author, viewer);

  await createSighting(server, author);

  expect((await listChanges()).body.items).toEqual([]);
});

test('reports a block since the last query', async () => {
  const { author, viewer, listChanges } = await setUpViewer();

  await author.client
    .post('/blocks')
    .send({ blockedId: viewer.id })
    .expect(204);

  expect((await listChanges()).body.isVisibilityChanged).toBe(true);
});

test('does not repeat a block from before `since`', async () => {
  const { author, viewer, listChanges } = await setUpViewer();
  await author.client
    .post('/blocks')
    .send({ blockedId: viewer.id })
    .expect(204);
  server.clock.advance({ minutes: 1 });

  const { body } = await listChanges({
    since: server.clock.now().toISOString(),
  });

  expect(body.isVisibilityChanged).toBe(false);
});

test('removes the sightings of a suspended author', async () => {
  const { author, id, listChanges } = await setUpViewer();
  await updateUser(server, author, { suspendedAt: server.clock.now() });

  await broadcastUserSightings(server.dependencies, author.id);

  expect((await listChanges()).body.items).toEqual([{ id, status: 'hidden' }]);
});

test('continues from the cursor', async () => {
  const { author, listChanges } = await setUpViewer();
  await createSighting(server, author);
  server.clock.advance({ seconds: 1 });
  const { id } = await createSighting(server, author);

  const { nextCursor } = (await listChanges({ limit: 1 })).body;

  expect(getItemIds(await listChanges({ cursor: nextCursor }))).toEqual([id]);
});
