import { z } from 'zod';

import { defineRoute } from '../../http/define-route.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { serialIdParameterSchema } from '../../http/schemas.ts';
import { requireRailroads } from '../railroads/queries.ts';
import {
  getLocomotiveDetail,
  getTrainSymbol,
  listHeritageUnits,
} from './entries.ts';
import {
  heritageUnitSchema,
  locomotiveDetailSchema,
  locomotiveSchema,
  searchQuerySchema,
  trainSymbolSchema,
  unitParamsSchema,
} from './schemas.ts';
import { searchLocomotives, searchTrainSymbols } from './search.ts';

export const rosterRoutes = [
  defineRoute({
    operationId: 'searchLocomotives',
    summary: 'Search locomotives by number, railroad, model or paint scheme',
    method: 'get',
    path: '/roster/locomotives',
    access: 'guest',
    query: searchQuerySchema,
    response: createPageSchema(locomotiveSchema),
    handler: ({ query }, { database }) => searchLocomotives(database, query),
  }),

  defineRoute({
    operationId: 'getLocomotive',
    summary: 'Get a unit, whether or not the roster has an entry for it',
    method: 'get',
    path: '/roster/locomotives/{railroadId}/{number}',
    access: 'guest',
    params: unitParamsSchema,
    response: locomotiveDetailSchema,
    handler: async ({ viewer, params }, { database }) => {
      await requireRailroads(database, [params.railroadId]);
      return getLocomotiveDetail(database, params, viewer?.id ?? null);
    },
  }),

  defineRoute({
    operationId: 'listHeritageUnits',
    summary: 'List the heritage units seen most recently, on one page',
    method: 'get',
    path: '/roster/heritage-units',
    access: 'guest',
    response: createPageSchema(heritageUnitSchema),
    handler: async ({ viewer }, { database, clock }) => ({
      items: await listHeritageUnits(database, viewer?.id ?? null, clock.now()),
      nextCursor: null,
    }),
  }),

  defineRoute({
    operationId: 'searchTrainSymbols',
    summary: 'Search train symbols by code, train name or terminal',
    method: 'get',
    path: '/roster/symbols',
    access: 'guest',
    query: searchQuerySchema,
    response: createPageSchema(trainSymbolSchema),
    handler: ({ query }, { database }) => searchTrainSymbols(database, query),
  }),

  defineRoute({
    operationId: 'getTrainSymbol',
    summary: 'Get a train symbol',
    method: 'get',
    path: '/roster/symbols/{id}',
    access: 'guest',
    params: z.object({ id: serialIdParameterSchema }),
    response: trainSymbolSchema,
    handler: ({ params }, { database }) => getTrainSymbol(database, params.id),
  }),
];
