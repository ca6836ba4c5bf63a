import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { delay, range } from 'es-toolkit';
import type { Response } from 'supertest';
import { expect, onTestFinished, vi } from 'vitest';

import { alerts } from '../../src/db/schema/alerts.ts';
import { createRecipient } from '../alerts.ts';
import { createUser, type TestUser } from '../factories.ts';
import { getItemIds } from '../pages.ts';
import { createImage, postPhoto } from '../photos.ts';
import { postSighting } from '../sightings.ts';
import type { TestServer } from '../test-server.ts';
import { type ServerProcess, WAIT_OPTIONS } from './server-process.ts';

const AUTHOR_COUNT = 3;
/** Enough to reach the limit of 6 sent alerts an hour. */
const INITIAL_POST_COUNT = 6;
const REQUEST_INTERVAL_MS = 250;

interface LoadResult {
  acknowledged: { id: string; storageKey: string }[];
  recipient: TestUser;
}

/** Posts sightings with a photo each, and retries as the app's outbox does. */
export async function startPostingLoad(
  peer: TestServer,
  target: ServerProcess
) {
  const recipient = await createRecipient(peer);
  const photo = await createImage().jpeg().toBuffer();
  const acknowledged: LoadResult['acknowledged'] = [];
  const statuses = new Set<number>();
  let state: 'posting' | 'finishing' | 'aborted' = 'posting';
  onTestFinished(() => void (state = 'aborted'));

  async function sendUntilAcknowledged(sendRequest: () => Promise<Response>) {
    while (state !== 'aborted') {
      const response = await sendRequest().catch(() => null);
      if (response) statuses.add(response.status);
      await delay(REQUEST_INTERVAL_MS);
      if (response?.ok) return response.body;
    }
    return {};
  }

  async function postSightings(author: TestUser) {
    while (state === 'posting') {
      const { storageKey } = await sendUntilAcknowledged(() =>
        postPhoto({ client: target.createClient(author) }, photo)
      );
      const id = randomUUID();
      const values = { id, observedAt: new Date(), photoKeys: [storageKey] };
      await sendUntilAcknowledged(() =>
        postSighting({ client: target.createClient(author) }, values)
      );
      acknowledged.push({ id, storageKey });
    }
  }

  const authorLoops = range(AUTHOR_COUNT).map(async () =>
    postSightings(await createUser(peer))
  );
  await vi.waitUntil(
    () => acknowledged.length >= INITIAL_POST_COUNT,
    WAIT_OPTIONS
  );

  return {
    /** The HTTP status of every answered request. */
    statuses,
    /** Resolves when each author's current sighting is acknowledged. */
    async finish() {
      state = 'finishing';
      await Promise.all(authorLoops);
      return { acknowledged, recipient };
    },
  };
}

/**
 * Asserts that a client that catches up receives exactly the acknowledged
 * sightings, that each has its photo, and that each causes one alert.
 */
export async function expectNoLoss(
  peer: TestServer,
  target: ServerProcess,
  { acknowledged, recipient }: LoadResult
) {
  const client = target.createClient(recipient);
  const expectedIds = acknowledged.map(({ id }) => id).toSorted();

  const changes = await client
    .get('/sightings/changes')
    .query({ since: peer.clock.now().toISOString(), limit: 200 })
    .expect(200);
  expect(getItemIds(changes).toSorted()).toEqual(expectedIds);

  for (const { id, storageKey } of acknowledged) {
    const sighting = changes.body.items.find(
      (item: { id: string }) => item.id === id
    );
    expect(sighting.photos).toMatchObject([{ storageKey }]);
    await client.get(`/photos/${storageKey}`).expect(200);
    await client.get(`/photos/${storageKey}?size=thumbnail`).expect(200);
  }

  await vi.waitFor(async () => {
    const rows = await peer.database
      .select()
      .from(alerts)
      .where(eq(alerts.userId, recipient.id));
    expect(rows.map((row) => row.sightingId).toSorted()).toEqual(expectedIds);
    expect(rows.filter((row) => row.status === 'sent')).toHaveLength(6);
  }, WAIT_OPTIONS);
}
