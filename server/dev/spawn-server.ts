import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { OperatorError } from '../src/operator-error.ts';

export const HOST = '127.0.0.1';

/** Disposing stops the process. */
export interface ServerProcess extends AsyncDisposable {
  readonly url: string;
  readonly pid: number | undefined;
}

interface SpawnOptions {
  readonly nodeArguments: readonly string[];
  readonly environment: NodeJS.ProcessEnv;
  /** Matches the output line that reports the port, and captures the port. */
  readonly portPattern: RegExp;
  /** Receives the other output lines. Without it, they are discarded. */
  readonly onOutputLine?: (line: string) => void;
}

/** Starts a server on a free loopback port, and resolves once it listens. */
export async function spawnServer({
  nodeArguments,
  environment,
  portPattern,
  onOutputLine,
}: SpawnOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...environment, HOST, PORT: '0' },
  });
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);

  const port = await new Promise<string>((resolve, reject) => {
    void exit.then(() =>
      reject(
        new OperatorError(`${nodeArguments.at(-1)} exited during start-up`)
      )
    );
    lines.on('line', (line) => {
      const digits = portPattern.exec(line)?.[1];
      if (digits) resolve(digits);
      else onOutputLine?.(line);
    });
  });

  if (!onOutputLine) {
    // Drains the pipe without parsing it, which would slow a benchmark's client.
    lines.close();
    child.stdout.resume();
  }

  return {
    url: `http://${HOST}:${port}`,
    pid: child.pid,
    async [Symbol.asyncDispose]() {
      child.kill();
      await exit;
    },
  };
}
