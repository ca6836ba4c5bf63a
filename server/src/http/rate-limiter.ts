import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimits } from '../db/schema/infrastructure.ts';
import { commonErrors } from './errors.ts';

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
      const key = createHash('sha256').update(subject).digest('base64url');
      try {
        await getLimiter(limit).consume(key);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw commonErrors.create(
          'rate_limited',
          `${limit.name} allows ${limit.maxCount} requests per ${limit.windowSeconds} s`
        );
      }
    },
  };
}
