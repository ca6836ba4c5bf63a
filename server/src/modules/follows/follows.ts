import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { follows } from '../../db/schema/follows.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getListedUserColumns } from './listed-users.ts';
import {
  isProfileVisible,
  requireVisibleProfile,
} from './profile-visibility.ts';
import { changeRelationship } from './relationship.ts';
import type { ListedUser } from './schemas.ts';

interface Follow {
  readonly followerId: string;
  readonly followeeId: string;
}

/** For each list, the column of its owner and the column of its members. */
export const FOLLOW_LIST_COLUMNS = {
  followers: { ownerId: follows.followeeId, memberId: follows.followerId },
  following: { ownerId: follows.followerId, memberId: follows.followeeId },
};

export type FollowListName = keyof typeof FOLLOW_LIST_COLUMNS;

export function matchesFollow(follow: Follow): SQL | undefined {
  return and(
    eq(follows.followerId, follow.followerId),
    eq(follows.followeeId, follow.followeeId)
  );
}

export function createFollow(
  dependencies: Dependencies,
  { followerId, followeeId }: Follow
): Promise<void> {
  const createdAt = dependencies.clock.now();
  return changeRelationship(
    dependencies,
    [followerId, followeeId],
    async (transaction) => {
      await requireVisibleProfile(transaction, followeeId, followerId);
      return transaction
        .insert(follows)
        .values({ followerId, followeeId, createdAt })
        .onConflictDoNothing()
        .returning();
    }
  );
}

export function deleteFollow(
  dependencies: Dependencies,
  follow: Follow
): Promise<void> {
  return changeRelationship(
    dependencies,
    [follow.followerId, follow.followeeId],
    (transaction) =>
      transaction.delete(follows).where(matchesFollow(follow)).returning()
  );
}

interface FollowListQuery extends PageQuery {
  readonly listName: FollowListName;
  readonly userId: string;
}

export async function listFollows(
  database: Database,
  viewerId: string | null,
  { listName, userId, cursor, limit }: FollowListQuery
): Promise<Page<ListedUser>> {
  await requireVisibleProfile(database, userId, viewerId);
  const { ownerId, memberId } = FOLLOW_LIST_COLUMNS[listName];
  const rows = await database
    .select({ ...getListedUserColumns(viewerId), time: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, memberId))
    .where(
      and(
        eq(ownerId, userId),
        isProfileVisible(viewerId),
        isAfterCursor(cursor, { time: follows.createdAt, id: memberId })
      )
    )
    .orderBy(desc(follows.createdAt), desc(memberId))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => row);
}
