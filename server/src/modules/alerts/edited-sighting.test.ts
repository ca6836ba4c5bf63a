import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createRecipient,
  createWatcher,
  publishSighting,
  useAlertTestServer,
  WATCHED_TRAIN,
  watchUnit,
} from '../../../test/alerts.ts';
import { createUser } from '../../../test/factories.ts';
import { postSighting } from '../../../test/sightings.ts';
import { deferredAlertsJob } from './jobs.ts';

const { server, pushGateway } = useAlertTestServer();

const EXTENDED_TRAIN = {
  locomotives: [{ number: '8099' }, { number: '1069', isDpu: true }],
};

/** Posts a sighting, and returns a function that edits it. Both run the jobs. */
async function postEditableSighting(values = {}) {
  const author = await createUser(server);
  const { body } = await postSighting(author, values).expect(201);
  await server.runJobs();
  return async (patch) => {
    await author.client.patch(`/sightings/${body.id}`).send(patch).expect(200);
    await server.runJobs();
  };
}

test('adding a watched unit alerts its watcher', async () => {
  await createWatcher(server);
  const editSighting = await postEditableSighting();

  await editSighting(EXTENDED_TRAIN);

  expect(pushGateway.getTitles()).toEqual(['Watchlist: NS 1069 eastbound']);
});

test('making a sighting public alerts the watcher of its unit', async () => {
  await createWatcher(server);
  const editSighting = await postEditableSighting({
    ...WATCHED_TRAIN,
    visibility: 'followers',
  });

  await editSighting({ visibility: 'public' });

  expect(pushGateway.getTitles()).toEqual(['Watchlist: NS 1069 eastbound']);
});

/** The sighting is the 7th near its watcher's home, and gains the watched unit. */
async function addWatchedUnitToFoldedSighting() {
  await watchUnit(await createRecipient(server));
  await Promise.all(range(6).map(() => publishSighting(server)));
  const editSighting = await postEditableSighting();
  pushGateway.sentPushes.length = 0;
  await editSighting(EXTENDED_TRAIN);
}

test('adding a watched unit alerts a watcher at the nearby limit', async () => {
  await addWatchedUnitToFoldedSighting();

  expect(pushGateway.getTitles()).toEqual(['Watchlist: NS 1069 eastbound']);
});

test('a summary omits the sighting whose edit alerted its watcher', async () => {
  await addWatchedUnitToFoldedSighting();
  server.clock.advance({ hours: 1 });

  await deferredAlertsJob.run(server.dependencies);

  expect(pushGateway.getTitles()).not.toContain('1 more sighting nearby');
});

test('removing the alerted unit does not reset its hourly limit', async () => {
  await createWatcher(server);
  const editSighting = await postEditableSighting(WATCHED_TRAIN);
  await editSighting({ locomotives: [{ number: '8099' }] });

  await publishSighting(server, WATCHED_TRAIN);

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('an edit sends no second alert, even after an hour', async () => {
  await createWatcher(server);
  const editSighting = await postEditableSighting(WATCHED_TRAIN);
  server.clock.advance({ hours: 2 });

  await editSighting(EXTENDED_TRAIN);

  expect(pushGateway.sentPushes).toHaveLength(1);
});

test('an edit that keeps the units does not alert a later watcher', async () => {
  const editSighting = await postEditableSighting(WATCHED_TRAIN);
  await createWatcher(server);

  await editSighting({ ...WATCHED_TRAIN, note: 'Clean paint' });

  expect(pushGateway.sentPushes).toEqual([]);
});

test('an edit of a sighting over 7 days old sends no alert', async () => {
  await createWatcher(server);
  const editSighting = await postEditableSighting();
  server.clock.advance({ days: 8 });

  await editSighting(EXTENDED_TRAIN);

  expect(pushGateway.sentPushes).toEqual([]);
});

test('an edit sends no nearby alert', async () => {
  const editSighting = await postEditableSighting();
  await createRecipient(server);

  await editSighting(EXTENDED_TRAIN);

  expect(pushGateway.sentPushes).toEqual([]);
});
