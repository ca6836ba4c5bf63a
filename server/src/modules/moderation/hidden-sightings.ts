import { and, desc, eq, ne } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import { reports } from '../../db/schema/reports.ts';
import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { awardBadges } from '../badges/award.ts';
import { emitBadgeAwards } from '../badges/events.ts';
import { broadcastSighting } from '../sightings/broadcast.ts';
import { createSightingLookup } from '../sightings/lookup.ts';
import type { Sighting } from '../sightings/schemas.ts';
import { recordModeration } from './log.ts';
import { resolveReports } from './report-queue.ts';

export async function listHiddenSightings(
  database: Database,
  { cursor, limit }: PageQuery
): Promise<Page<Sighting>> {
  const isHidden = eq(sightings.status, 'hidden');
  const cursorColumns = { time: sightings.updatedAt, id: sightings.id };
  const cursors = await database
    .select(cursorColumns)
    .from(sightings)
    .where(and(isHidden, isAfterCursor(cursor, cursorColumns)))
    .orderBy(desc(sightings.updatedAt), desc(sightings.id))
    .limit(limit + 1);
  const { items, nextCursor } = createPage(cursors, limit, (row) => row);
  const ids = items.map(({ id }) => id);
  const findSighting = await createSightingLookup(database, ids, isHidden);
  return { items: compact(ids.map(findSighting)), nextCursor };
}

/**
 * Hiding resolves the sighting's reports, and restoring awards the badges that
 * it completes. A repeated call changes nothing.
 */
export async function setSightingStatus(
  dependencies: Dependencies,
  moderatorId: string,
  {
    id,
    status,
  }: { readonly id: string; readonly status: 'hidden' | 'published' }
): Promise<void> {
  const { database, clock, realtime } = dependencies;
  const now = clock.now();
  const awards = await database.transaction(async (transaction) => {
    const [sighting] = await transaction
      .select()
      .from(sightings)
      .where(and(eq(sightings.id, id), ne(sightings.status, 'deleted')))
      .for('no key update');
    if (!sighting) throw createNotFoundError('sighting', id);
    if (status === 'hidden') {
      await resolveReports(transaction, eq(reports.sightingId, id));
    }
    if (sighting.status === status) return [];

    await transaction
      .update(sightings)
      .set({ status, updatedAt: now })
      .where(eq(sightings.id, id));
    await recordModeration(transaction, {
      moderatorId,
      action: status === 'hidden' ? 'hide_sighting' : 'restore_sighting',
      targetId: id,
      targetUserId: sighting.userId,
      createdAt: now,
    });
    return status === 'published'
      ? awardBadges(transaction, sighting.userId, now)
      : [];
  });
  emitBadgeAwards(realtime, awards);
  await broadcastSighting(dependencies, id);
}
