import { z } from 'zod';

import { badgeCodeEnum } from '../../db/schema/badges.ts';
import { timestampSchema } from '../../http/schemas.ts';

export const badgeCodeSchema = z
  .enum(badgeCodeEnum.enumValues)
  .meta({ id: 'BadgeCode' });

export const badgeSchema = z
  .object({
    code: badgeCodeSchema,
    name: z.string(),
    criteria: z.string(),
    threshold: z.int(),
    /** From 0 to `threshold`. */
    progress: z.int(),
    earnedAt: timestampSchema.nullable(),
    /** True from the award until the app marks the badge as seen. */
    isNew: z.boolean(),
  })
  .meta({ id: 'Badge' });

export type Badge = z.infer<typeof badgeSchema>;
