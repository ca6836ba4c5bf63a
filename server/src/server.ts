import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { delay } from 'es-toolkit';

import { createDatabase, createPool } from './db/client.ts';
import { withClient } from './db/connect.ts';
import { requireCurrentSchema } from './db/migrate.ts';
import type { Dependencies, Gateways } from './dependencies.ts';
import { createSocketPushGateway } from './gateways/push/socket.ts';
import { drainConnections } from './http/drain-connections.ts';
import { createRateLimiter } from './http/rate-limiter.ts';
import { createRequestLimiter } from './http/request-limit.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { JOBS } from './modules/index.ts';
import { OperatorError } from './operator-error.ts';
import { createRealtime } from './realtime/realtime.ts';

/** Exceeds the usual 60 s of a proxy, which must close an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** A pool of its own, so that a burst of socket events delays no request. */
const ADAPTER_POOL_SIZE = 3;
const ADAPTER_DRAIN_TIMEOUT_MS = 2000;

export interface ServerOptions {
  readonly databaseUrl: string;
  /** The connections for requests and job handlers. Defaults to 10. */
  readonly databasePoolSize?: number;
  readonly host: string;
  /** 0 selects a free port. */
  readonly port: number;
  /** Defaults to 0, which ignores `X-Forwarded-For`. */
  readonly trustedProxyCount?: number;
  /** Per session. A client address is allowed a multiple of it. */
  readonly requestsPerMinute?: number;
  readonly gateways: Gateways;
  readonly createRequestListener: (
    dependencies: Dependencies
  ) => RequestListener;
}

export interface RunningServer {
  readonly port: number;
  readonly dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then disconnects. */
  readonly close: () => Promise<void>;
}

/** Serves HTTP and sockets. The caller starts the job workers. */
export async function startServer(
  options: ServerOptions
): Promise<RunningServer> {
  const { databaseUrl, gateways, trustedProxyCount = 0 } = options;
  const { logger } = gateways;
  await withClient(databaseUrl, requireCurrentSchema);

  const pool = createPool(databaseUrl, logger, options.databasePoolSize);
  const database = createDatabase(pool);
  const jobQueue = await createJobQueue(databaseUrl, JOBS, logger);
  const adapterPool = createPool(databaseUrl, logger, ADAPTER_POOL_SIZE);
  const requestLimiter = createRequestLimiter(options.requestsPerMinute);
  const realtime = createRealtime(adapterPool, logger, {
    database,
    requestLimiter,
    trustedProxyCount,
  });
  const dependencies: Dependencies = {
    ...gateways,
    database,
    jobQueue,
    realtime,
    requestLimiter,
    trustedProxyCount,
    pushGateway:
      gateways.pushGateway ?? createSocketPushGateway(database, realtime),
    rateLimiter: createRateLimiter(pool),
  };

  const httpServer = createServer(options.createRequestListener(dependencies));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  realtime.attach(httpServer);
  await once(httpServer.listen(options.port, options.host), 'listening').catch(
    (error: Error) => {
      throw new OperatorError(`${error.message}. Check HOST and PORT.`);
    }
  );
  const address = httpServer.address();

  return {
    port: typeof address === 'object' && address ? address.port : options.port,
    dependencies,
    async close() {
      drainConnections(httpServer);
      await realtime.close();
      await jobQueue.close();
      // The adapter never releases a connection that was opening as it closed.
      await Promise.race([adapterPool.end(), delay(ADAPTER_DRAIN_TIMEOUT_MS)]);
      await pool.end();
    },
  };
}
