import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { createDatabaseIfAbsent, dropDatabase } from './database.ts';
import { spawnDevServer } from './spawn-dev-server.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const TEMPLATE_DIRECTORY = join(SERVER_DIRECTORY, '.data/e2e-template');
const INPUT_DIRECTORIES = ['migrations', 'data', 'dev/seed'];

export interface SeedTemplate {
  readonly databaseName: string;
  readonly photoDirectory: string;
}

async function hashSeedInputs(): Promise<string> {
  const { SEED_TRACK_FILE, SEED_PHOTO_DIRECTORY } = process.env;
  const hash = createHash('sha256').update(
    `${SEED_TRACK_FILE} ${SEED_PHOTO_DIRECTORY}`
  );
  for (const directory of INPUT_DIRECTORIES) {
    const entries = await readdir(join(SERVER_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    });
    for (const entry of entries.filter((item) => item.isFile())) {
      hash.update(await readFile(join(entry.parentPath, entry.name)));
    }
  }
  return hash.digest('hex');
}

/** This checkout's seeded database, which is rebuilt when its inputs change. */
export async function prepareSeedTemplate(): Promise<SeedTemplate> {
  const checkoutHash = createHash('sha256')
    .update(SERVER_DIRECTORY)
    .digest('hex');
  const databaseName = `rollby_e2e_template_${checkoutHash.slice(0, 8)}`;
  const photoDirectory = join(TEMPLATE_DIRECTORY, 'photos');
  const stampPath = join(TEMPLATE_DIRECTORY, await hashSeedInputs());

  if (existsSync(stampPath)) {
    // If the database was dropped, the dev server seeds each copy instead.
    await createDatabaseIfAbsent(databaseName);
  } else {
    await dropDatabase(databaseName);
    await rm(TEMPLATE_DIRECTORY, { recursive: true, force: true });
    await mkdir(photoDirectory, { recursive: true });
    const server = await spawnDevServer(databaseName, photoDirectory);
    await server[Symbol.asyncDispose]();
    await writeFile(stampPath, '');
  }
  return { databaseName, photoDirectory };
}
