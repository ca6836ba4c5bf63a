import type { RateLimit } from '../../http/rate-limiter.ts';

export const AUTH_LIMITS = {
  maxEmailLength: 254,
  codeLength: 6,
  codeLifetimeMinutes: 10,
  maxAttemptCount: 5,
};

/** With `maxAttemptCount`, it bounds the guesses against one account. */
export const CODES_PER_EMAIL: RateLimit = {
  name: 'codes-per-email',
  maxCount: 8,
  windowSeconds: 3600,
};

// Many users can share one client address, so these two limits are high.

export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes-per-address',
  maxCount: 500,
  windowSeconds: 3600,
};

export const SIGN_INS_PER_ADDRESS: RateLimit = {
  name: 'sign-ins-per-address',
  maxCount: 1000,
  windowSeconds: 3600,
};
