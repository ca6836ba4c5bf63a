import { createIdTokenVerifier, type IdTokenClaims } from './id-token.ts';
import type { IdentityProvider } from './identity-provider.ts';

const KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

/**
 * Google is authoritative only for Gmail and Workspace addresses. Any other
 * may have changed owner since Google verified it.
 */
function getOwnedEmail(claims: IdTokenClaims): string | null {
  const { email, email_verified: isVerified, hd: workspaceDomain } = claims;
  if (!email || !isVerified) return null;
  return email.endsWith('@gmail.com') || workspaceDomain ? email : null;
}

export function createGoogleProvider(
  clientIds: string[],
  keySetUrl = KEY_SET_URL
): IdentityProvider {
  const verifyIdToken = createIdTokenVerifier({
    keySetUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: clientIds,
  });
  return {
    name: 'google',
    async verify({ idToken }) {
      const claims = await verifyIdToken(idToken);
      if (!claims) return null;
      return {
        subject: claims.sub,
        email: getOwnedEmail(claims),
        refreshToken: null,
      };
    },
  };
}
