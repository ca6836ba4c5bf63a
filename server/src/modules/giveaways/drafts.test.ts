import { expect, test } from 'vitest';

import { createModerator } from '../../../test/factories.ts';
import { createGiveaway } from '../../../test/giveaways.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { moderationLog } from '../../db/schema/moderation-log.ts';

const server = useTestServer();

const PATH = '/moderation/giveaways';
const INPUT = {
  title: 'Win a scanner',
  description: 'A handheld scanner.',
  rules: 'No purchase is necessary.',
  startsAt: '2027-01-10T00:00:00.000Z',
  endsAt: '2027-01-20T00:00:00.000Z',
  minSightings: 3,
};

test('creates a giveaway as a draft', async () => {
  const { client } = await createModerator(server);

  await client.post(PATH).send(INPUT).expect(201);

  const { body } = await client.get(PATH);
  expect(body.items).toMatchObject([{ ...INPUT, status: 'draft' }]);
});

test.each([
  ['endsAt', INPUT.startsAt],
  ['endsAt', 'tomorrow'],
  ['title', '  '],
  ['minSightings', -1],
])('refuses %s %j', async (field, value) => {
  const { client } = await createModerator(server);

  const { body } = await client.post(PATH).send({ ...INPUT, [field]: value });

  expect(Object.keys(body.fields)).toEqual([field]);
});

test('replaces the terms of a draft', async () => {
  const { client } = await createModerator(server);
  const { id } = await createGiveaway(server, { status: 'draft' });

  await client.put(`${PATH}/${id}`).send(INPUT);

  expect((await client.get(`${PATH}/${id}`)).body).toMatchObject(INPUT);
});

test('deletes a draft', async () => {
  const { client } = await createModerator(server);
  const { id } = await createGiveaway(server, { status: 'draft' });

  await client.delete(`${PATH}/${id}`);

  expect((await client.get(`${PATH}/${id}`)).status).toBe(404);
});

test.each(['put', 'delete'])(
  'refuses to %s an open giveaway',
  async (method) => {
    const { client } = await createModerator(server);
    const { id } = await createGiveaway(server);

    const { body } = await client[method](`${PATH}/${id}`).send(INPUT);

    expect(body.code).toBe('giveaway_not_draft');
  }
);

test('shows an opened draft to everyone', async () => {
  const { client } = await createModerator(server);
  const { id } = await createGiveaway(server, { status: 'draft' });

  await client.post(`${PATH}/${id}/open`);

  const { body } = await server.guest.get('/giveaways');
  expect(body.items).toMatchObject([{ id, phase: 'open' }]);
});

test('refuses to open a draft whose end has passed', async () => {
  const { client } = await createModerator(server);
  const { id } = await createGiveaway(server, { status: 'draft' });
  server.clock.advance({ days: 2 });

  const { body } = await client.post(`${PATH}/${id}/open`);

  expect(body.code).toBe('giveaway_end_passed');
});

test('records which moderator opened a giveaway', async () => {
  const moderator = await createModerator(server);
  const { id } = await createGiveaway(server, { status: 'draft' });

  await moderator.client.post(`${PATH}/${id}/open`);

  expect(await server.database.select().from(moderationLog)).toMatchObject([
    { moderatorId: moderator.id, action: 'open_giveaway', targetId: id },
  ]);
});
