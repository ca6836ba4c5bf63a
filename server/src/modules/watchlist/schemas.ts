import { z } from 'zod';

import { serialIdSchema, timestampSchema } from '../../http/schemas.ts';
import { unitDetailsSchema } from '../roster/unit-details.ts';

export const watchSchema = z
  .object({
    railroadId: serialIdSchema,
    number: z.string(),
    ...unitDetailsSchema.shape,
    /** The latest that the user may see. */
    lastSighting: z
      .object({
        id: z.uuid(),
        observedAt: timestampSchema,
        locality: z.string().nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'Watch' });

export type Watch = z.infer<typeof watchSchema>;
