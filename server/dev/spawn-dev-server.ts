import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { OperatorError } from '../src/operator-error.ts';
import { getSiblingDatabaseUrl } from './database.ts';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const READY_PATTERN = /ready at http:\/\/localhost:(\d+)/;

export interface DevServerProcess {
  readonly url: string;
  readonly stopProcess: () => Promise<void>;
}

/** Starts the dev entry on a free port, and resolves once it has seeded. */
export function spawnDevServer(
  databaseName: string,
  photoDirectory: string
): Promise<DevServerProcess> {
  const child = spawn(process.execPath, [...process.execArgv, MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: getSiblingDatabaseUrl(databaseName),
      PHOTO_DIRECTORY: photoDirectory,
    },
  });
  const exit = once(child, 'exit');

  async function stopProcess(): Promise<void> {
    child.kill();
    await exit;
  }

  return new Promise((resolve, reject) => {
    void exit.then(() =>
      reject(new OperatorError('The dev server exited during start-up'))
    );
    createInterface(child.stdout).on('line', (line) => {
      const port = READY_PATTERN.exec(line)?.[1];
      if (port) resolve({ url: `http://127.0.0.1:${port}`, stopProcess });
      else if (!line.startsWith('Mail to')) console.error(line);
    });
  });
}
