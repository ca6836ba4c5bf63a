import { fileURLToPath } from 'node:url';

import { getSiblingDatabaseUrl } from './database.ts';
import { type ServerProcess, spawnServer } from './spawn-server.ts';

const MAIN_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const READY_PATTERN = /ready at http:\/\/localhost:(\d+)/;

/** Starts the dev entry on a free port, and resolves once it has seeded. */
export function spawnDevServer(
  databaseName: string,
  photoDirectory: string
): Promise<ServerProcess> {
  return spawnServer({
    nodeArguments: [...process.execArgv, MAIN_PATH],
    environment: {
      ...process.env,
      DATABASE_URL: getSiblingDatabaseUrl(databaseName),
      PHOTO_DIRECTORY: photoDirectory,
    },
    portPattern: READY_PATTERN,
    onOutputLine(line) {
      if (!line.startsWith('Mail to')) console.error(line);
    },
  });
}
