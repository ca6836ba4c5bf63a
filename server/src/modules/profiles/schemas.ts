import { z } from 'zod';

import { createTextSchema, timestampSchema } from '../../http/schemas.ts';
import { badgeCodeSchema } from '../badges/schemas.ts';
import { listedUserSchema } from '../follows/schemas.ts';
import { PROFILE_LIMITS } from './limits.ts';

export const profileSchema = z
  .object({
    ...listedUserSchema.shape,
    /** Whether this user follows the viewer. */
    isFollower: z.boolean(),
    createdAt: timestampSchema,
    sightingCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    badges: z.array(
      z.object({
        code: badgeCodeSchema,
        name: z.string(),
        earnedAt: timestampSchema,
      })
    ),
  })
  .meta({ id: 'Profile' });

export type Profile = z.infer<typeof profileSchema>;

export const userSearchQuerySchema = z.object({
  q: createTextSchema(PROFILE_LIMITS.maxSearchLength).optional(),
});
