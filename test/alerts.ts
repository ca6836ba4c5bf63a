import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';
import { createSighting } from './sightings';

/** An unread nearby alert for NS 8099, 10 mi from home. */
export function createAlert(
  values: Partial<Schemas['Alert']> = {}
): Schemas['Alert'] {
  return {
    id: 'alert-1',
    kind: 'nearby',
    sighting: createSighting(),
    locomotive: { railroadId: RAILROADS.NS.id, number: '8099' },
    distanceMi: 10.2,
    sightingCount: null,
    giveawayTitle: null,
    isRead: false,
    createdAt: '2027-01-10T18:00:00.000Z',
    ...values,
  };
}
