import { type SQL, sql } from 'drizzle-orm';

import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { isUserActive } from '../follows/user-visibility.ts';
import { isSightingVisible } from '../sightings/visibility.ts';

/** The condition that a row of `users` may be alerted to one of `sightings`. */
export function isEligibleRecipient(): SQL {
  return sql`(${sightings.visibility} = 'public'
    and ${sightings.userId} <> ${users.id}
    and ${isUserActive(users.id)}
    and ${isSightingVisible(users.id)})`;
}
