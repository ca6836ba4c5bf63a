import { expect, test, vi } from 'vitest';

import { alerts } from '../../src/db/schema/alerts.ts';
import { createRecipient } from '../alerts.ts';
import { createUser } from '../factories.ts';
import { createSightingBody, postSighting } from '../sightings.ts';
import { expectNoLoss, startPostingLoad } from './posting-load.ts';
import {
  startServerProcess,
  usePeerServer,
  WAIT_OPTIONS,
} from './server-process.ts';
import { blockWriter } from './table-lock.ts';

const peer = usePeerServer();

test.each([
  ['a post', 'sighting_locomotives'],
  ['an upload', 'photos'],
  ['an alert job', 'alerts'],
])('SIGKILL in the middle of %s loses nothing', async (_name, tableName) => {
  const server = await startServerProcess(peer);
  const load = await startPostingLoad(peer, server);
  const lock = await blockWriter(peer.databaseUrl, tableName);

  await server.stopProcess('SIGKILL');
  await lock.unlock();
  await server.restart();

  await expectNoLoss(peer, server, await load.finish());
});

test('a starting process runs the queued jobs', async () => {
  await createRecipient(peer);
  const { body } = await postSighting(await createUser(peer), {
    observedAt: peer.clock.now(),
  }).expect(201);

  await startServerProcess(peer);

  await vi.waitFor(async () => {
    expect(await peer.database.select().from(alerts)).toMatchObject([
      { sightingId: body.id, status: 'sent' },
    ]);
  }, WAIT_OPTIONS);
});

test('SIGTERM under load exits with 0', async () => {
  const server = await startServerProcess(peer);
  await startPostingLoad(peer, server);

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

test('SIGTERM under load loses nothing', async () => {
  const server = await startServerProcess(peer);
  const load = await startPostingLoad(peer, server);

  await server.stopProcess('SIGTERM');
  await server.restart();

  await expectNoLoss(peer, server, await load.finish());
  expect([...load.statuses]).toEqual([201]);
});

/** Sends SIGTERM while a post on a keep-alive connection waits for a lock. */
async function stopServerDuringPost() {
  const server = await startServerProcess(peer);
  const author = await createUser(peer);
  let response;
  const lock = await blockWriter(
    peer.databaseUrl,
    'sighting_locomotives',
    () => {
      response = fetch(`${server.url}/sightings`, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${author.token}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(createSightingBody({ observedAt: new Date() })),
      });
    }
  );

  const exitCode = server.stopProcess('SIGTERM');
  await server.waitForLogEntry('Server stopping');
  await lock.unlock();

  return { response: await response, exitCode: await exitCode };
}

test('SIGTERM finishes the request in progress', async () => {
  const { response } = await stopServerDuringPost();

  expect(response.status).toBe(201);
});

test('SIGTERM exits with 0 despite a keep-alive connection', async () => {
  const { exitCode } = await stopServerDuringPost();

  expect(exitCode).toBe(0);
});
