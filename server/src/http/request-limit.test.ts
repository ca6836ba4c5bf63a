import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { createUser } from '../../test/factories.ts';
import { useTestServer } from '../../test/test-server.ts';
import { connectSocket } from '../../test/test-socket.ts';

// Each allows 1 request a minute per session, and so 10 per client address.
// The counts persist across tests, so each test has an address of its own.
const proxiedServer = useTestServer({
  requestsPerMinute: 1,
  trustedProxyCount: 1,
});
const directServer = useTestServer(
  { requestsPerMinute: 1 },
  proxiedServer.databaseUrl
);

function sendRequest(forwardedFor, user?, server = proxiedServer) {
  const client = user
    ? server.guest.auth(user.token, { type: 'bearer' })
    : server.guest;
  return client.get('/health').set('X-Forwarded-For', forwardedFor);
}

function sendHandshake(forwardedFor, user?, server = proxiedServer) {
  return connectSocket(server, user, { 'X-Forwarded-For': forwardedFor });
}

function exhaustAddress(forwardedFor, server = proxiedServer) {
  return Promise.all(
    range(10).map(() => sendRequest(forwardedFor, null, server).expect(200))
  );
}

describe('an HTTP request', () => {
  test("past the session's limit is a 429", async () => {
    const user = await createUser(proxiedServer);
    await sendRequest('192.0.2.1', user).expect(200);

    const response = await sendRequest('192.0.2.1', user).expect(429);

    expect(response.body).toEqual({
      code: 'rate_limited',
      message: 'requests-per-session allows 1 requests per 60 s',
    });
  });

  test('past a limit has a Retry-After header', async () => {
    await exhaustAddress('192.0.2.8');

    const response = await sendRequest('192.0.2.8').expect(429);

    expect(range(1, 61)).toContain(Number(response.headers['retry-after']));
  });

  test('does not count toward another session at its address', async () => {
    await sendRequest('192.0.2.2', await createUser(proxiedServer)).expect(200);

    await sendRequest('192.0.2.2', await createUser(proxiedServer)).expect(200);
  });

  test('with an invalid token counts toward its address', async () => {
    await Promise.all(
      range(10).map((index) =>
        sendRequest('192.0.2.3', { token: `${index}` }).expect(401)
      )
    );

    await sendRequest('192.0.2.3', { token: 'another' }).expect(429);
  });

  test('does not count toward another forwarded address', async () => {
    await exhaustAddress('192.0.2.4');

    await sendRequest('192.0.2.5').expect(200);
  });

  test('counts toward its IPv6 prefix', async () => {
    await exhaustAddress('2001:db8::1');

    await sendRequest('2001:db8::2').expect(429);
  });

  test('cannot prepend another address', async () => {
    await exhaustAddress('192.0.2.6');

    await sendRequest('192.0.2.7, 192.0.2.6').expect(429);
  });
});

describe('a socket handshake', () => {
  test("counts toward its session's limit", async () => {
    const user = await createUser(proxiedServer);
    await sendHandshake('198.51.100.1', user);

    await sendRequest('198.51.100.1', user).expect(429);
  });

  test("is refused past its address's limit", async () => {
    await Promise.all(range(10).map(() => sendHandshake('198.51.100.2')));

    await expect(sendHandshake('198.51.100.2')).rejects.toThrow('rate_limited');
  });

  test('does not count toward another forwarded address', async () => {
    await Promise.all(range(10).map(() => sendHandshake('198.51.100.3')));

    const { socket } = await sendHandshake('198.51.100.4');

    expect(socket.connected).toBe(true);
  });

  test('cannot prepend another address', async () => {
    await exhaustAddress('198.51.100.5');

    await expect(sendHandshake('198.51.100.6, 198.51.100.5')).rejects.toThrow(
      'rate_limited'
    );
  });
});

describe('without a trusted proxy', () => {
  // Every request has the loopback address, so the tests share its count.
  beforeAll(() => exhaustAddress('203.0.113.1', directServer));

  test('an HTTP request ignores X-Forwarded-For', async () => {
    await sendRequest('203.0.113.2', null, directServer).expect(429);
  });

  test('a socket handshake ignores X-Forwarded-For', async () => {
    await expect(
      sendHandshake('203.0.113.2', null, directServer)
    ).rejects.toThrow('rate_limited');
  });
});
