import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { useTestServer } from '../../test/test-server.ts';
import { rateLimits } from '../db/schema/infrastructure.ts';

const server = useTestServer();
const otherServer = useTestServer({}, server.databaseUrl);
const LIMIT = { name: 'example', maxCount: 3, windowSeconds: 60 };

function consumeLimit(testServer, subject = 'casey@example.com') {
  return testServer.dependencies.rateLimiter.consume(LIMIT, subject).then(
    () => 'allowed',
    (error) => error.code
  );
}

test('two servers share one count when requests race', async () => {
  const outcomes = await Promise.all(
    range(5).flatMap(() => [consumeLimit(server), consumeLimit(otherServer)])
  );
  expect(countBy(outcomes, String)).toEqual({ allowed: 3, rate_limited: 7 });
});

test('each subject has its own count', async () => {
  await Promise.all(range(3).map(() => consumeLimit(server)));
  expect(await consumeLimit(server, 'other@example.com')).toBe('allowed');
});

test('the count restarts after the window', async () => {
  await Promise.all(range(3).map(() => consumeLimit(server)));
  await server.database.update(rateLimits).set({ expire: Date.now() - 1000 });
  expect(await consumeLimit(server)).toBe('allowed');
});

test('the table does not hold the subject', async () => {
  await consumeLimit(server);
  const [row] = await server.database.select().from(rateLimits);
  expect(row.key).not.toContain('casey');
});
