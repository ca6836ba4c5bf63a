import { z } from 'zod';

import { nestedPageQuerySchema } from '../../http/nested-pagination.ts';
import {
  booleanParameterSchema,
  serialIdSchema,
  timestampSchema,
} from '../../http/schemas.ts';
import { unitDetailsSchema } from '../roster/unit-details.ts';

export const logbookSummarySchema = z
  .object({
    unitCount: z.int(),
    heritageUnitCount: z.int(),
    /** How many heritage units the roster holds. */
    rosterHeritageUnitCount: z.int(),
    /** By the units' owner, the largest total first. */
    railroadTotals: z.array(
      z.object({
        railroadId: serialIdSchema,
        reportingMark: z.string(),
        unitCount: z.int(),
      })
    ),
    /** The largest total first. Units without a roster model are left out. */
    modelTotals: z.array(z.object({ model: z.string(), unitCount: z.int() })),
  })
  .meta({ id: 'LogbookSummary' });

export type LogbookSummary = z.infer<typeof logbookSummarySchema>;

export const logbookUnitSchema = z
  .object({
    railroadId: serialIdSchema,
    reportingMark: z.string(),
    number: z.string(),
    ...unitDetailsSchema.shape,
    firstSeenAt: timestampSchema,
    /** The zone of the first sighting. */
    timeZone: z.string(),
    sightingCount: z.int(),
  })
  .meta({ id: 'LogbookUnit' });

export type LogbookUnit = z.infer<typeof logbookUnitSchema>;

export const logbookUnitQuerySchema = nestedPageQuerySchema.extend({
  heritageOnly: booleanParameterSchema.optional(),
});

export type LogbookUnitQuery = z.infer<typeof logbookUnitQuerySchema>;
