import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { withClient } from '../src/db/connect.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/rollby_dev';

/** A name for a temporary database, which no concurrent run shares. */
export function createDatabaseName(purpose: string): string {
  return `rollby_${purpose}_${randomUUID().slice(0, 8)}`;
}

/** The address of another database on the dev database's server. */
export function getSiblingDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function withServerClient<Result>(
  useClient: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  return withClient(getSiblingDatabaseUrl('postgres'), useClient);
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rows } = await withServerClient((client) =>
    client.query('select from pg_database where datname = $1', [name])
  );
  return rows.length > 0;
}

export async function createDatabaseIfAbsent(
  name: string,
  templateName = 'template0'
): Promise<void> {
  if (await hasDatabase(name)) return;
  await withServerClient((client) =>
    client.query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`
    )
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await withServerClient((client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`
    )
  );
}
