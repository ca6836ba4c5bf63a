import type { z } from 'zod';

import type { Dependencies } from '../dependencies.ts';

/** A job can run more than once, so its handler must be idempotent. */
export interface Job<Payload = unknown> {
  readonly name: string;
  readonly schema?: z.ZodType<Payload>;
  readonly cron?: string;
  readonly run: (dependencies: Dependencies, data?: unknown) => Promise<void>;
}

/** Declares a job that {@link JobQueue.enqueue} starts. */
export function defineJob<Payload extends object>(job: {
  readonly name: string;
  readonly schema: z.ZodType<Payload>;
  readonly handler: (
    payload: Payload,
    dependencies: Dependencies
  ) => Promise<void>;
}): Job<Payload> {
  const { name, schema, handler } = job;
  return {
    name,
    schema,
    run: (dependencies, data) => handler(schema.parse(data), dependencies),
  };
}

/** Declares a job that one of the server processes runs on a cron schedule. */
export function defineScheduledJob(job: {
  readonly name: string;
  readonly cron: string;
  readonly handler: (dependencies: Dependencies) => Promise<void>;
}): Job {
  const { name, cron, handler } = job;
  return { name, cron, run: handler };
}
