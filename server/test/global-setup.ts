import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfAbsent,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../dev/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function setUpTemplateDatabase(project: TestProject) {
  const name = `rollby_template_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfAbsent(name);
  await migrateDatabase(getSiblingDatabaseUrl(name));
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
