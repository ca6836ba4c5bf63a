import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { locomotives } from '../../db/schema/roster.ts';

/** What a list shows of a unit's roster entry: null and false without one. */
export const unitDetailsSchema = z.object({
  model: z.string().nullable(),
  scheme: z.string().nullable(),
  isHeritage: z.boolean(),
});

/** Selects {@link unitDetailsSchema}. The query must left join `locomotives`. */
export const unitDetailsColumns = {
  model: locomotives.model,
  scheme: locomotives.scheme,
  isHeritage: sql<boolean>`coalesce(${locomotives.isHeritage}, false)`,
};
