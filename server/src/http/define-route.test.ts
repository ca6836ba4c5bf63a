import express from 'express';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';

import { createUser } from '../../test/factories.ts';
import { useTestServer } from '../../test/test-server.ts';
import { createLogger } from '../logger.ts';
import { defineRoute } from './define-route.ts';
import { createErrorHandler } from './error-handler.ts';

const server = useTestServer();
const nameSchema = z.object({ name: z.string() });

/** Serves one route that is made of `definition`, and starts a POST to it. */
function postToRoute(definition) {
  const route = defineRoute({
    access: 'guest',
    handler: async ({ body }) => body,
    ...definition,
  });
  const app = express()
    .post('/', route.createHandler(server.dependencies))
    .use(createErrorHandler(createLogger('silent')));
  return supertest(app).post('/');
}

describe('input', () => {
  test('an invalid field is named in a 400', async () => {
    const { status, body } = await postToRoute({ body: nameSchema }).send({
      name: 7,
    });
    expect([status, body.code, Object.keys(body.fields)]).toEqual([
      400,
      'invalid_input',
      ['name'],
    ]);
  });

  test('an undeclared field does not reach the handler', async () => {
    const { body } = await postToRoute({
      body: nameSchema,
      response: z.any(),
    }).send({ name: 'Casey', role: 'moderator' });
    expect(body).toEqual({ name: 'Casey' });
  });

  test('a missing body is a 400', async () => {
    expect((await postToRoute({ body: nameSchema })).status).toBe(400);
  });

  test('malformed JSON is a 400', async () => {
    const response = await postToRoute({ body: nameSchema })
      .type('json')
      .send('{"name":');
    expect(response.status).toBe(400);
  });

  test('a body over 64 KiB is a 413', async () => {
    const response = await postToRoute({ body: nameSchema }).send({
      name: 'x'.repeat(65_536),
    });
    expect(response.status).toBe(413);
  });
});

describe('output', () => {
  test('an undeclared field is stripped', async () => {
    const handler = async () => ({ name: 'Casey', homeLat: 41 });
    const { body } = await postToRoute({ response: nameSchema, handler });
    expect(body).toEqual({ name: 'Casey' });
  });

  test('a route without a response schema answers 204', async () => {
    expect((await postToRoute({})).status).toBe(204);
  });

  test('a refusal forbids caching', async () => {
    const { headers } = await postToRoute({ access: 'member' }).expect(401);
    expect(headers['cache-control']).toBe('no-store');
  });

  test("an unexpected error's message stays on the server", async () => {
    const { body } = await postToRoute({
      handler: () => Promise.reject(new Error('secret')),
    });
    expect(body).toEqual({
      code: 'internal_error',
      message: 'The request failed',
    });
  });
});

describe('access', () => {
  test.each([
    ['guest', 204],
    ['account', 401],
    ['member', 401],
    ['moderator', 401],
  ])('level %s answers a guest with %i', async (access, status) => {
    expect((await postToRoute({ access })).status).toBe(status);
  });

  test('an unknown token is refused even at level guest', async () => {
    const response = await postToRoute({}).auth('unknown', { type: 'bearer' });
    expect(response.status).toBe(401);
  });

  test.each([
    ['account', { handle: null, suspendedAt: new Date(0) }],
    ['member', {}],
    ['moderator', { role: 'moderator' }],
  ])('level %s admits %j', async (access, values) => {
    const { token } = await createUser(server, values);
    const response = await postToRoute({ access }).auth(token, {
      type: 'bearer',
    });
    expect(response.status).toBe(204);
  });

  test.each([
    ['member', { handle: null }, 'handle_required'],
    ['member', { suspendedAt: new Date(0) }, 'account_suspended'],
    ['member', { deletionRequestedAt: new Date(0) }, 'deletion_pending'],
    ['moderator', {}, 'forbidden'],
    [
      'moderator',
      { role: 'moderator', suspendedAt: new Date(0) },
      'account_suspended',
    ],
  ])('level %s refuses %j with %s', async (access, values, code) => {
    const { token } = await createUser(server, values);
    const { body } = await postToRoute({ access }).auth(token, {
      type: 'bearer',
    });
    expect(body.code).toBe(code);
  });
});

describe('rate limit', () => {
  const rateLimit = { name: 'once', maxCount: 1, windowSeconds: 60 };

  test("a guest's request past the limit is a 429", async () => {
    await postToRoute({ rateLimit });
    expect((await postToRoute({ rateLimit })).status).toBe(429);
  });

  test('users at one client address count separately', async () => {
    const [first, second] = [
      await createUser(server),
      await createUser(server),
    ];
    await postToRoute({ rateLimit }).auth(first.token, { type: 'bearer' });
    const response = await postToRoute({ rateLimit }).auth(second.token, {
      type: 'bearer',
    });
    expect(response.status).toBe(204);
  });
});
