import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';

import { createRecordingMailer } from '../dev/recording-mailer.ts';
import { createApp } from '../src/app.ts';
import type { Gateways } from '../src/dependencies.ts';
import { createDiskPhotoStorage } from '../src/gateways/photo-storage/disk.ts';
import { createLogger } from '../src/logger.ts';
import {
  type RunningServer,
  type ServerOptions,
  startServer,
} from '../src/server.ts';
import { createFakeClock, TEST_START_TIME } from './fake-clock.ts';
import { runQueuedJobs } from './queued-jobs.ts';
import { resetDatabase, useTestDatabase } from './test-database.ts';

type TestServerOptions = Partial<Gateways> &
  Pick<ServerOptions, 'requestsPerMinute' | 'trustedProxyCount'>;

export type TestServer = ReturnType<typeof useTestServer>;

/**
 * Runs the real server for a test file, on a database that is reset before
 * each test. Jobs wait until the test calls `runJobs`.
 *
 * @param databaseUrl - Another test server's, to run two side by side.
 */
export function useTestServer(
  { requestsPerMinute, trustedProxyCount, ...gateways }: TestServerOptions = {},
  databaseUrl = useTestDatabase()
) {
  const clock = createFakeClock();
  const mailer = createRecordingMailer();
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'rollby-photos-'));
  let server: RunningServer;

  beforeAll(async () => {
    server = await startServer({
      databaseUrl,
      host: '127.0.0.1',
      port: 0,
      requestsPerMinute,
      trustedProxyCount,
      gateways: {
        clock,
        mailer,
        logger: createLogger('error'),
        photoStorage: createDiskPhotoStorage(photoDirectory),
        identityProviders: [],
        ...gateways,
      },
      createRequestListener: createApp,
    });
  });

  beforeEach(async () => {
    clock.set(TEST_START_TIME);
    mailer.sentMails.length = 0;
    await resetDatabase(server.dependencies.database);
  });

  afterAll(async () => {
    await server.close();
    await rm(photoDirectory, { recursive: true });
  });

  return {
    clock,
    mailer,
    databaseUrl,
    photoDirectory,
    get url() {
      return `http://127.0.0.1:${server.port}`;
    },
    get dependencies() {
      return server.dependencies;
    },
    get database() {
      return server.dependencies.database;
    },
    /** An HTTP client without a token. */
    get guest() {
      return supertest.agent(this.url);
    },
    /** The sign-in code of the latest mail. */
    getLatestCode: () => mailer.sentMails.at(-1)?.text.match(/\d{6}/)?.[0],
    runJobs: () => runQueuedJobs(databaseUrl, server.dependencies),
  };
}
