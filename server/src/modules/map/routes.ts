import { defineRoute } from '../../http/define-route.ts';
import {
  matchesSightingFilter,
  sightingFilterSchema,
} from '../sightings/filter.ts';
import { MAP_LIMITS } from './limits.ts';
import { listPins } from './pins.ts';
import { pinSetSchema } from './schemas.ts';

export const mapRoutes = [
  defineRoute({
    operationId: 'listPins',
    summary: `List the pins of up to ${MAP_LIMITS.maxPinCount} sightings, newest first`,
    method: 'get',
    path: '/map/pins',
    access: 'guest',
    query: sightingFilterSchema.required({ windowHours: true }),
    response: pinSetSchema,
    handler: ({ query, viewer }, { database, clock }) =>
      listPins(
        database,
        matchesSightingFilter(query, viewer, clock.now()),
        MAP_LIMITS.maxPinCount
      ),
  }),
];
