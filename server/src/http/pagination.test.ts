import { asc, desc } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { useTestServer } from '../../test/test-server.ts';
import { users } from '../db/schema/users.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  pageQuerySchema,
} from './pagination.ts';

const server = useTestServer();

function insertUsers(userCount) {
  const values = range(userCount).map(() => ({
    createdAt: server.clock.now(),
  }));
  return server.database.insert(users).values(values).returning();
}

async function readPage(query, order = 'desc') {
  const { cursor, limit } = pageQuerySchema.parse(query);
  const orderColumn = { asc, desc }[order];
  const rows = await server.database
    .select()
    .from(users)
    .where(
      isAfterCursor(cursor, { time: users.createdAt, id: users.id }, order)
    )
    .orderBy(orderColumn(users.createdAt), orderColumn(users.id))
    .limit(limit + 1);
  return createPage(rows, limit, getCreationCursor);
}

test.each(['asc', 'desc'])(
  '75 rows with one timestamp appear once each in %s order',
  async (order) => {
    const rows = await insertUsers(75);
    const first = await readPage({ limit: '40' }, order);
    const second = await readPage(
      { limit: '40', cursor: first.nextCursor },
      order
    );
    expect(
      [...first.items, ...second.items].map(({ id }) => id).sort()
    ).toEqual(rows.map(({ id }) => id).sort());
  }
);

test('a row inserted between pages repeats nothing', async () => {
  await insertUsers(3);
  const { nextCursor } = await readPage({ limit: '2' });
  server.clock.advance({ seconds: 1 });
  await insertUsers(1);
  expect((await readPage({ cursor: nextCursor })).items).toHaveLength(1);
});

test('a full last page has no cursor', async () => {
  await insertUsers(2);
  expect((await readPage({ limit: '2' })).nextCursor).toBeNull();
});

test.each([
  { limit: '201' },
  { limit: '0' },
  { limit: '' },
  { cursor: 'next' },
  { cursor: '2027-01-10T18:00:00Z_7' },
])('refuses the query %j', (query) => {
  expect(pageQuerySchema.safeParse(query).success).toBe(false);
});
