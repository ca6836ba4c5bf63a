import { expect, test, vi } from 'vitest';

import { createUser } from '../factories.ts';
import { getItemIds } from '../pages.ts';
import { postSighting } from '../sightings.ts';
import { connectSocket } from '../test-socket.ts';
import { expectNoLoss, startPostingLoad } from './posting-load.ts';
import {
  startServerProcess,
  usePeerServer,
  WAIT_OPTIONS,
} from './server-process.ts';
import { blockWriter } from './table-lock.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const peer = usePeerServer();

async function startProxiedServer() {
  const proxy = await startTcpProxy(peer.databaseUrl);
  const server = await startServerProcess(peer, { DATABASE_URL: proxy.url });
  return { proxy, server };
}

async function publishPeerSighting() {
  const { body } = await postSighting(await createUser(peer), {
    observedAt: peer.clock.now(),
  }).expect(201);
  return body.id;
}

/** Closes the database connections in the middle of a post, then recovers. */
async function interruptPostingLoad() {
  const { proxy, server } = await startProxiedServer();
  const load = await startPostingLoad(peer, server);
  const lock = await blockWriter(peer.databaseUrl, 'sighting_locomotives');

  proxy.closeConnections();
  await lock.unlock();
  await server.createClient().get('/health').expect(503);
  proxy.resumeForwarding();
  return { server, load };
}

test('connections closed in the middle of a post answer 503 and lose nothing', async () => {
  const { server, load } = await interruptPostingLoad();

  await expectNoLoss(peer, server, await load.finish());
  expect([...load.statuses]).toEqual([201, 503]);
});

/** Sends a request while the database's data is discarded, then recovers. */
async function requestDuringOutage() {
  const { proxy, server } = await startProxiedServer();
  await server.createClient().get('/sightings').expect(200);

  proxy.discardData();
  const response = await server.createClient().get('/sightings').expect(503);
  proxy.resumeForwarding();
  return { server, response };
}

test('a database that stops answering gives a 503', async () => {
  const { response } = await requestDuringOutage();

  expect(response.body.code).toBe('service_unavailable');
});

test('the server recovers when the database answers again', async () => {
  const { server } = await requestDuringOutage();

  await vi.waitFor(
    () => server.createClient().get('/sightings').expect(200),
    WAIT_OPTIONS
  );
});

test('SIGTERM during an outage exits with 0', async () => {
  const { proxy, server } = await startProxiedServer();
  proxy.closeConnections();
  await server.waitForLogEntry('Database connection lost');

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

test('SIGTERM after an outage that interrupted a post exits with 0', async () => {
  const { server, load } = await interruptPostingLoad();
  await load.finish();

  expect(await server.stopProcess('SIGTERM')).toBe(0);
});

/** Resolves when a socket that missed another process's event has reconnected. */
async function reconnectAfterMissedEvent() {
  const { proxy, server } = await startProxiedServer();
  const { socket, getPayloads } = await connectSocket(server);
  const since = peer.clock.now().toISOString();
  const firstId = await publishPeerSighting();
  await vi.waitUntil(() => getPayloads('sighting:new').length, WAIT_OPTIONS);
  socket.io.reconnection(true);
  const reconnection = new Promise((resolve) => socket.on('connect', resolve));

  proxy.closeConnections();
  const missedId = await publishPeerSighting();
  proxy.resumeForwarding();
  await reconnection;
  return { server, getPayloads, since, sightingIds: [firstId, missedId] };
}

test('a client that reconnects after an outage catches up', async () => {
  const { server, since, sightingIds } = await reconnectAfterMissedEvent();

  const changes = await server
    .createClient()
    .get('/sightings/changes')
    .query({ since });

  expect(getItemIds(changes).toSorted()).toEqual(sightingIds.toSorted());
});

test('a socket that reconnects after an outage receives new events', async () => {
  const { getPayloads } = await reconnectAfterMissedEvent();

  const liveId = await publishPeerSighting();

  await vi.waitFor(
    () =>
      expect(getPayloads('sighting:new').at(-1)).toMatchObject({ id: liveId }),
    WAIT_OPTIONS
  );
});
