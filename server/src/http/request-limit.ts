import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { consumePoint } from './rate-limiter.ts';
import { hashSecret } from './sessions.ts';

export const DEFAULT_REQUESTS_PER_MINUTE = 1200;
/** A club outing, or a carrier's NAT, puts many phones on one address. */
const ADDRESS_LIMIT_FACTOR = 10;

function createMinuteLimiter(name: string, points: number): RateLimiterMemory {
  return new RateLimiterMemory({ keyPrefix: name, points, duration: 60 });
}

/**
 * Limits all requests per session and per client address. It counts in this
 * process's memory, so neither a request nor a refusal costs a query.
 */
export function createRequestLimit(requestsPerMinute: number): RequestHandler {
  const sessionLimiter = createMinuteLimiter(
    'requests-per-session',
    requestsPerMinute
  );
  const addressLimiter = createMinuteLimiter(
    'requests-per-address',
    requestsPerMinute * ADDRESS_LIMIT_FACTOR
  );
  return async ({ ip, headers }, _response, next) => {
    // The token is not verified yet, so the address bounds invented ones.
    await consumePoint(addressLimiter, ip ?? 'disconnected');
    if (headers.authorization) {
      await consumePoint(sessionLimiter, hashSecret(headers.authorization));
    }
    next();
  };
}
