import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import {
  createDatabaseIfAbsent,
  createDatabaseName,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/database.ts';
import { withClient } from './connect.ts';
import { migrateDatabase, requireCurrentSchema } from './migrate.ts';

const name = createDatabaseName('test');
const databaseUrl = getSiblingDatabaseUrl(name);
const EXPECTED_MESSAGE = `Database ${name} has pending migrations. Run "npm run db:migrate".`;

beforeEach(async () => {
  await createDatabaseIfAbsent(name);
  return () => dropDatabase(name);
});

function checkSchema() {
  return withClient(databaseUrl, requireCurrentSchema);
}

async function runQuery(text, values = []) {
  return (await withClient(databaseUrl, (client) => client.query(text, values)))
    .rows;
}

/** Applies the migrations up to and including number `lastIndex`. */
async function migrateUpTo(lastIndex) {
  const directory = await mkdtemp(path.join(tmpdir(), 'rollby-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp('migrations', directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.filter(({ idx }) => idx <= lastIndex);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await withClient(databaseUrl, (client) =>
    migrate(drizzle({ client }), { migrationsFolder: directory })
  );
}

function shiftSchemaVersion(offset) {
  return runQuery(
    'update drizzle.__drizzle_migrations set created_at = created_at + $1',
    [offset]
  );
}

test('an empty database is refused in one line', async () => {
  await expect(checkSchema()).rejects.toThrow(EXPECTED_MESSAGE);
});

test('a schema of an older release is refused', async () => {
  await migrateDatabase(databaseUrl);
  await shiftSchemaVersion(-1);

  await expect(checkSchema()).rejects.toThrow(EXPECTED_MESSAGE);
});

test('a schema of a newer release is accepted', async () => {
  await migrateDatabase(databaseUrl);
  await shiftSchemaVersion(1);

  await expect(checkSchema()).resolves.toBeUndefined();
});

test('two concurrent migrations both succeed', async () => {
  await Promise.all([
    migrateDatabase(databaseUrl),
    migrateDatabase(databaseUrl),
  ]);

  await expect(checkSchema()).resolves.toBeUndefined();
});

describe('a database at migration 0020, with a sighting of each status', () => {
  beforeEach(async () => {
    await migrateUpTo(20);
    await runQuery(`
      insert into railroads (id, reporting_mark, name) values (1, 'NS', 'Norfolk Southern');
      insert into train_symbols (id, railroad_id, code) values (1, 1, '21M');
      insert into users (created_at) values (now());
      insert into sightings (
        id, user_id, railroad_id, symbol, train_symbol_id, direction, source,
        railcam_name, lat, lng, locality, subdivision, time_zone, observed_at,
        note, visibility, status, created_at, updated_at
      )
      select
        gen_random_uuid(), users.id, 1, '21m', 1, 'E', 'railcam',
        'Iron Triangle', 41.153, -83.409, 'Fostoria, OH', 'Fostoria District', 'America/New_York', now(),
        'Late', 'public', status, now(), now()
      from users, unnest(enum_range(null::sighting_status)) as status;
    `);
  });

  test('keeps its published and hidden sightings unchanged', async () => {
    const query = `select * from sightings where status <> 'deleted' order by status`;
    const [published, hidden] = await runQuery(query);

    await migrateDatabase(databaseUrl);

    expect(await runQuery(query)).toEqual([published, hidden]);
  });

  test('loses only the text and position of its deleted sighting', async () => {
    const query = `select * from sightings where status = 'deleted'`;
    const [deleted] = await runQuery(query);

    await migrateDatabase(databaseUrl);

    expect(await runQuery(query)).toEqual([
      {
        ...deleted,
        note: null,
        symbol: null,
        train_symbol_id: null,
        railcam_name: null,
        lat: 0,
        lng: 0,
        locality: null,
        subdivision: null,
        time_zone: 'UTC',
      },
    ]);
  });
});
