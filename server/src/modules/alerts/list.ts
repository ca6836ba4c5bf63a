import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { alerts } from '../../db/schema/alerts.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import {
  createPage,
  getCreationCursor,
  isAfterCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { createSightingLookup } from '../sightings/lookup.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import { selectDistanceFromHomeMi } from './distance-from-home.ts';
import type { Alert } from './schemas.ts';
import { isAlertVisible } from './visibility.ts';

export async function listAlerts(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<Alert>> {
  const rows = await database
    .select({ alert: alerts, distanceMi: selectDistanceFromHomeMi() })
    .from(alerts)
    .innerJoin(users, eq(users.id, alerts.userId))
    .leftJoin(sightings, eq(sightings.id, alerts.sightingId))
    .where(
      and(
        eq(alerts.userId, userId),
        isAlertVisible(),
        isAfterCursor(cursor, { time: alerts.createdAt, id: alerts.id })
      )
    )
    .orderBy(desc(alerts.createdAt), desc(alerts.id))
    .limit(limit + 1);

  const findSighting = await createSightingLookup(
    database,
    rows.map(({ alert }) => alert.sightingId),
    isSightingVisible(userId)
  );
  const items = rows.map(({ alert, distanceMi }) => {
    const { locomotiveRailroadId: railroadId, locomotiveNumber: number } =
      alert;
    return {
      ...alert,
      sighting: findSighting(alert.sightingId),
      locomotive: railroadId && number ? { railroadId, number } : null,
      distanceMi,
      isRead: alert.readAt !== null,
    };
  });
  return createPage(items, limit, getCreationCursor);
}
