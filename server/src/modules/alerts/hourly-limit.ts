import { subHours } from 'date-fns';
import { type SQL, sql } from 'drizzle-orm';

import { alerts } from '../../db/schema/alerts.ts';
import { users } from '../../db/schema/users.ts';
import { ALERT_LIMITS } from './limits.ts';

/** The condition that a row of `users` may get another nearby alert. */
export function isUnderHourlyLimit(now: Date): SQL<boolean> {
  return sql`(
    select count(*) from ${alerts} recent_alert
    where recent_alert.user_id = ${users.id}
      and recent_alert.created_at > ${subHours(now, 1)}
      and recent_alert.kind in ('nearby', 'summary')
      and recent_alert.status in ('pending', 'sent')
  ) < ${ALERT_LIMITS.maxNearbyAlertsPerHour}`;
}
