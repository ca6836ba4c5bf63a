import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { messages } from '../../db/schema/messages.ts';
import { photos } from '../../db/schema/photos.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { Message } from './schemas.ts';

/** Selects the messages that meet `condition`, the newest first. */
export async function selectMessages(
  database: Database,
  condition: SQL | undefined,
  limit: number
): Promise<Message[]> {
  const rows = await database
    .select({ message: messages, photo: photos })
    .from(messages)
    .leftJoin(photos, eq(photos.storageKey, messages.photoKey))
    .where(condition)
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(limit);
  return rows.map(({ message, photo }) => ({ ...message, photo }));
}

export async function listMessages(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Message>> {
  const condition = and(
    eq(messages.userId, userId),
    isAfterCursor(cursor, { time: messages.createdAt, id: messages.id })
  );
  const items = await selectMessages(database, condition, limit + 1);
  return createPage(items, limit, getCreationCursor);
}
