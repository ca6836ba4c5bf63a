import { beforeEach, expect, test } from 'vitest';

import {
  createModerator,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { listModerationItems, postReport } from '../../../test/moderation.ts';
import { createTrainSymbol } from '../../../test/roster.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { linkSightingsToSymbols } from '../roster/symbol-matching.ts';

const server = useTestServer();

let author, moderator, sighting;

beforeEach(async () => {
  author = await createUser(server);
  moderator = await createModerator(server);
  sighting = await createSighting(server, author);
});

function moderateSighting(action, { id } = sighting) {
  server.clock.advance({ seconds: 1 });
  return moderator.client.post(`/moderation/sightings/${id}/${action}`);
}

test('a hidden sighting is not found', async () => {
  await moderateSighting('hide').expect(204);

  expect((await server.guest.get(`/sightings/${sighting.id}`)).status).toBe(
    404
  );
});

test('hiding removes the pin from an open map', async () => {
  const { waitForEvent } = await connectSocket(server);

  await moderateSighting('hide');

  expect(await waitForEvent('sighting:update')).toEqual({
    id: sighting.id,
    status: 'hidden',
  });
});

test('hiding resolves the reports of that sighting only', async () => {
  const reporter = await createUser(server);
  await postReport(reporter, { sightingId: sighting.id });
  await postReport(await createUser(server), { sightingId: sighting.id });
  await postReport(reporter, { userId: author.id });

  await moderateSighting('hide');

  expect(await listModerationItems(moderator, 'reports')).toMatchObject([
    { sightingId: null },
  ]);
});

test('lists the sighting hidden last first', async () => {
  const secondSighting = await createSighting(server, author);
  await createSighting(server, author);

  await moderateSighting('hide');
  await moderateSighting('hide', secondSighting);

  expect(
    await listModerationItems(moderator, 'hidden-sightings')
  ).toMatchObject([{ id: secondSighting.id }, { id: sighting.id }]);
});

test('a new roster symbol does not reorder the hidden sightings', async () => {
  const symbolSighting = await createSighting(server, author, {
    symbol: '21M',
  });
  await moderateSighting('hide', symbolSighting);
  await moderateSighting('hide');
  const { id, railroadId } = await createTrainSymbol(server, { code: '21M' });
  server.clock.advance({ minutes: 1 });

  await linkSightingsToSymbols(server.database, railroadId, server.clock.now());

  expect(
    await listModerationItems(moderator, 'hidden-sightings')
  ).toMatchObject([
    { id: sighting.id },
    { id: symbolSighting.id, trainSymbolId: id },
  ]);
});

test('restoring sends the pin to an open map', async () => {
  const hiddenSighting = await createSighting(server, author, {
    status: 'hidden',
  });
  const { waitForEvent } = await connectSocket(server);

  await moderateSighting('restore', hiddenSighting).expect(204);

  expect(await waitForEvent('sighting:update')).toMatchObject({
    id: hiddenSighting.id,
    status: 'published',
  });
});

test('restoring awards a badge that the sighting completes', async () => {
  const user = await createUser(server);
  const hiddenSighting = await createSighting(server, user, {
    status: 'hidden',
  });

  await moderateSighting('restore', hiddenSighting).expect(204);

  const { body } = await user.client.get('/badges');
  expect(body.items[0]).toMatchObject({ code: 'first_sighting', isNew: true });
});

test('restoring emits badge:earned to the author', async () => {
  const user = await createUser(server);
  const hiddenSighting = await createSighting(server, user, {
    status: 'hidden',
  });
  const { waitForEvent } = await connectSocket(server, user);

  await moderateSighting('restore', hiddenSighting).expect(204);

  expect(await waitForEvent('badge:earned')).toEqual({
    code: 'first_sighting',
  });
});

test('a deleted sighting cannot be restored', async () => {
  const deletedSighting = await createSighting(server, author, {
    status: 'deleted',
  });

  const response = await moderateSighting('restore', deletedSighting);

  expect(response.body.code).toBe('not_found');
});

test('logs each change once, with the moderator and the author', async () => {
  await moderateSighting('hide');
  await moderateSighting('hide');
  await moderateSighting('restore');

  const handles = {
    moderatorHandle: moderator.handle,
    targetUserHandle: author.handle,
  };
  expect(await listModerationItems(moderator, 'log')).toMatchObject([
    { action: 'restore_sighting', ...handles },
    { action: 'hide_sighting', ...handles },
  ]);
});
