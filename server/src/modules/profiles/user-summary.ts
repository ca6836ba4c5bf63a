import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../../db/schema/users.ts';

/** How a user appears beside their content and in lists. */
export const userSummarySchema = z
  .object({
    id: z.uuid(),
    handle: z.string(),
    /** A path on this API. */
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

/** Selects a `UserSummary`. The query must join `users`. */
export const userSummaryColumns = {
  id: users.id,
  handle: sql<string>`coalesce(${users.handle}, '')`,
  avatarUrl: sql<string | null>`'/photos/' || ${users.avatarKey}`,
};
