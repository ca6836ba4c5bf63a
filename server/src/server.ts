import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { createDatabase, createPool } from './db/client.ts';
import { withClient } from './db/connect.ts';
import type { Dependencies, Gateways } from './dependencies.ts';
import { createSocketPushGateway } from './gateways/push/socket.ts';
import { createRateLimiter } from './http/rate-limiter.ts';
import { createJobQueue } from './jobs/job-queue.ts';
import { MODULES } from './modules/index.ts';
import { createRealtime } from './realtime/realtime.ts';

export interface ServerOptions {
  readonly databaseUrl: string;
  readonly host: string;
  /** 0 selects a free port. */
  readonly port: number;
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
  const { databaseUrl, gateways } = options;
  const { logger } = gateways;
  await withClient(databaseUrl, (client) => client.query('select 1'));

  const pool = createPool(databaseUrl, logger);
  const database = createDatabase(pool);
  const jobs = MODULES.flatMap((module) => module.jobs ?? []);
  const jobQueue = await createJobQueue(databaseUrl, jobs, logger);
  const realtime = createRealtime(pool, database, logger);
  const dependencies: Dependencies = {
    ...gateways,
    database,
    jobQueue,
    realtime,
    pushGateway:
      gateways.pushGateway ?? createSocketPushGateway(database, realtime),
    rateLimiter: createRateLimiter(pool),
  };

  const httpServer = createServer(options.createRequestListener(dependencies));
  realtime.attach(httpServer);
  await once(httpServer.listen(options.port, options.host), 'listening');
  const address = httpServer.address();

  return {
    port: typeof address === 'object' && address ? address.port : options.port,
    dependencies,
    async close() {
      await realtime.close();
      await jobQueue.close();
      await pool.end();
    },
  };
}
