import { z } from 'zod';

import { directionSchema, sourceSchema } from '../sightings/schemas.ts';

/** Parallel arrays, newest first, so that no pin repeats the field names. */
const pinColumnsSchema = z
  .object({
    id: z.array(z.string()),
    railroadId: z.array(z.number()),
    lat: z.array(z.number()),
    lng: z.array(z.number()),
    observedAtMs: z.array(z.number()),
    direction: z.array(directionSchema),
    source: z.array(sourceSchema),
  })
  .meta({ id: 'PinColumns' });

export type PinColumns = z.infer<typeof pinColumnsSchema>;

export const pinSetSchema = z
  .object({
    pins: pinColumnsSchema,
    isTruncated: z
      .boolean()
      .describe('Older sightings match too: narrow the bounds or the filter'),
  })
  .meta({ id: 'PinSet' });

export type PinSet = z.infer<typeof pinSetSchema>;
