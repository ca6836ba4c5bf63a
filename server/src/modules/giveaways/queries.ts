import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import {
  giveawayEntries,
  type GiveawayRow,
  giveaways,
} from '../../db/schema/giveaways.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { isUserActive, isUserVisible } from '../follows/user-visibility.ts';
import { userSummaryColumns } from '../profiles/user-summary.ts';
import { isPublishedBy } from '../sightings/visibility.ts';
import { getPhase } from './phase.ts';
import type { Giveaway } from './schemas.ts';

interface GiveawayScope {
  readonly condition?: SQL;
  /** A condition on `users`. A winner who fails it is null. */
  readonly isWinnerVisible: SQL;
}

export async function countPublishedSightings(
  database: Database,
  userId: string
): Promise<number> {
  return database.$count(sightings, isPublishedBy(userId));
}

/** Lists the giveaways that meet `condition`, the latest end first. */
async function selectGiveawayPage(
  { database, clock }: Dependencies,
  viewerId: string | null,
  { cursor, limit }: PageQuery,
  { condition, isWinnerVisible }: GiveawayScope
): Promise<Page<Giveaway>> {
  const isEntryOfGiveaway = eq(giveawayEntries.giveawayId, giveaways.id);
  const rows = await database
    .select({
      giveaway: giveaways,
      winner: userSummaryColumns,
      entryCount: database.$count(giveawayEntries, isEntryOfGiveaway),
      hasEntered: sql<boolean>`exists (
        select from ${giveawayEntries}
        where ${isEntryOfGiveaway} and ${giveawayEntries.userId} = ${viewerId}
      )`,
    })
    .from(giveaways)
    .leftJoin(users, and(eq(users.id, giveaways.winnerId), isWinnerVisible))
    .where(
      and(
        condition,
        isAfterCursor(cursor, { time: giveaways.endsAt, id: giveaways.id })
      )
    )
    .orderBy(desc(giveaways.endsAt), desc(giveaways.id))
    .limit(limit + 1);
  const viewerSightingCount = viewerId
    ? await countPublishedSightings(database, viewerId)
    : 0;

  const items = rows.map(({ giveaway, ...details }) => ({
    ...giveaway,
    ...details,
    phase: getPhase(giveaway, clock.now()),
    viewerSightingCount,
  }));
  return createPage(items, limit, ({ endsAt, id }) => ({ time: endsAt, id }));
}

export function listGiveaways(
  dependencies: Dependencies,
  viewerId: string | null,
  query: PageQuery
): Promise<Page<Giveaway>> {
  return selectGiveawayPage(dependencies, viewerId, query, {
    condition: ne(giveaways.status, 'draft'),
    isWinnerVisible: isUserVisible(users.id, viewerId),
  });
}

/** Includes drafts, and disregards blocks: the team must contact a winner. */
export function listManagedGiveaways(
  dependencies: Dependencies,
  moderatorId: string,
  query: PageQuery
): Promise<Page<Giveaway>> {
  return selectGiveawayPage(dependencies, moderatorId, query, {
    isWinnerVisible: isUserActive(users.id),
  });
}

/** Disregards blocks: only a moderator gets a giveaway that has a winner. */
export async function getGiveaway(
  dependencies: Dependencies,
  viewerId: string,
  id: string
): Promise<Giveaway> {
  const { items } = await selectGiveawayPage(
    dependencies,
    viewerId,
    { limit: 1 },
    { condition: eq(giveaways.id, id), isWinnerVisible: isUserActive(users.id) }
  );
  const [giveaway] = items;
  if (giveaway) return giveaway;
  throw createNotFoundError('giveaway', id);
}

/** Entries share the lock, and a moderator's change waits for them. */
export async function lockGiveaway(
  transaction: Database,
  id: string,
  lockStrength: 'share' | 'update'
): Promise<GiveawayRow> {
  const [giveaway] = await transaction
    .select()
    .from(giveaways)
    .where(eq(giveaways.id, id))
    .for(lockStrength);
  if (giveaway) return giveaway;
  throw createNotFoundError('giveaway', id);
}
