import getTimeZone from '@photostructure/tz-lookup';
import { subDays } from 'date-fns';

import { type UserRow, users } from '../../src/db/schema/users.ts';
import { DEMO_EMAILS } from '../test-logins.ts';
import type { SeedContext } from './context.ts';

export const RAILFAN_HANDLE = 'iron_triangle';
export const MODERATOR_HANDLE = 'rollby_dispatch';

type Profile = readonly [handle: string, lat: number, lng: number, bio: string];

// prettier-ignore
const PROFILES: readonly Profile[] = [
  [RAILFAN_HANDLE, 41.168, -83.431, 'Trackside in Fostoria most weekends.'],
  [MODERATOR_HANDLE, 39.97, -83.02, 'Rollby team. We read every message.'],
  ['deshler_diamond', 41.215, -83.89, 'Camped at Crossroads Park with the scanner on.'],
  ['nkp_berkshire', 41.28, -82.85, 'Bellevue born. Nickel Plate forever.'],
  ['toledo_terminal', 41.66, -83.58, 'Chicago Line on my lunch break.'],
  ['marion_ac_tower', 40.6, -83.12, 'Volunteer at the depot. Ask me about interlockings.'],
  ['willard_west', 41.06, -82.74, 'B&O man in a CSX world.'],
  ['notch8_nora', 41.04, -83.64, 'Sunrise shots and standard cabs.'],
  ['berea_ben', 41.37, -81.86, 'Two main lines, one lawn chair.'],
  ['heritage_hunter', 41.09, -85.13, '17 of 20 NS heritage units so far.'],
  ['elkhart_ellie', 41.69, -85.96, 'Hump yard regular.'],
  ['windy_city_rails', 41.79, -87.75, 'Every Class I before dinner.'],
  ['curve_watcher', 40.51, -78.4, 'Helpers, grades and brake smoke.'],
  ['rochelle_rita', 41.93, -89.06, 'At the diamonds, rain or shine.'],
  ['kc_junction', 39.06, -94.59, 'Santa Fe Junction after work.'],
  ['overland_owen', 40.71, -99.07, 'Triple track and big skies.'],
  ['transcon_tess', 35.21, -111.63, 'Z trains under the San Francisco Peaks.'],
  ['cajon_carlos', 34.42, -117.31, 'Hill 582 is my second home.'],
  ['cascade_kim', 47.97, -122.19, 'Stevens Pass in every season.'],
  ['front_range_fred', 39.75, -105.02, 'Still looking for Rio Grande paint.'],
  ['lone_star_rails', 32.74, -97.35, 'Tower 55 and points east.'],
  ['funnel_fan', 30.84, -82.02, 'Everything into Florida rolls by my porch.'],
  ['ashland_amy', 37.76, -77.47, 'Street running with my morning coffee.'],
  ['corridor_cat', 40.23, -74.75, 'Catenary, motors and 125 mph.'],
  ['twin_cities_tom', 44.96, -93.11, "Dayton's Bluff, whatever the temperature."],
];

const EMAILS_BY_HANDLE = new Map([
  [RAILFAN_HANDLE, DEMO_EMAILS.user],
  [MODERATOR_HANDLE, DEMO_EMAILS.moderator],
]);

export function seedUsers({
  transaction,
  now,
  random,
}: Pick<SeedContext, 'transaction' | 'now' | 'random'>): Promise<UserRow[]> {
  const rows = PROFILES.map(
    ([handle, homeLat, homeLng, bio]): typeof users.$inferInsert => ({
      id: random.createId(),
      email: EMAILS_BY_HANDLE.get(handle) ?? `${handle}@example.com`,
      handle,
      bio,
      homeLat,
      homeLng,
      timeZone: getTimeZone(homeLat, homeLng),
      role: handle === MODERATOR_HANDLE ? 'moderator' : 'user',
      createdAt: subDays(now, random.getInteger(320, 600)),
    })
  );
  return transaction.insert(users).values(rows).returning();
}
