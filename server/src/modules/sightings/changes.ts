import { subSeconds } from 'date-fns';
import { and, eq, gte, isNotNull, not, or, type SQL } from 'drizzle-orm';

import { sightings } from '../../db/schema/sightings.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createPage,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import {
  isFollowing,
  isUserActive,
  isUserVisible,
} from '../follows/user-visibility.ts';
import { hasVisibilityChanged } from '../follows/visibility-changes.ts';
import { createTombstone } from './events.ts';
import { createSightingLookup } from './lookup.ts';
import type { SightingChange } from './schemas.ts';
import { isSightingVisible } from './visibility.ts';

/**
 * A write sets `updatedAt` before it commits, and server clocks differ, so each
 * query overlaps the previous one.
 */
const OVERLAP_SECONDS = 30;

interface ChangePage extends Page<SightingChange> {
  readonly nextSince: Date;
  readonly isVisibilityChanged: boolean;
}

/** The viewer may see the sighting, or may hold a copy from before a change. */
function isKnownToViewer(viewerId: string | null): SQL | undefined {
  return and(
    or(
      eq(sightings.visibility, 'public'),
      isNotNull(sightings.restrictedAt),
      viewerId ? eq(sightings.userId, viewerId) : undefined,
      isFollowing(viewerId, sightings.userId)
    ),
    or(
      isUserVisible(sightings.userId, viewerId),
      not(isUserActive(sightings.userId))
    )
  );
}

/** Lists what changed at or after `since`, the oldest change first. */
export async function listSightingChanges(
  { database, clock }: Dependencies,
  viewerId: string | null,
  query: PageQuery & { readonly since?: Date }
): Promise<ChangePage> {
  const nextSince = subSeconds(clock.now(), OVERLAP_SECONDS);
  const since = query.since ?? nextSince;
  const cursorColumns = { time: sightings.updatedAt, id: sightings.id };
  const rows = await database
    .select({ ...cursorColumns, status: sightings.status })
    .from(sightings)
    .where(
      and(
        gte(sightings.updatedAt, since),
        isAfterCursor(query.cursor, cursorColumns, 'asc'),
        isKnownToViewer(viewerId)
      )
    )
    .orderBy(sightings.updatedAt, sightings.id)
    .limit(query.limit + 1);
  const page = createPage(rows, query.limit, (row) => row);

  const findSighting = await createSightingLookup(
    database,
    page.items.map((row) => row.id),
    isSightingVisible(viewerId)
  );
  const items = page.items.map(
    (row) => findSighting(row.id) ?? createTombstone(row)
  );
  const isVisibilityChanged =
    viewerId !== null &&
    (await hasVisibilityChanged(database, viewerId, since));
  return { items, nextCursor: page.nextCursor, nextSince, isVisibilityChanged };
}
