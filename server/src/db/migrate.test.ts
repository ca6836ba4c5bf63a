import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/database.ts';
import { withClient } from './connect.ts';
import { migrateDatabase, requireCurrentSchema } from './migrate.ts';

const name = `rollby_test_${randomUUID().slice(0, 8)}`;
const databaseUrl = getSiblingDatabaseUrl(name);
const EXPECTED_MESSAGE = `Database ${name} has pending migrations. Run "npm run db:migrate".`;

beforeEach(async () => {
  await createDatabaseIfAbsent(name);
  return () => dropDatabase(name);
});

function checkSchema() {
  return withClient(databaseUrl, requireCurrentSchema);
}

function shiftSchemaVersion(offset) {
  return withClient(databaseUrl, (client) =>
    client.query(
      'update drizzle.__drizzle_migrations set created_at = created_at + $1',
      [offset]
    )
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
