import { expect, test } from 'vitest';

import { createSighting, createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

test('a guest gets a public sighting', async () => {
  const { id } = await createSighting(server, await createUser(server));

  const { body } = await server.guest.get(`/sightings/${id}`).expect(200);

  expect(body).toMatchObject({ id, locality: 'Fostoria, OH' });
});

test.each([
  ['sighting_hidden', { status: 'hidden' }],
  ['not_found', { status: 'deleted' }],
  ['not_found', { visibility: 'followers' }],
  ['not_found', { visibility: 'followers', status: 'hidden' }],
] as const)('a non-follower gets %s for %j', async (code, values) => {
  const { id } = await createSighting(server, await createUser(server), values);
  const nonFollower = await createUser(server);

  const { body } = await nonFollower.client.get(`/sightings/${id}`).expect(404);

  expect(body.code).toBe(code);
});
