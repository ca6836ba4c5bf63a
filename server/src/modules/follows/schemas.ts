import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { uuidSchema } from '../../http/schemas.ts';
import { userSummarySchema } from '../profiles/user-summary.ts';

export const followeeSchema = z.object({ followeeId: uuidSchema });

export const listedUserSchema = z
  .object({
    ...userSummarySchema.shape,
    bio: z.string(),
    /** Whether the viewer follows this user. */
    isFollowed: z.boolean(),
  })
  .meta({ id: 'ListedUser' });

export type ListedUser = z.infer<typeof listedUserSchema>;

export const listedUserPageSchema = createPageSchema(listedUserSchema);
