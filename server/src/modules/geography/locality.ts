import getTimeZone from '@photostructure/tz-lookup';
import { bearing } from '@turf/bearing';
import { bearingToAzimuth, lineString } from '@turf/helpers';
import { pointToLineDistance } from '@turf/point-to-line-distance';
import { sql } from 'drizzle-orm';
import { minBy, sortBy } from 'es-toolkit';

import type { Database } from '../../db/client.ts';
import {
  toBox,
  towns,
  type TrackSegmentRow,
  trackSegments,
} from '../../db/schema/geography.ts';
import {
  getBoundsAround,
  getDistanceMi,
  type Position,
  toCoordinates,
} from './distance.ts';
import { decodePolyline } from './tracks/polyline.ts';

/** Nearer than this to a town's centre, the label is the town's name alone. */
const TOWN_RADIUS_MI = 3;
const TRACK_RADIUS_MI = 0.25;
/** The index orders by degrees, which overstates east-west distance. */
const TOWN_CANDIDATE_COUNT = 16;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export interface PositionDescription {
  /** "Fostoria, OH" or "12 mi W of Williams, AZ". Null before towns load. */
  readonly locality: string | null;
  readonly subdivision: string | null;
  readonly trackRailroadId: number | null;
  readonly timeZone: string;
}

function getCompassPoint(from: Position, to: Position): string | undefined {
  const azimuth = bearingToAzimuth(
    bearing(toCoordinates(from), toCoordinates(to))
  );
  return COMPASS_POINTS[Math.round(azimuth / 45) % COMPASS_POINTS.length];
}

async function findLocality(
  database: Database,
  position: Position
): Promise<string | null> {
  const candidates = await database
    .select()
    .from(towns)
    .orderBy(
      sql`point(${towns.lng}, ${towns.lat}) <-> point(${position.lng}, ${position.lat})`
    )
    .limit(TOWN_CANDIDATE_COUNT);
  const town = minBy(candidates, (row) => getDistanceMi(row, position));
  if (!town) return null;

  const townLabel = `${town.name}, ${town.state}`;
  const townDistanceMi = getDistanceMi(town, position);
  if (townDistanceMi < TOWN_RADIUS_MI) return townLabel;
  return `${Math.round(townDistanceMi)} mi ${getCompassPoint(town, position)} of ${townLabel}`;
}

/** Prefers main track: a passing train is rarely on the spur beside it. */
async function findNearestTrack(
  database: Database,
  position: Position
): Promise<TrackSegmentRow | undefined> {
  const searchBox = toBox(getBoundsAround(position, TRACK_RADIUS_MI));
  const segments = await database
    .select()
    .from(trackSegments)
    .where(sql`${toBox(trackSegments)} && ${searchBox}`);
  const nearbySegments = segments
    .map((segment) => ({
      ...segment,
      distanceMi: pointToLineDistance(
        toCoordinates(position),
        lineString(decodePolyline(segment.polyline)),
        { units: 'miles' }
      ),
    }))
    .filter((segment) => segment.distanceMi <= TRACK_RADIUS_MI);
  return sortBy(nearbySegments, [({ isMain }) => !isMain, 'distanceMi'])[0];
}

export async function describePosition(
  database: Database,
  position: Position
): Promise<PositionDescription> {
  const track = await findNearestTrack(database, position);
  return {
    locality: await findLocality(database, position),
    subdivision: track?.subdivision ?? null,
    trackRailroadId: track?.railroadId ?? null,
    timeZone: getTimeZone(position.lat, position.lng),
  };
}
