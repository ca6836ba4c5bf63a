import { expect } from 'vitest';

import type { TestUser } from './factories.ts';

export function getItemIds(response: { body: { items: { id: string }[] } }) {
  return response.body.items.map((item) => item.id);
}

/** Follows `nextCursor` to the last page, and returns the items of all pages. */
export async function listAllItems(
  client: TestUser['client'],
  path: string,
  query: { limit: number }
) {
  const items = [];
  let cursor: string | undefined;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    expect(body.items.length).toBeLessThanOrEqual(query.limit);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
