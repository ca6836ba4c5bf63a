import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './test/global-setup.ts',
    include: ['{src,dev,test}/**/*.test.ts'],
    // A test server holds up to 17 of PostgreSQL's default 100 connections, and
    // some test files run two.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
