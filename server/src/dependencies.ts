import type { Logger } from 'pino';

import type { Clock } from './clock.ts';
import type { Database } from './db/client.ts';
import type { IdentityProvider } from './gateways/identity/identity-provider.ts';
import type { Mailer } from './gateways/mailer.ts';
import type { PhotoStorage } from './gateways/photo-storage/photo-storage.ts';
import type { PushGateway } from './gateways/push/push-gateway.ts';
import type { RateLimiter } from './http/rate-limiter.ts';
import type { RequestLimiter } from './http/request-limit.ts';
import type { JobQueue } from './jobs/job-queue.ts';
import type { Realtime } from './realtime/realtime.ts';

/** What an entry point supplies: real in production, fake in dev and tests. */
export interface Gateways {
  readonly clock: Clock;
  readonly logger: Logger;
  readonly mailer: Mailer;
  readonly photoStorage: PhotoStorage;
  /** Only the configured providers. */
  readonly identityProviders: readonly IdentityProvider[];
  /** Defaults to delivery over the server's own sockets. */
  readonly pushGateway?: PushGateway;
}

export interface Dependencies extends Gateways {
  readonly database: Database;
  readonly jobQueue: JobQueue;
  readonly pushGateway: PushGateway;
  readonly rateLimiter: RateLimiter;
  readonly realtime: Realtime;
  readonly requestLimiter: RequestLimiter;
  /** How many reverse proxies append to `X-Forwarded-For`. */
  readonly trustedProxyCount: number;
}
