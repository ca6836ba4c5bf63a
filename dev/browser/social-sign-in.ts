import { ok } from 'neverthrow';

import type { SocialSignInProvider } from '@/core/services/sign-in';

const CREDENTIAL = {
  idToken: 'fake-id-token',
  nonce: 'fake-nonce',
  authorizationCode: 'fake-authorization-code',
};

/** These show no prompt. The dev server's fake providers accept the credential. */
export const socialSignInProviders: readonly SocialSignInProvider[] = [
  { name: 'apple', requestCredential: async () => ok(CREDENTIAL) },
  { name: 'google', requestCredential: async () => ok(CREDENTIAL) },
];
