import { type SQL, sql } from 'drizzle-orm';

import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import { selectDistanceMi } from '../geography/distance.ts';

/** The miles from a row of `users`'s home to a row of `sightings`. */
export function selectDistanceFromHomeMi(): SQL<number | null> {
  const home = { lat: users.homeLat, lng: users.homeLng };
  // `selectDistanceMi` clamps with `least`, which ignores a null operand.
  return sql`case when ${home.lat} is not null and ${sightings.id} is not null
    then ${selectDistanceMi(home, sightings)} end`;
}
