import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { reports } from '../../db/schema/reports.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { lockUser } from '../accounts/lock-user.ts';
import { emitVisibilityChange } from '../follows/events.ts';
import { recordVisibilityChange } from '../follows/visibility-changes.ts';
import { broadcastUserSightings } from '../sightings/broadcast.ts';
import { moderationErrors } from './errors.ts';
import { recordModeration } from './log.ts';
import { moderatedUserColumns } from './moderated-user.ts';
import { resolveReports } from './report-queue.ts';
import type { ModeratedUser } from './schemas.ts';

export async function listSuspendedUsers(
  database: Database,
  { cursor, limit }: PageQuery
): Promise<Page<ModeratedUser>> {
  const suspendedAt = sql`${users.suspendedAt}`.mapWith(users.suspendedAt);
  const rows = await database
    .select({ ...moderatedUserColumns, suspendedAt })
    .from(users)
    .where(
      and(
        isNotNull(users.suspendedAt),
        isAfterCursor(cursor, { time: users.suspendedAt, id: users.id })
      )
    )
    .orderBy(desc(users.suspendedAt), desc(users.id))
    .limit(limit + 1);
  return createPage(rows, limit, (user) => ({
    time: user.suspendedAt,
    id: user.id,
  }));
}

/**
 * Suspending resolves the reports of the user. Those of their sightings stay
 * open, because reinstating shows every sighting that is not hidden again.
 */
export async function setUserSuspension(
  dependencies: Dependencies,
  moderatorId: string,
  { id, isSuspended }: { readonly id: string; readonly isSuspended: boolean }
): Promise<void> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction(async (transaction) => {
    const user = await lockUser(transaction, id);
    if (isSuspended && user.role === 'moderator') {
      throw moderationErrors.create(
        'moderator_not_suspendable',
        `User ${id} has the moderator role`
      );
    }
    if (isSuspended) {
      await resolveReports(
        transaction,
        and(eq(reports.userId, id), isNull(reports.sightingId))
      );
    }
    const wasSuspended = user.suspendedAt !== null;
    if (wasSuspended === isSuspended) return;

    await transaction
      .update(users)
      .set({ suspendedAt: isSuspended ? now : null })
      .where(eq(users.id, id));
    await recordVisibilityChange(transaction, [id], now);
    await recordModeration(transaction, {
      moderatorId,
      action: isSuspended ? 'suspend_user' : 'reinstate_user',
      targetId: id,
      targetUserId: id,
      createdAt: now,
    });
  });
  emitVisibilityChange(dependencies.realtime, id, id);
  await broadcastUserSightings(dependencies, id);
}
