import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { watches } from '../../db/schema/watches.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockUser } from '../accounts/lock-user.ts';
import { requireRailroads } from '../railroads/queries.ts';
import { matchesUnit, type Unit } from '../roster/unit.ts';
import { watchlistErrors } from './errors.ts';
import { WATCHLIST_LIMITS } from './limits.ts';

export async function watchLocomotive(
  { database, clock }: Dependencies,
  userId: string,
  { railroadId, number }: Unit
): Promise<void> {
  await requireRailroads(database, [railroadId]);
  await database.transaction(async (transaction) => {
    // The row lock makes concurrent requests count each other's watches.
    await lockUser(transaction, userId);
    await transaction
      .insert(watches)
      .values({ userId, railroadId, number, createdAt: clock.now() })
      .onConflictDoNothing();

    const { maxWatchCount } = WATCHLIST_LIMITS;
    const watchCount = await transaction.$count(
      watches,
      eq(watches.userId, userId)
    );
    if (watchCount > maxWatchCount) {
      throw watchlistErrors.create(
        'watchlist_full',
        `A watchlist holds at most ${maxWatchCount} locomotives`
      );
    }
  });
}

export async function unwatchLocomotive(
  database: Database,
  userId: string,
  unit: Unit
): Promise<void> {
  await database
    .delete(watches)
    .where(and(eq(watches.userId, userId), matchesUnit(watches, unit)));
}
