import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { sessions } from '../../db/schema/users.ts';
import { defineRoute } from '../../http/define-route.ts';
import { getSessionRoom } from '../../realtime/rooms.ts';
import { sendEmailCode, signInWithEmailCode } from './email-codes.ts';
import { CODES_PER_ADDRESS, SIGN_INS_PER_ADDRESS } from './limits.ts';
import {
  codeSchema,
  emailSchema,
  providerNameSchema,
  signInResultSchema,
  socialSignInSchema,
} from './schemas.ts';
import { signInWithProvider } from './social-sign-in.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'sendEmailCode',
    summary: 'Mail a sign-in code, which replaces any earlier one',
    method: 'post',
    path: '/auth/email-code',
    access: 'guest',
    body: z.object({ email: emailSchema }),
    rateLimit: CODES_PER_ADDRESS,
    handler: ({ body }, dependencies) =>
      sendEmailCode(dependencies, body.email),
  }),

  defineRoute({
    operationId: 'verifyEmailCode',
    summary: 'Sign in with a mailed code, creating the account if it is new',
    method: 'post',
    path: '/auth/verify',
    access: 'guest',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: signInResultSchema,
    rateLimit: SIGN_INS_PER_ADDRESS,
    handler: ({ body }, dependencies) =>
      signInWithEmailCode(dependencies, body.email, body.code),
  }),

  defineRoute({
    operationId: 'listSignInProviders',
    summary: 'List the configured social sign-in providers',
    method: 'get',
    path: '/auth/providers',
    access: 'guest',
    response: z.object({ providers: z.array(providerNameSchema) }),
    handler: async (_input, { identityProviders }) => ({
      providers: identityProviders.map((provider) => provider.name),
    }),
  }),

  defineRoute({
    operationId: 'verifySocialCredential',
    summary: 'Sign in with Apple or Google, creating the account if it is new',
    method: 'post',
    path: '/auth/social',
    access: 'guest',
    body: socialSignInSchema,
    response: signInResultSchema,
    rateLimit: SIGN_INS_PER_ADDRESS,
    handler: ({ body }, dependencies) => signInWithProvider(dependencies, body),
  }),

  defineRoute({
    operationId: 'endSession',
    summary: 'End this session, with its sockets and its device token',
    method: 'delete',
    path: '/auth/session',
    access: 'account',
    async handler({ viewer }, { database, realtime }) {
      await database
        .delete(sessions)
        .where(eq(sessions.tokenHash, viewer.tokenHash));
      realtime.disconnectRoom(getSessionRoom(viewer.tokenHash));
    },
  }),
];
