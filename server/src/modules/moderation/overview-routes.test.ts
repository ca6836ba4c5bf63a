import { expect, test } from 'vitest';

import { createModerator, createUser } from '../../../test/factories.ts';
import { createGiveaway } from '../../../test/giveaways.ts';
import { markThreadRead, postMessage } from '../../../test/messages.ts';
import { postReport } from '../../../test/moderation.ts';
import { createProposal } from '../../../test/proposals.ts';
import { useTestServer } from '../../../test/test-server.ts';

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
  const moderator = await createModerator(server);
  for (const user of [waitingUser, waitingUser, answeredUser]) {
    await postMessage(user, user).expect(201);
  }
  await markThreadRead(moderator, answeredUser).expect(204);
  await postMessage(moderator, answeredUser).expect(201);

  expect((await getCounts()).unreadThreadCount).toBe(1);
});

test('counts the queued proposals', async () => {
  const proposer = await createUser(server);
  for (const status of ['open', 'queued', 'approved']) {
    await createProposal(server, proposer, status);
  }

  expect((await getCounts()).queuedProposalCount).toBe(1);
});

test('counts the open reports', async () => {
  const { id } = await createUser(server);
  await postReport(await createUser(server), { userId: id });

  expect((await getCounts()).openReportCount).toBe(1);
});

test('counts the open giveaways that have ended', async () => {
  const endsAt = server.clock.now();
  await createGiveaway(server, { endsAt });
  await createGiveaway(server, { endsAt, status: 'closed' });
  await createGiveaway(server);

  expect((await getCounts()).awaitingDrawCount).toBe(1);
});
