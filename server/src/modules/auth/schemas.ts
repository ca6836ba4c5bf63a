import { z } from 'zod';

import { identityProviderEnum } from '../../db/schema/sign-in.ts';
import { currentUserSchema } from '../accounts/schemas.ts';
import { AUTH_LIMITS } from './limits.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(AUTH_LIMITS.maxEmailLength)
  .check(z.email());

/** A pasted code may hold spaces or a hyphen. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${AUTH_LIMITS.codeLength}}$`),
    `Expected ${AUTH_LIMITS.codeLength} digits`
  );

export const providerNameSchema = z.enum(identityProviderEnum.enumValues);

export const socialSignInSchema = z.object({
  provider: providerNameSchema,
  idToken: z.string().max(8192),
  nonce: z.string().max(512).optional(),
  authorizationCode: z.string().max(512).optional(),
});

export const signInResultSchema = z
  .object({ token: z.string(), user: currentUserSchema })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.infer<typeof signInResultSchema>;
