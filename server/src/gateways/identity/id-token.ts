import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

const CLOCK_TOLERANCE_SECONDS = 60;

/** Any other error means that the key set could not be fetched. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().optional(),
  // Apple may send a boolean as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  nonce: z.string().optional(),
  /** The Google Workspace domain. */
  hd: z.string().optional(),
});

export type IdTokenClaims = z.infer<typeof claimsSchema>;

interface IdTokenRules {
  readonly keySetUrl: URL;
  readonly issuer: string[];
  readonly audience: string[];
}

/** The verifier resolves to null when the token is invalid. */
export function createIdTokenVerifier({
  keySetUrl,
  issuer,
  audience,
}: IdTokenRules): (idToken: string) => Promise<IdTokenClaims | null> {
  const keySet = createRemoteJWKSet(keySetUrl);
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((type) => error instanceof type))
        return null;
      throw error;
    }
  };
}
