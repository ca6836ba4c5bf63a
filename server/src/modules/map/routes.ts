import { defineRoute } from '../../http/define-route.ts';
import {
  resolveSightingFilter,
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
    handler: async ({ query, viewer }, dependencies) =>
      listPins(
        dependencies.database,
        await resolveSightingFilter(dependencies, viewer, query),
        MAP_LIMITS.maxPinCount
      ),
  }),
];
