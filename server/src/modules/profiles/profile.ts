import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { badges, userBadges } from '../../db/schema/badges.ts';
import { follows } from '../../db/schema/follows.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  FOLLOW_LIST_COLUMNS,
  type FollowListName,
} from '../follows/follows.ts';
import { getListedUserColumns } from '../follows/listed-users.ts';
import { isProfileVisible } from '../follows/profile-visibility.ts';
import { isFollowing, isUserVisible } from '../follows/user-visibility.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import type { Profile } from './schemas.ts';

/** Each count equals the length of the list that the viewer can open. */
export async function getProfile(
  database: Database,
  userId: string,
  viewerId: string | null
): Promise<Profile> {
  function countFollows(listName: FollowListName): SQL<number> {
    const { ownerId, memberId } = FOLLOW_LIST_COLUMNS[listName];
    return database.$count(
      follows,
      and(eq(ownerId, userId), isUserVisible(memberId, viewerId))
    );
  }

  const [profile] = await database
    .select({
      ...getListedUserColumns(viewerId),
      isFollower: isFollowing(userId, viewerId),
      createdAt: users.createdAt,
      sightingCount: database.$count(
        sightings,
        and(eq(sightings.userId, userId), isSightingVisible(viewerId))
      ),
      followerCount: countFollows('followers'),
      followingCount: countFollows('following'),
    })
    .from(users)
    .where(and(eq(users.id, userId), isProfileVisible(viewerId)));
  if (!profile) throw createNotFoundError('user', userId);

  const earnedBadges = await database
    .select({
      code: badges.code,
      name: badges.name,
      earnedAt: userBadges.earnedAt,
    })
    .from(userBadges)
    .innerJoin(badges, eq(badges.code, userBadges.code))
    .where(eq(userBadges.userId, userId))
    .orderBy(badges.id);
  return { ...profile, badges: earnedBadges };
}
