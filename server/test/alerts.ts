import { beforeEach } from 'vitest';

import { createRecordingPushGateway } from '../dev/recording-push-gateway.ts';
import { sightingAlertsJob } from '../src/modules/alerts/jobs.ts';
import { createSighting, createUser, FOSTORIA } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** Returns a recording push gateway that is emptied before each test. */
export function usePushGateway() {
  const pushGateway = createRecordingPushGateway();
  beforeEach(() => {
    pushGateway.sentPushes.length = 0;
  });
  return {
    ...pushGateway,
    getTitles: () => pushGateway.sentPushes.map(({ payload }) => payload.title),
  };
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
