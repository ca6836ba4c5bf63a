import type { Result } from 'neverthrow';

interface SocialCredential {
  readonly idToken: string;
  /** Apple only: the raw nonce, whose SHA-256 is in `idToken`. */
  readonly nonce?: string;
  /** Apple only: lets the server revoke access on account deletion. */
  readonly authorizationCode?: string;
}

export interface SocialSignInProvider {
  readonly name: 'apple' | 'google';
  readonly requestCredential: () => Promise<
    Result<SocialCredential, 'cancelled' | 'unavailable'>
  >;
}
