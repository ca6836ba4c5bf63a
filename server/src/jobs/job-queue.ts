import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import { CONNECTION_OPTIONS, type Database } from '../db/client.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from './define-job.ts';

/** A job whose process died is retried after about two of these intervals. */
const HEARTBEAT_SECONDS = 10;

const QUEUE_OPTIONS = {
  notify: true,
  retryLimit: 20,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 3600,
  heartbeatSeconds: HEARTBEAT_SECONDS,
  expireInSeconds: 120,
  deleteAfterSeconds: 3600,
};

export interface JobQueue {
  /** Adds a job that becomes visible when `transaction` commits. */
  readonly enqueue: <Payload extends object>(
    transaction: Database,
    job: Job<Payload>,
    payload: Payload
  ) => Promise<void>;
  /** Starts processing queued and scheduled jobs in this process. */
  readonly startWorkers: (dependencies: Dependencies) => Promise<void>;
  readonly close: () => Promise<void>;
}

export async function createJobQueue(
  databaseUrl: string,
  jobs: readonly Job[],
  logger: Logger
): Promise<JobQueue> {
  const boss = new PgBoss({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: 3,
    useListenNotify: true,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
  });
  boss.on('error', (err) => logger.error({ err }, 'Job queue error'));
  await boss.start();
  for (const job of jobs) await boss.createQueue(job.name, QUEUE_OPTIONS);

  async function startWorker(
    job: Job,
    dependencies: Dependencies
  ): Promise<void> {
    if (job.cron) await boss.schedule(job.name, job.cron);
    const workOptions = {
      notifyPollingIntervalSeconds: 2,
      burstWhenBatchFull: true,
    };
    await boss.work(job.name, workOptions, async ([queuedJob]) => {
      await job.run(dependencies, queuedJob?.data).catch((err: unknown) => {
        logger.error({ err, job: job.name }, 'Job failed');
        // pg-boss stores the error, and the original can hold user data.
        throw new Error(`Job ${job.name} failed`);
      });
    });
  }

  return {
    async enqueue(transaction, job, payload) {
      await boss.send(job.name, payload, { db: fromDrizzle(transaction, sql) });
    },
    async startWorkers(dependencies) {
      for (const job of jobs) await startWorker(job, dependencies);
    },

    close: () => boss.stop(),
  };
}
