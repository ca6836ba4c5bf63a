import type { RequestHandler } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { getAddressKey } from './client-address.ts';
import { consumePoint } from './rate-limiter.ts';
import { getTokenHash } from './sessions.ts';

const DEFAULT_REQUESTS_PER_MINUTE = 1200;
/** A Wi-Fi network's or a carrier's NAT gives many clients one address. */
const ADDRESS_LIMIT_FACTOR = 10;

export interface RequestLimiter {
  /**
   * Counts one HTTP request or socket handshake.
   *
   * @throws RateLimitError when the address or the session is at its limit.
   */
  readonly consume: (
    address: string | undefined,
    authorization: string | undefined
  ) => Promise<void>;
}

function createMinuteLimiter(name: string, points: number): RateLimiterMemory {
  return new RateLimiterMemory({ keyPrefix: name, points, duration: 60 });
}

/**
 * Counts in this process's memory, so neither a request nor a refusal costs a
 * query.
 */
export function createRequestLimiter(
  requestsPerMinute = DEFAULT_REQUESTS_PER_MINUTE
): RequestLimiter {
  const sessionLimiter = createMinuteLimiter(
    'requests-per-session',
    requestsPerMinute
  );
  const addressLimiter = createMinuteLimiter(
    'requests-per-address',
    requestsPerMinute * ADDRESS_LIMIT_FACTOR
  );
  return {
    async consume(address, authorization) {
      // The token is unverified, so only the address limit bounds invalid ones.
      await consumePoint(addressLimiter, getAddressKey(address));
      if (authorization) {
        await consumePoint(sessionLimiter, getTokenHash(authorization));
      }
    },
  };
}

export function createRequestLimit(limiter: RequestLimiter): RequestHandler {
  return async ({ ip, headers }, _response, next) => {
    await limiter.consume(ip, headers.authorization);
    next();
  };
}
