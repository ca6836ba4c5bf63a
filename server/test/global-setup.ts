import type { TestProject } from 'vitest/node';

import {
  createDatabaseIfAbsent,
  createDatabaseName,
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
  const name = createDatabaseName('template');
  await createDatabaseIfAbsent(name);
  await migrateDatabase(getSiblingDatabaseUrl(name));
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
