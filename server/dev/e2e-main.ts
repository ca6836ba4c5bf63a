// The entry point of the end-to-end tests. It runs the dev server on a
// temporary copy of a seeded database, and serves the app's web export.
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import express from 'express';

import { runCommand } from '../src/cli/run-command.ts';
import { waitForShutdownSignal } from '../src/shutdown-signal.ts';
import {
  createDatabaseIfAbsent,
  createDatabaseName,
  dropDatabase,
  getSiblingDatabaseUrl,
} from './database.ts';
import { listenOnLoopback } from './listen.ts';
import { prepareSeedTemplate } from './seed-template.ts';
import { spawnDevServer } from './spawn-dev-server.ts';

async function serveWebExport(directory: string): Promise<string> {
  const app = express()
    .use(express.static(directory))
    .use((_request, response) =>
      response.sendFile('index.html', { root: directory })
    );
  return `http://${await listenOnLoopback(createServer(app).unref())}`;
}

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const template = await prepareSeedTemplate();
  const databaseName = createDatabaseName('e2e');
  const photoDirectory = await mkdtemp(join(tmpdir(), 'rollby-photos-'));
  try {
    await createDatabaseIfAbsent(databaseName, template.databaseName);
    await cp(template.photoDirectory, photoDirectory, { recursive: true });
    await using server = await spawnDevServer(databaseName, photoDirectory);
    const webUrl = await serveWebExport(resolve(process.argv[2] ?? '.'));
    console.log(
      `api=${server.url} web=${webUrl} database=${getSiblingDatabaseUrl(databaseName)}`
    );
    await shutdownSignal;
  } finally {
    await dropDatabase(databaseName);
    await rm(photoDirectory, { recursive: true });
  }
});
