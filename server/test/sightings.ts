import { randomUUID } from 'node:crypto';

import { FOSTORIA, type TestUser } from './factories.ts';
import { TEST_START_TIME } from './fake-clock.ts';
import { RAILROADS } from './railroads.ts';

export function createSightingBody(values: object = {}) {
  return {
    id: randomUUID(),
    railroadId: RAILROADS.NS.id,
    locomotives: [{ number: '8099' }],
    direction: 'E',
    source: 'trackside',
    ...FOSTORIA,
    observedAt: TEST_START_TIME,
    visibility: 'public',
    photoKeys: [],
    ...values,
  };
}

/** Posts a valid sighting, with `values` in place of the defaults. */
export function postSighting(
  author: Pick<TestUser, 'client'>,
  values: object = {}
) {
  return author.client.post('/sightings').send(createSightingBody(values));
}
