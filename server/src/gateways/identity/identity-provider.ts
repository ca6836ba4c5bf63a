import type { identityProviderEnum } from '../../db/schema/sign-in.ts';

export interface Credential {
  readonly idToken: string;
  /** Apple only: the raw nonce, whose SHA-256 is in `idToken`. */
  readonly nonce?: string;
  /** Apple only: exchanged for the refresh token. */
  readonly authorizationCode?: string;
}

export interface Identity {
  readonly subject: string;
  /** In lower case. Null unless the provider proves ownership of it. */
  readonly email: string | null;
  readonly refreshToken: string | null;
}

export interface IdentityProvider {
  readonly name: (typeof identityProviderEnum.enumValues)[number];
  /**
   * Resolves to null when the credential is invalid, and rejects when the
   * provider cannot be reached.
   */
  readonly verify: (credential: Credential) => Promise<Identity | null>;
  readonly revoke?: (refreshToken: string) => Promise<void>;
}
