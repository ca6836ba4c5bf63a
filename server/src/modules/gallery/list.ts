import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { photos } from '../../db/schema/photos.ts';
import { railroads } from '../../db/schema/railroads.ts';
import { sightingLocomotives, sightings } from '../../db/schema/sightings.ts';
import {
  createNestedPage,
  getNestedOrder,
  isAfterNestedCursor,
} from '../../http/nested-pagination.ts';
import type { Page } from '../../http/pagination.ts';
import { isFollowing } from '../follows/user-visibility.ts';
import {
  matchesRailroadFilter,
  resolveRailroadFilter,
} from '../railroads/filter.ts';
import { isLeaderOfSighting } from '../sightings/leader.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import type { GalleryPhoto, GalleryQuery } from './schemas.ts';

const CURSOR_COLUMNS = {
  time: sightings.observedAt,
  id: sightings.id,
  position: photos.order,
};

export async function listGalleryPhotos(
  database: Database,
  viewerId: string | null,
  { railroadId, followingOnly, cursor, limit }: GalleryQuery
): Promise<Page<GalleryPhoto>> {
  const railroadIds = await resolveRailroadFilter(database, railroadId);
  // Selects only indexed columns, because it may sort every photo of the
  // followed users.
  const page = database
    .select(CURSOR_COLUMNS)
    .from(sightings)
    .innerJoin(photos, eq(photos.sightingId, sightings.id))
    .where(
      and(
        isSightingVisible(viewerId),
        matchesRailroadFilter(sightings.railroadId, railroadIds),
        followingOnly ? isFollowing(viewerId, sightings.userId) : undefined,
        isAfterNestedCursor(cursor, CURSOR_COLUMNS)
      )
    )
    .orderBy(...getNestedOrder(CURSOR_COLUMNS))
    .limit(limit + 1)
    .as('page');

  const rows = await database
    .select({
      storageKey: photos.storageKey,
      width: photos.width,
      height: photos.height,
      position: photos.order,
      sightingId: sightings.id,
      userId: sightings.userId,
      leader: {
        railroadId: sightingLocomotives.railroadId,
        reportingMark: railroads.reportingMark,
        number: sightingLocomotives.number,
      },
      locality: sightings.locality,
      observedAt: sightings.observedAt,
      visibility: sightings.visibility,
    })
    .from(page)
    .innerJoin(sightings, eq(sightings.id, page.id))
    .innerJoin(
      photos,
      and(eq(photos.sightingId, page.id), eq(photos.order, page.position))
    )
    .innerJoin(sightingLocomotives, isLeaderOfSighting)
    .innerJoin(railroads, eq(railroads.id, sightingLocomotives.railroadId))
    .orderBy(...getNestedOrder(page));
  return createNestedPage(rows, limit, (row) => ({
    time: row.observedAt,
    id: row.sightingId,
    position: row.position,
  }));
}
