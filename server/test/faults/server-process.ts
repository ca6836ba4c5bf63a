import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import supertest from 'supertest';
import { beforeEach, onTestFinished, vi } from 'vitest';

import { type TestServer, useTestServer } from '../test-server.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Only a failing test waits this long. */
export const WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

/**
 * A server inside the test, without job workers. Its clock stays at the real
 * time of each test's start. It creates the rows, and is a second process
 * beside {@link startServerProcess}.
 */
export function usePeerServer() {
  vi.setConfig({ testTimeout: 300_000 });
  const server = useTestServer();
  beforeEach(() => server.clock.set(new Date()));
  return server;
}

async function spawnServer(environment: Record<string, string | undefined>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const stopProcess = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exitCode;
  };
  onTestFinished(() => stopProcess('SIGKILL'));

  const logEntries: { msg?: string; port?: number }[] = [];
  createInterface(child.stdout).on('line', (line) =>
    logEntries.push(JSON.parse(line))
  );
  const waitForLogEntry = (message: string) =>
    vi.waitUntil(() => {
      const entry = logEntries.find(({ msg }) => msg === message);
      if (entry || child.exitCode === null) return entry;
      throw new Error(`The server exited with code ${child.exitCode}`);
    }, WAIT_OPTIONS);

  const { port } = await waitForLogEntry('Server started');
  return {
    url: `http://127.0.0.1:${port}`,
    logEntries,
    waitForLogEntry,
    stopProcess,
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry on `peer`'s database until the test finishes. */
export async function startServerProcess(peer: TestServer, settings = {}) {
  const environment = {
    DATABASE_URL: peer.databaseUrl,
    DATABASE_POOL_SIZE: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    PHOTO_DIRECTORY: peer.photoDirectory,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'rollby@example.com',
    ...settings,
  };
  const serverProcess = {
    ...(await spawnServer(environment)),
    /** Replaces a stopped process with one on another port. */
    async restart() {
      Object.assign(serverProcess, await spawnServer(environment));
    },
    createClient(user?: { token: string }) {
      const client = supertest.agent(serverProcess.url);
      return user ? client.auth(user.token, { type: 'bearer' }) : client;
    },
  };
  return serverProcess;
}
