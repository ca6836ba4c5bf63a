import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { watches } from '../../db/schema/watches.ts';
import type { Dependencies } from '../../dependencies.ts';
import { commonErrors } from '../../http/errors.ts';
import { lockUser } from '../accounts/lock-user.ts';
import { matchesUnit, type Unit } from '../roster/unit.ts';
import { watchlistErrors } from './errors.ts';
import { WATCHLIST_LIMITS } from './limits.ts';

export async function watchLocomotive(
  { database, clock }: Dependencies,
  userId: string,
  { railroadId, number }: Unit
): Promise<void> {
  if (!(await database.$count(railroads, eq(railroads.id, railroadId)))) {
    throw commonErrors.create('not_found', `No railroad has id ${railroadId}`);
  }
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
