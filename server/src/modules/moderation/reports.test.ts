import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import {
  createBlock,
  createModerator,
  createSighting,
  createUser,
} from '../../../test/factories.ts';
import { listModerationItems, postReport } from '../../../test/moderation.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

let author, reporter, moderator;

beforeEach(async () => {
  author = await createUser(server, { bio: 'Buy my timetables' });
  reporter = await createUser(server);
  moderator = await createModerator(server);
});

const listReports = () => listModerationItems(moderator, 'reports');

test('queues a report of a sighting with its content', async () => {
  const { id } = await createSighting(server, author, { note: 'Rude note' });

  await postReport(reporter, { sightingId: id, reason: ' Abuse ' }).expect(204);

  expect(await listReports()).toMatchObject([
    {
      reason: 'Abuse',
      reporterHandle: reporter.handle,
      user: { id: author.id },
      sighting: { id, note: 'Rude note' },
    },
  ]);
});

test('queues a report of a user with their bio', async () => {
  await postReport(reporter, { userId: author.id }).expect(204);

  expect(await listReports()).toMatchObject([
    { user: { id: author.id, bio: 'Buy my timetables' }, sightingId: null },
  ]);
});

test('a blocked user can still be reported', async () => {
  await createBlock(server, reporter, author);

  await postReport(reporter, { userId: author.id });

  expect(await listReports()).toHaveLength(1);
});

test('a repeated report is queued once', async () => {
  await postReport(reporter, { userId: author.id }).expect(204);
  await postReport(reporter, { userId: author.id }).expect(204);

  expect(await listReports()).toHaveLength(1);
});

test('a second reason is queued after the first', async () => {
  await postReport(reporter, { userId: author.id, reason: 'Spam' });
  server.clock.advance({ minutes: 1 });
  await postReport(reporter, { userId: author.id, reason: 'Threats' });

  expect(await listReports()).toMatchObject([
    { reason: 'Spam' },
    { reason: 'Threats' },
  ]);
});

test('keeps a report, without the content, once the sighting is deleted', async () => {
  const { id } = await createSighting(server, author);
  await postReport(reporter, { sightingId: id });

  await author.client.delete(`/sightings/${id}`).expect(204);

  expect(await listReports()).toMatchObject([
    { sightingId: id, sighting: null },
  ]);
});

test('refuses a sighting that the reporter may not see', async () => {
  const { id } = await createSighting(server, author, {
    visibility: 'followers',
  });

  const response = await postReport(reporter, { sightingId: id });

  expect(response.body.code).toBe('not_found');
});

test("refuses a report of the reporter's own sighting", async () => {
  const { id } = await createSighting(server, author);

  const response = await postReport(author, { sightingId: id });

  expect(response.body.code).toBe('self_report');
});

test.each([
  ['no target', {}],
  ['two targets', { userId: randomUUID(), sightingId: randomUUID() }],
  ['a blank reason', { userId: randomUUID(), reason: ' ' }],
  ['a 501-character reason', { userId: randomUUID(), reason: 'a'.repeat(501) }],
])('refuses %s', async (_description, body) => {
  const response = await postReport(reporter, body);

  expect(response.body.code).toBe('invalid_input');
});

test('dismissing removes the report from the queue', async () => {
  await postReport(reporter, { userId: author.id });
  const [{ id }] = await listReports();

  await moderator.client.post(`/moderation/reports/${id}/dismiss`).expect(204);

  expect(await listReports()).toEqual([]);
});

test('dismissing twice is logged once', async () => {
  await postReport(reporter, { userId: author.id });
  const [{ id }] = await listReports();

  await moderator.client.post(`/moderation/reports/${id}/dismiss`);
  await moderator.client.post(`/moderation/reports/${id}/dismiss`).expect(204);

  expect(await listModerationItems(moderator, 'log')).toMatchObject([
    { action: 'dismiss_report', targetId: id },
  ]);
});
