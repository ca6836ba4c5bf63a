import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { railcams } from '../../../src/db/schema/railroads.ts';
import type { UserRow } from '../../../src/db/schema/users.ts';
import type { Position } from '../../../src/modules/geography/distance.ts';
import type { SeedContext } from '../context.ts';
import { createConsistPicker } from './consists.ts';
import { pickNote } from './notes.ts';
import type { SightingPlan } from './plan.ts';
import {
  findNearestSite,
  findSitesNear,
  getPositionPast,
  type Site,
} from './sites.ts';
import { createTrainPicker } from './symbols.ts';

type AgeRange = readonly [minMinutes: number, maxMinutes: number];

/**
 * One range for each pin colour, then four outside the map's default 24 h
 * window, so that the map is not all clusters.
 */
const RECENT_AGES: readonly AgeRange[] = [
  [6, minutesInHour],
  [minutesInHour, 6 * minutesInHour],
  [6 * minutesInHour, minutesInDay],
  [minutesInDay, 2 * minutesInDay],
  [2 * minutesInDay, 3 * minutesInDay],
  [3 * minutesInDay, 5 * minutesInDay],
  [5 * minutesInDay, 7 * minutesInDay],
];
const LOGBOOK_AGES: readonly AgeRange[] = [
  [7 * minutesInDay, 300 * minutesInDay],
];

/** Spreads sightings along a line, away from its vertices. */
const MAX_SITE_OFFSET_MI = 14;

/** Chicago, where the demo railfan sees the western and Canadian railroads. */
const TRIP_DESTINATION = { lat: 41.8, lng: -87.9 };

function getHome({ homeLat, homeLng, handle }: UserRow): Position {
  if (homeLat !== null && homeLng !== null)
    return { lat: homeLat, lng: homeLng };
  throw new Error(`The demo user ${handle} has no home`);
}

export async function createRandomPlans(
  context: SeedContext,
  sites: readonly Site[]
): Promise<SightingPlan[]> {
  const { transaction, random, railfan, moderator, members } = context;
  const pickConsist = await createConsistPicker(context);
  const pickTrain = await createTrainPicker(context);

  const createPlan = (
    author: UserRow,
    site: Site,
    ages: readonly AgeRange[],
    railcam?: typeof railcams.$inferSelect
  ): SightingPlan => {
    const { lat, lng } =
      railcam ?? getPositionPast(site, random.getNumber(0, MAX_SITE_OFFSET_MI));
    const photoProbability = ages === RECENT_AGES ? 0.3 : 0.08;
    const hasPhoto = !railcam && random.getBoolean(photoProbability);
    const plan = {
      ...pickTrain(site),
      lat,
      lng,
      userId: author.id,
      railroadId: context.getRailroadId(site.reportingMark),
      units: pickConsist(site.reportingMark),
      railcamName: railcam?.name ?? null,
      ageMinutes: random.getInteger(...random.pickItem(ages)),
      visibility: random.getBoolean(0.07) ? 'followers' : 'public',
      photoCount: hasPhoto ? 1 : 0,
    } satisfies Omit<SightingPlan, 'note'>;
    return { ...plan, note: pickNote(context, plan) };
  };

  const createTracksidePlans = (
    author: UserRow,
    planCount: number,
    radiusMi: number,
    { ages = RECENT_AGES, center = getHome(author) } = {}
  ): SightingPlan[] => {
    const nearbySites = findSitesNear(sites, center, radiusMi);
    return Array.from({ length: planCount }, () =>
      createPlan(author, random.pickItem(nearbySites), ages)
    );
  };

  const railcamRows = await transaction
    .select()
    .from(railcams)
    .orderBy(railcams.name);
  return [
    ...createTracksidePlans(railfan, 12, 15),
    ...createTracksidePlans(railfan, 70, 45, { ages: LOGBOOK_AGES }),
    ...createTracksidePlans(railfan, 26, 70, {
      ages: LOGBOOK_AGES,
      center: TRIP_DESTINATION,
    }),
    ...createTracksidePlans(moderator, 2, 20),
    ...members.flatMap((member) => [
      ...createTracksidePlans(member, random.getInteger(4, 9), 30),
      ...createTracksidePlans(member, random.getInteger(2, 4), 220),
    ]),
    ...railcamRows.flatMap((railcam) => {
      const site = findNearestSite(sites, railcam);
      return Array.from({ length: random.getInteger(1, 4) }, () =>
        createPlan(random.pickItem(members), site, RECENT_AGES, railcam)
      );
    }),
  ];
}
