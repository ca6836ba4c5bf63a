import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { GEOGRAPHY_LIMITS } from './limits.ts';
import { describePosition } from './locality.ts';
import {
  localitySchema,
  positionQuerySchema,
  townSchema,
  trackLineSchema,
  trackQuerySchema,
} from './schemas.ts';
import { searchTowns } from './town-search.ts';
import { listTrackLines } from './tracks/list-lines.ts';

export const geographyRoutes = [
  defineRoute({
    operationId: 'getLocality',
    summary: 'Describe a position by its nearest town and track',
    method: 'get',
    path: '/locality',
    access: 'guest',
    query: positionQuerySchema,
    response: localitySchema,
    handler: ({ query }, { database }) => describePosition(database, query),
  }),

  defineRoute({
    operationId: 'searchTowns',
    summary: 'Find the best few towns for a name and an optional state',
    method: 'get',
    path: '/towns',
    access: 'guest',
    query: z.object({
      q: createTextSchema(GEOGRAPHY_LIMITS.maxTownQueryLength),
    }),
    response: createPageSchema(townSchema),
    handler: async ({ query }, { database }) => ({
      items: await searchTowns(database, query.q),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'listTracks',
    summary: `List the ${GEOGRAPHY_LIMITS.maxTrackLineCount} most important track lines within bounds, simplified for a zoom`,
    method: 'get',
    path: '/tracks',
    access: 'guest',
    query: trackQuerySchema,
    response: z.object({ lines: z.array(trackLineSchema) }),
    cacheControl: 'public, max-age=86400',
    handler: async ({ query }, { database }) => ({
      lines: await listTrackLines(database, query),
    }),
  }),
];
