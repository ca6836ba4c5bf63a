import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name))
  ).find(existsSync);
}

export default defineConfig({
  globalSetup: './e2e/support/export-web.ts',
  // The tests share one database, and software WebGL takes a whole core.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  webServer: {
    name: 'server',
    cwd: 'server',
    env: { FORCE_COLOR: '0' },
    command: 'node --import tsx dev/e2e-main.ts ../dev/dist',
    // Playwright stores each named group as an environment variable.
    wait: {
      stdout:
        /api=(?<e2e_api_url>\S+) web=(?<e2e_web_url>\S+) database=(?<e2e_database_url>\S+)/,
    },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
