import { z } from 'zod';

import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  serialIdParameterSchema,
  serialIdSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { railroadFilterSchema } from '../railroads/schemas.ts';
import { locomotiveNumberSchema } from './field-schemas.ts';
import { ROSTER_LIMITS } from './limits.ts';

export const unitParamsSchema = z.object({
  railroadId: serialIdParameterSchema,
  number: locomotiveNumberSchema,
});

export const locomotiveSchema = z
  .object({
    id: serialIdSchema,
    railroadId: serialIdSchema,
    number: z.string(),
    model: z.string().nullable(),
    builder: z.string().nullable(),
    buildYear: z.int().nullable(),
    scheme: z.string().nullable(),
    isHeritage: z.boolean(),
  })
  .meta({ id: 'Locomotive' });

export const locomotiveDetailSchema = z
  .object({
    railroadId: serialIdSchema,
    number: z.string(),
    /** Null for a unit that the roster lacks. */
    entry: locomotiveSchema.nullable(),
    viewerSightingCount: z.int(),
  })
  .meta({ id: 'LocomotiveDetail' });

export const heritageUnitSchema = z
  .object({
    locomotive: locomotiveSchema,
    lastSightingId: z.uuid(),
    lastSeenAt: timestampSchema,
    lastLocality: z.string().nullable(),
  })
  .meta({ id: 'HeritageUnit' });

export const trainSymbolSchema = z
  .object({
    id: serialIdSchema,
    railroadId: serialIdSchema,
    code: z.string(),
    name: z.string().nullable(),
    origin: z.string().nullable(),
    destination: z.string().nullable(),
    trainType: z.string().nullable(),
    days: z.string().nullable(),
  })
  .meta({ id: 'TrainSymbol' });

const searchCursorSchema = z
  .string()
  .transform((text) => {
    const [rank, railroadId, key] = text.split('_');
    return { rank: Number(rank), railroadId: Number(railroadId), key };
  })
  .pipe(
    z.object({
      rank: z.int().min(0),
      railroadId: serialIdSchema,
      key: z.string().regex(/^[A-Z0-9]+$/),
    })
  );

export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(ROSTER_LIMITS.maxQueryLength).default(''),
  railroadId: railroadFilterSchema,
  cursor: searchCursorSchema.optional(),
});

export type SearchQuery = z.infer<typeof searchQuerySchema>;
