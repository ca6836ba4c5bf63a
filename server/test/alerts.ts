import { beforeEach } from 'vitest';

import { createRecordingPushGateway } from '../dev/recording-push-gateway.ts';
import { sightingAlertsJob } from '../src/modules/alerts/jobs.ts';
import {
  createSighting,
  createUser,
  FOSTORIA,
  type TestUser,
} from './factories.ts';
import { RAILROADS } from './railroads.ts';
import { type TestServer, useTestServer } from './test-server.ts';

/** The values of a sighting of the unit that {@link watchUnit} defaults to. */
export const WATCHED_TRAIN = { locomotives: [{ number: '1069' }] };

/** Runs a test server with a push gateway that records each test's pushes. */
export function useAlertTestServer() {
  const gateway = createRecordingPushGateway();
  const pushGateway = {
    ...gateway,
    getTitles: () => gateway.sentPushes.map(({ payload }) => payload.title),
  };
  beforeEach(() => {
    pushGateway.sentPushes.length = 0;
  });
  return { server: useTestServer({ pushGateway }), pushGateway };
}

/** Creates a user with nearby alerts on, within 25 mi of Fostoria. */
export function createRecipient(
  server: TestServer,
  values: Parameters<typeof createUser>[1] = {}
) {
  return createUser(server, {
    homeLat: FOSTORIA.lat,
    homeLng: FOSTORIA.lng,
    alertsOn: true,
    alertRadiusMi: 25,
    ...values,
  });
}

/** Adds an NS unit to the watchlist of `user`, and returns `user`. */
export async function watchUnit(user: TestUser, number = '1069') {
  await user.client.put(`/watchlist/${RAILROADS.NS.id}/${number}`).expect(204);
  return user;
}

/** Creates a user without nearby alerts who watches {@link WATCHED_TRAIN}. */
export async function createWatcher(
  server: TestServer,
  values: Parameters<typeof createUser>[1] = {}
) {
  return watchUnit(await createUser(server, values));
}

export function runSightingAlerts(
  server: TestServer,
  sighting: { id: string }
) {
  return sightingAlertsJob.run(server.dependencies, {
    sightingId: sighting.id,
  });
}

/** Inserts a sighting, by a new user unless given, and runs its alerts job. */
export async function publishSighting(
  server: TestServer,
  values: Parameters<typeof createSighting>[2] = {},
  author?: { id: string }
) {
  const sighting = await createSighting(
    server,
    author ?? (await createUser(server)),
    values
  );
  await runSightingAlerts(server, sighting);
  return sighting;
}
