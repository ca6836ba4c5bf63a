import { type SQL, sql } from 'drizzle-orm';

import { alerts } from '../../db/schema/alerts.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { isSightingVisible } from '../sightings/visibility.ts';

/**
 * The condition that a row of `alerts` may be shown to its user. The query must
 * left join `sightings`.
 */
export function isAlertVisible(): SQL<boolean> {
  return sql`(${alerts.status} in ('pending', 'sent')
    and (${sightings.id} is null or ${isSightingVisible(alerts.userId)}))`;
}
