import { createHash } from 'node:crypto';

import { type CryptoKey, decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { createIdTokenVerifier } from './id-token.ts';
import type { IdentityProvider } from './identity-provider.ts';

const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.union([
  z.object({ id_token: z.string(), refresh_token: z.string() }),
  z.object({ error: z.string() }),
]);

export interface AppleClient {
  readonly clientId: string;
  readonly teamId: string;
  readonly keyId: string;
  readonly privateKey: CryptoKey;
}

function createClientSecret(client: AppleClient): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
    .setIssuer(client.teamId)
    .setSubject(client.clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(client.privateKey);
}

export function createAppleProvider(
  client: AppleClient,
  apiOrigin = APPLE_ORIGIN
): IdentityProvider {
  const verifyIdToken = createIdTokenVerifier({
    keySetUrl: new URL('/auth/keys', apiOrigin),
    issuer: [APPLE_ORIGIN],
    audience: [client.clientId],
  });

  async function postForm(
    path: string,
    fields: Record<string, string>
  ): Promise<Response> {
    return fetch(new URL(path, apiOrigin), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: client.clientId,
        client_secret: await createClientSecret(client),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  /** Resolves to null when `code` is invalid or belongs to another subject. */
  async function fetchRefreshToken(
    code: string,
    subject: string
  ): Promise<string | null> {
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code,
    });
    const result = tokenResponseSchema.parse(await response.json());
    if ('error' in result) {
      if (result.error === 'invalid_grant') return null;
      throw new Error(`Apple refused the token request: ${result.error}`);
    }
    return decodeJwt(result.id_token).sub === subject
      ? result.refresh_token
      : null;
  }

  return {
    name: 'apple',

    async verify({ idToken, nonce, authorizationCode }) {
      if (!nonce || !authorizationCode) return null;
      const claims = await verifyIdToken(idToken);
      const nonceHash = createHash('sha256').update(nonce).digest('hex');
      if (claims?.nonce !== nonceHash) return null;

      const refreshToken = await fetchRefreshToken(
        authorizationCode,
        claims.sub
      );
      if (!refreshToken) return null;
      const email = claims.email_verified && claims.email ? claims.email : null;
      return { subject: claims.sub, email, refreshToken };
    },

    async revoke(refreshToken) {
      const response = await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      if (response.ok) return;
      throw new Error(
        `Apple refused the revocation with status ${response.status}`
      );
    },
  };
}
