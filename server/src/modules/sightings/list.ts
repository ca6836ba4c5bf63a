import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  followsCursor,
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
import { matchesSightingFilter, sightingFilterSchema } from './filter.ts';
import { SIGHTING_LIMITS } from './limits.ts';
import { matchesSightingRailroads } from './railroad-filter.ts';
import type { Sighting } from './schemas.ts';
import { selectSightings } from './select.ts';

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
    message: 'Required with locomotiveRailroadId',
  });

type SightingListQuery = z.infer<typeof sightingListQuerySchema>;

function hasLocomotive(number: string, railroadId: number | undefined): SQL {
  const matchesUnit = and(
    eq(sightingLocomotives.number, number),
    railroadId ? eq(sightingLocomotives.railroadId, railroadId) : undefined
  );
  return sql`${sightings.id} in (
    select ${sightingLocomotives.sightingId} from ${sightingLocomotives}
    where ${matchesUnit}
  )`;
}

export async function listSightings(
  { database, clock }: Dependencies,
  viewer: Viewer | null,
  { railroadId, ...query }: SightingListQuery
): Promise<Page<Sighting>> {
  const { ids, userId, trainSymbolId, locomotiveNumber, cursor, limit } = query;
  const condition = and(
    matchesSightingFilter(query, viewer, clock.now()),
    await matchesSightingRailroads(database, railroadId),
    ids && inArray(sightings.id, ids),
    userId ? eq(sightings.userId, userId) : undefined,
    trainSymbolId ? eq(sightings.trainSymbolId, trainSymbolId) : undefined,
    locomotiveNumber
      ? hasLocomotive(locomotiveNumber, query.locomotiveRailroadId)
      : undefined,
    followsCursor(cursor, { time: sightings.observedAt, id: sightings.id })
  );
  const rows = await selectSightings(database, condition, limit + 1);
  return createPage(rows, limit, ({ observedAt, id }) => ({
    time: observedAt,
    id,
  }));
}
