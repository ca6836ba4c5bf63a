import { PgBoss } from 'pg-boss';

import type { Dependencies } from '../src/dependencies.ts';
import { JOBS } from '../src/modules/index.ts';

async function drainQueues(boss: PgBoss, dependencies: Dependencies) {
  for (const job of JOBS) {
    const [queuedJob] = await boss.fetch(job.name);
    if (!queuedJob) continue;
    await job.run(dependencies, queuedJob.data);
    await boss.complete(job.name, queuedJob.id);
    return drainQueues(boss, dependencies);
  }
}

/** Runs each queued job once, without workers. Rejects if one fails. */
export async function runQueuedJobs(
  databaseUrl: string,
  dependencies: Dependencies
) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 1,
    migrate: false,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  await drainQueues(boss, dependencies).finally(() => boss.stop());
}
