// Starts the server's dev entry, then Expo. When one ends, so does the other.
import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLYFILL_URL = new URL('promise-with-resolvers.mjs', import.meta.url);
const READY_PATTERN = /ready at http:\/\/localhost:(\d+)/;

const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill());
}

function trackChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopChildren();
  });
}

function startServer(onReady: (port: string) => void): void {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  trackChild(server);
  createInterface(server.stdout).on('line', (line) => {
    console.log(line);
    const port = READY_PATTERN.exec(line)?.[1];
    if (port) onReady(port);
  });
}

function startExpo(apiPort: string): void {
  trackChild(
    spawn(
      process.execPath,
      [
        '--import',
        POLYFILL_URL.href,
        EXPO_CLI_PATH,
        'start',
        ...process.argv.slice(2),
      ],
      {
        cwd: 'dev',
        stdio: 'inherit',
        env: {
          EXPO_OFFLINE: '1',
          ...process.env,
          EXPO_PUBLIC_DEV_API_PORT: apiPort,
        },
      }
    )
  );
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
startServer(startExpo);
