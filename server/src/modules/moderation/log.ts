import { desc, eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/client.ts';
import { moderationLog } from '../../db/schema/moderation-log.ts';
import { users } from '../../db/schema/users.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import type { ModerationLogEntry } from './schemas.ts';

const moderators = alias(users, 'moderators');

/** Records who did what. Call it in the transaction that makes the change. */
export async function recordModeration(
  transaction: Database,
  entry: typeof moderationLog.$inferInsert & { readonly moderatorId: string }
): Promise<void> {
  await transaction.insert(moderationLog).values(entry);
}

export async function listModerationLog(
  database: Database,
  { cursor, limit }: PageQuery
): Promise<Page<ModerationLogEntry>> {
  const { createdAt, id } = moderationLog;
  const rows = await database
    .select({
      ...getTableColumns(moderationLog),
      moderatorHandle: moderators.handle,
      targetUserHandle: users.handle,
    })
    .from(moderationLog)
    .leftJoin(moderators, eq(moderators.id, moderationLog.moderatorId))
    .leftJoin(users, eq(users.id, moderationLog.targetUserId))
    .where(isAfterCursor(cursor, { time: createdAt, id }))
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return createPage(rows, limit, getCreationCursor);
}
