/**
 * Installs the built server as an operator does, without `dev/`, `test/` and
 * the development dependencies, then runs it and the operator commands.
 */
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import {
  createDatabaseIfAbsent,
  createDatabaseName,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../dev/database.ts';

const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'dist',
  'src',
  'migrations',
  'data',
];

const databaseName = createDatabaseName('release');
const directory = await mkdtemp(path.join(tmpdir(), 'rollby-release-'));
const options = {
  cwd: directory,
  env: {
    ...process.env,
    DATABASE_URL: getSiblingDatabaseUrl(databaseName),
    HOST: '127.0.0.1',
    PORT: '0',
    PHOTO_DIRECTORY: path.join(directory, 'photos'),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'rollby@example.com',
  },
};

function runNpm(...commandArguments: string[]) {
  console.log('npm', ...commandArguments);
  return promisify(execFile)('npm', ['--silent', ...commandArguments], options);
}

async function checkCommands() {
  await assert.rejects(runNpm('start'), {
    stderr: `Database ${databaseName} has pending migrations. Run "npm run db:migrate".\n`,
  });
  await runNpm('run', 'db:migrate');
  await runNpm('run', 'import:catalog');
  await runNpm('run', 'import:railroads', '--', 'data/railroads.csv');
  await assert.rejects(runNpm('run', 'import:tracks'), { stderr: /^Usage/ });
  for (const script of ['grant-moderator', 'revoke-moderator']) {
    await assert.rejects(runNpm('run', script, '--', 'a@example.com'), {
      stderr: /^No account has the email/,
    });
  }
}

async function checkServer() {
  const server = spawn(process.execPath, ['dist/main.js'], {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  try {
    const [line] = await Promise.race([
      once(createInterface(server.stdout), 'line'),
      exit,
    ]);
    const url = `http://127.0.0.1:${JSON.parse(line).port}`;
    assert.equal((await fetch(`${url}/health`)).status, 200);
    assert.equal(
      (await fetch(`${url}/dev/login`, { method: 'POST' })).status,
      404
    );
  } finally {
    server.kill('SIGTERM');
  }
  assert.deepEqual(await exit, [0, null]);
}

try {
  await createDatabaseIfAbsent(databaseName);
  for (const name of RELEASE_PATHS) {
    await cp(name, path.join(directory, name), { recursive: true });
  }
  await runNpm('ci', '--omit=dev');
  await checkCommands();
  await checkServer();
  console.log('The release runs without development files.');
} finally {
  await dropDatabase(databaseName);
  await rm(directory, { recursive: true });
}
