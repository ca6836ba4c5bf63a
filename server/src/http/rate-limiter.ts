import { getTableName } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { Pool } from 'pg';
import {
  type RateLimiterAbstract,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema/infrastructure.ts';
import { hashSecret } from '../hash-secret.ts';
import { RateLimitError } from './errors.ts';

export interface RateLimit {
  readonly name: string;
  readonly maxCount: number;
  readonly windowSeconds: number;
}

export interface RateLimiter {
  /**
   * Counts one use of `limit` by `subject`, across all server processes.
   *
   * @throws HttpError `rate_limited` when the window's count is used up.
   */
  readonly consume: (limit: RateLimit, subject: string) => Promise<void>;
}

/** @throws RateLimitError when `key` has no points left in its window. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(
      `${limiter.keyPrefix} allows ${limiter.points} requests per ${limiter.duration} s`,
      Math.ceil(error.msBeforeNext / 1000)
    );
  }
}

export function createRateLimiter(pool: Pool): RateLimiter {
  const getLimiter = memoize(
    (limit: RateLimit) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSeconds,
      }),
    { getCacheKey: (limit) => limit.name }
  );

  return {
    async consume(limit, subject) {
      // The hash keeps emails and client addresses out of the table.
      const key = hashSecret(subject);
      await consumePoint(getLimiter(limit), key);
    },
  };
}
