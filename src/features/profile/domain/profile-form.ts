import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';
import { strings as coreStrings } from '@/core/i18n/strings';
import { handleSchema } from '@/features/auth/domain/handle';

const { maxBioLength } = LIMITS.accounts;

const avatarChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unchanged') }),
  z.object({ kind: z.literal('removed') }),
  z.object({ kind: z.literal('picked'), uri: z.string() }),
]);

export type AvatarChange = z.infer<typeof avatarChangeSchema>;

export const profileFormSchema = z.object({
  handle: handleSchema,
  bio: z.string().trim().max(maxBioLength, coreStrings.tooLong(maxBioLength)),
  avatar: avatarChangeSchema,
});

export type ProfileForm = z.infer<typeof profileFormSchema>;
