import { and, eq, gte, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  pageQuerySchema,
} from '../../http/pagination.ts';
import {
  createListParameterSchema,
  serialIdParameterSchema,
  uuidSchema,
} from '../../http/schemas.ts';
import type { Viewer } from '../../http/sessions.ts';
import { locomotiveNumberSchema } from '../roster/field-schemas.ts';
import {
  matchesSightingFilter,
  resolveSightingFilter,
  sightingFilterSchema,
} from './filter.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import type { Sighting } from './schemas.ts';
import { selectSightings } from './select.ts';
import { selectUnitSightings } from './unit-sightings.ts';

export const sightingListQuerySchema = z
  .object({
    ...sightingFilterSchema.shape,
    ...pageQuerySchema.shape,
    ids: createListParameterSchema(
      uuidSchema,
      SIGHTING_LIMITS.maxListedIdCount
    ).optional(),
    userId: uuidSchema.optional(),
    trainSymbolId: serialIdParameterSchema.optional(),
    locomotiveRailroadId: serialIdParameterSchema.optional(),
    locomotiveNumber: locomotiveNumberSchema.optional(),
  })
  .refine((query) => !query.locomotiveRailroadId || query.locomotiveNumber, {
    path: ['locomotiveNumber'],
    error: 'Required with locomotiveRailroadId',
  });

type SightingListQuery = z.infer<typeof sightingListQuerySchema>;

export async function listSightings(
  dependencies: Dependencies,
  viewer: Viewer | null,
  query: SightingListQuery
): Promise<Page<Sighting>> {
  const { database } = dependencies;
  const { ids, userId, trainSymbolId, locomotiveNumber, cursor, limit } = query;
  const filter = await resolveSightingFilter(dependencies, viewer, query);
  const condition = and(
    matchesSightingFilter(filter),
    ids && inArray(sightings.id, ids),
    userId ? eq(sightings.userId, userId) : undefined,
    trainSymbolId ? eq(sightings.trainSymbolId, trainSymbolId) : undefined,
    isAfterCursor(cursor, { time: sightings.observedAt, id: sightings.id })
  );

  function isOnUnitPage(number: string): SQL {
    // The planner does not carry a range across a join, so it is repeated.
    const { observedAt: time, sightingId: id } = sightingLocomotives;
    const page = selectUnitSightings(
      database,
      { number, railroadId: query.locomotiveRailroadId },
      and(
        condition,
        gte(time, filter.since),
        isAfterCursor(cursor, { time, id })
      ),
      limit + 1
    );
    return inArray(sightings.id, database.select({ id: page.id }).from(page));
  }

  const rows = await selectSightings(
    database,
    locomotiveNumber ? isOnUnitPage(locomotiveNumber) : condition,
    limit + 1
  );
  return createPage(rows, limit, ({ observedAt, id }) => ({
    time: observedAt,
    id,
  }));
}
