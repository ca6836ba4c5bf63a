import { sql } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { createUser, FOSTORIA } from '../test/factories.ts';
import { useTestServer } from '../test/test-server.ts';
import { createLogger } from './logger.ts';

const EMAIL = 'casey@example.com';
const HOME = { homeLat: 41.15731, homeLng: -83.41692 };

const lines: string[] = [];
const logger = createLogger('info', { write: (line) => lines.push(line) });
const server = useTestServer({ logger });

beforeEach(() => {
  lines.length = 0;
});

/** The last request's line follows its response, so this waits for it. */
async function getLog(lastPath) {
  await vi.waitUntil(() => lines.join().includes(`"${lastPath}"`), 5000);
  return lines.join('');
}

/** PostgreSQL's error then holds the whole refused row. */
async function refuseUserWrites() {
  await server.database.execute(
    sql`alter table users add constraint refuse_writes check (false) not valid`
  );
  onTestFinished(async () => {
    await server.database.execute(
      sql`alter table users drop constraint refuse_writes`
    );
  });
}

test('a sign-in logs no email, code or token', async () => {
  await server.guest.post('/auth/email-code').send({ email: EMAIL });
  const code = server.getLatestCode();
  const { body } = await server.guest
    .post('/auth/verify')
    .send({ email: EMAIL, code })
    .expect(200);
  await server.guest.get('/me').auth(body.token, { type: 'bearer' });

  expect(await getLog('/me')).not.toMatch(
    new RegExp(`casey|\\b${code}\\b|${body.token}`)
  );
});

test('a request logs no query string', async () => {
  await server.guest.get('/locality').query(FOSTORIA).expect(200);

  expect(await getLog('/locality')).not.toContain('41.153');
});

test('a failed statement logs its cause, but no parameter or row', async () => {
  const user = await createUser(server, { email: EMAIL });
  await refuseUserWrites();

  await user.client.patch('/me').send(HOME).expect(500);

  const log = await getLog('/me');
  expect(log).toContain('refuse_writes');
  expect(log).not.toMatch(new RegExp(`casey|41\\.157|83\\.416|${user.token}`));
});

test('a data exception logs its SQLSTATE, but not the refused value', async () => {
  const err = await server.database
    .execute(sql`select ${EMAIL}::uuid`)
    .catch((error) => error);

  logger.error({ err });

  expect(lines[0]).toContain('22P02');
  expect(lines[0]).not.toContain('casey');
});

test('a malformed body is not logged', async () => {
  await server.guest
    .post('/auth/verify')
    .type('json')
    .send(`{"email":${EMAIL}}`)
    .expect(400);

  expect(await getLog('/auth/verify')).not.toContain('casey');
});
