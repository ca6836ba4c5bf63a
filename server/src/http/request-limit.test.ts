import { range } from 'es-toolkit';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../test/factories.ts';
import { useTestServer } from '../../test/test-server.ts';
import { createApp } from '../app.ts';

const server = useTestServer();

/** Allows 1 request a minute per session, and so 10 per client address. */
function createLimitedClient(trustedProxyCount = 0) {
  const app = createApp(server.dependencies, {
    requestsPerMinute: 1,
    trustedProxyCount,
  });
  return {
    getAsUser: (user) =>
      supertest(app).get('/health').auth(user.token, { type: 'bearer' }),
    getAsGuest: (forwardedFor) =>
      supertest(app).get('/health').set('X-Forwarded-For', forwardedFor),
  };
}

function exhaustAddress(client, forwardedFor) {
  return Promise.all(
    range(10).map(() => client.getAsGuest(forwardedFor).expect(200))
  );
}

test("a session's request past the limit is a 429 with Retry-After", async () => {
  const client = createLimitedClient();
  const user = await createUser(server);
  await client.getAsUser(user).expect(200);

  const response = await client.getAsUser(user).expect(429);

  expect(response.body).toEqual({
    code: 'rate_limited',
    message: 'requests-per-session allows 1 requests per 60 s',
  });
  expect(range(1, 61)).toContain(Number(response.headers['retry-after']));
});

test('sessions at one client address count separately', async () => {
  const client = createLimitedClient();
  await client.getAsUser(await createUser(server)).expect(200);

  await client.getAsUser(await createUser(server)).expect(200);
});

test('invented tokens count toward the client address', async () => {
  const client = createLimitedClient();
  await Promise.all(
    range(10).map((index) =>
      client.getAsUser({ token: `${index}` }).expect(401)
    )
  );

  await client.getAsUser({ token: 'another' }).expect(429);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  const client = createLimitedClient();
  await exhaustAddress(client, '192.0.2.1');

  await client.getAsGuest('192.0.2.2').expect(429);
});

describe('behind one proxy', () => {
  test('each forwarded address has its own count', async () => {
    const client = createLimitedClient(1);
    await exhaustAddress(client, '192.0.2.1');

    await client.getAsGuest('192.0.2.2').expect(200);
  });

  test('an address that the client prepends is ignored', async () => {
    const client = createLimitedClient(1);
    await exhaustAddress(client, '192.0.2.1');

    await client.getAsGuest('192.0.2.2, 192.0.2.1').expect(429);
  });
});
