import { z } from 'zod';

import { serialIdSchema, timestampSchema } from '../../http/schemas.ts';

/** `model`, `scheme` and `isHeritage` come from the roster, if it has the unit. */
export const watchSchema = z
  .object({
    railroadId: serialIdSchema,
    number: z.string(),
    model: z.string().nullable(),
    scheme: z.string().nullable(),
    isHeritage: z.boolean(),
    /** The latest that the user may see. */
    lastSighting: z
      .object({ observedAt: timestampSchema, locality: z.string().nullable() })
      .nullable(),
  })
  .meta({ id: 'Watch' });

export type Watch = z.infer<typeof watchSchema>;
