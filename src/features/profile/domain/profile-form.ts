import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { handleSchema } from '@/features/auth/domain/handle';

import { strings } from '../strings';

const { maxBioLength } = LIMITS.accounts;

const avatarChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unchanged') }),
  z.object({ kind: z.literal('removed') }),
  z.object({ kind: z.literal('picked'), uri: z.string() }),
]);

export type AvatarChange = z.infer<typeof avatarChangeSchema>;

export const profileFormSchema = z.object({
  handle: handleSchema,
  bio: z
    .string()
    .trim()
    .max(maxBioLength, strings.edit.bioTooLong(maxBioLength)),
  avatar: avatarChangeSchema,
});

export type ProfileForm = z.infer<typeof profileFormSchema>;
