import { and, desc, eq, or } from 'drizzle-orm';
import type { z } from 'zod';

import type { Database } from '../../db/client.ts';
import { blocks, follows } from '../../db/schema/follows.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {
  userSummaryColumns,
  type userSummarySchema,
} from '../profiles/user-summary.ts';
import { matchesFollow } from './follows.ts';
import { requireVisibleProfile } from './profile-visibility.ts';
import { changeRelationship } from './relationship.ts';
import { isUserActive } from './user-visibility.ts';

interface Block {
  readonly blockerId: string;
  readonly blockedId: string;
}

export function createBlock(
  dependencies: Dependencies,
  { blockerId, blockedId }: Block
): Promise<void> {
  const createdAt = dependencies.clock.now();
  return changeRelationship(
    dependencies,
    [blockerId, blockedId],
    async (transaction) => {
      // Checked as a guest: a block in either direction must not prevent this one.
      await requireVisibleProfile(transaction, blockedId, null);
      await transaction
        .delete(follows)
        .where(
          or(
            matchesFollow({ followerId: blockerId, followeeId: blockedId }),
            matchesFollow({ followerId: blockedId, followeeId: blockerId })
          )
        );
      return transaction
        .insert(blocks)
        .values({ blockerId, blockedId, createdAt })
        .onConflictDoNothing()
        .returning();
    }
  );
}

export function deleteBlock(
  dependencies: Dependencies,
  { blockerId, blockedId }: Block
): Promise<void> {
  return changeRelationship(
    dependencies,
    [blockerId, blockedId],
    (transaction) =>
      transaction
        .delete(blocks)
        .where(
          and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId))
        )
        .returning()
  );
}

export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<z.infer<typeof userSummarySchema>>> {
  const rows = await database
    .select({ ...userSummaryColumns, time: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        isUserActive(users.id),
        isAfterCursor(cursor, { time: blocks.createdAt, id: blocks.blockedId })
      )
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  // The block hides the avatar's photo too, so its URL would answer 404.
  const blockedUsers = rows.map((row) => ({ ...row, avatarUrl: null }));
  return createPage(blockedUsers, limit, (row) => row);
}
