import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { expect, test } from 'vitest';

import { createModerator, createUser } from '../../../test/factories.ts';
import { postReport } from '../../../test/moderation.ts';
import { RAILROADS } from '../../../test/railroads.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { giveaways } from '../../db/schema/giveaways.ts';
import { messages } from '../../db/schema/messages.ts';
import { proposals } from '../../db/schema/proposals.ts';
import { moderationModule } from './index.ts';

const server = useTestServer();

async function getCounts() {
  const moderator = await createModerator(server);
  return (await moderator.client.get('/moderation/counts').expect(200)).body;
}

test('counts the threads with an unread message from their user', async () => {
  const [waitingUser, answeredUser] = [
    await createUser(server),
    await createUser(server),
  ];
  const now = server.clock.now();
  await server.database.insert(messages).values(
    [
      { userId: waitingUser.id, isFromTeam: false },
      { userId: waitingUser.id, isFromTeam: false },
      { userId: answeredUser.id, isFromTeam: false, readAt: now },
      { userId: answeredUser.id, isFromTeam: true },
    ].map((values) => ({
      ...values,
      id: randomUUID(),
      text: 'Hi',
      createdAt: now,
    }))
  );

  expect((await getCounts()).unreadThreadCount).toBe(1);
});

test('counts the queued proposals', async () => {
  const proposer = await createUser(server);
  const now = server.clock.now();
  await server.database.insert(proposals).values(
    (['open', 'queued', 'approved'] as const).map((status) => ({
      status,
      targetType: 'locomotive' as const,
      railroadId: RAILROADS.NS.id,
      proposerId: proposer.id,
      entryKey: '8099',
      changes: { model: 'ES44AC' },
      previousValues: {},
      reason: 'The cab says so',
      createdAt: now,
      expiresAt: addDays(now, 14),
    }))
  );

  expect((await getCounts()).queuedProposalCount).toBe(1);
});

test('counts the open reports', async () => {
  const { id } = await createUser(server);
  await postReport(await createUser(server), { userId: id });

  expect((await getCounts()).openReportCount).toBe(1);
});

test('counts the open giveaways that have ended', async () => {
  const now = server.clock.now();
  await server.database.insert(giveaways).values(
    (
      [
        { status: 'open', endsAt: now },
        { status: 'open', endsAt: addDays(now, 1) },
        { status: 'closed', endsAt: now },
      ] as const
    ).map((values) => ({
      ...values,
      title: 'Calendar',
      description: 'One calendar',
      rules: 'One entry each',
      minSightings: 0,
      startsAt: addDays(now, -7),
      createdAt: now,
    }))
  );

  expect((await getCounts()).awaitingDrawCount).toBe(1);
});

test.each(
  moderationModule.routes.filter(({ path }) => path.startsWith('/moderation'))
)(
  '$operationId refuses a user without the moderator role',
  async ({ method, path }) => {
    const { client } = await createUser(server);

    const response = await client[method](path.replace('{id}', randomUUID()));

    expect(response.body.code).toBe('forbidden');
  }
);
