import { and, eq, inArray } from 'drizzle-orm';
import { minBy, windowed } from 'es-toolkit';

import { trackSegments } from '../../../src/db/schema/geography.ts';
import {
  getDistanceMi,
  type Position,
} from '../../../src/modules/geography/distance.ts';
import { decodePolyline } from '../../../src/modules/geography/tracks/polyline.ts';
import type { SeedContext } from '../context.ts';
import { RAILROAD_MARKS } from './consists.ts';

/** A vertex of a main line. */
export interface Site extends Position {
  readonly reportingMark: string;
  readonly nextVertex: Position;
}

/** Reads the imported track, so that sightings lie on whichever file was used. */
export async function loadSites({ transaction }: SeedContext): Promise<Site[]> {
  const segments = await transaction
    .select()
    .from(trackSegments)
    .where(
      and(
        eq(trackSegments.isMain, true),
        inArray(trackSegments.ownerMark, RAILROAD_MARKS)
      )
    )
    .orderBy(trackSegments.id);
  return segments.flatMap(({ polyline, ownerMark }) => {
    const vertices = decodePolyline(polyline).map(([lng, lat]) => ({
      lat,
      lng,
    }));
    return windowed(vertices, 2).flatMap(([vertex, nextVertex]) =>
      vertex && nextVertex
        ? { ...vertex, nextVertex, reportingMark: ownerMark }
        : []
    );
  });
}

export function findNearestSite(
  sites: readonly Site[],
  position: Position
): Site {
  const site = minBy(sites, (item) => getDistanceMi(item, position));
  if (site) return site;
  throw new Error(
    `The track file has no main track of ${RAILROAD_MARKS.join(', ')}`
  );
}

/** Never empty: it holds the nearest site, even if that is beyond `radiusMi`. */
export function findSitesNear(
  sites: readonly Site[],
  position: Position,
  radiusMi: number
): Site[] {
  return [
    findNearestSite(sites, position),
    ...sites.filter((site) => getDistanceMi(site, position) <= radiusMi),
  ];
}

/** The position on the track `offsetMi` past the site, at most its next vertex. */
export function getPositionPast(site: Site, offsetMi: number): Position {
  const { lat, lng, nextVertex } = site;
  const fraction = Math.min(1, offsetMi / getDistanceMi(site, nextVertex));
  return {
    lat: lat + (nextVertex.lat - lat) * fraction,
    lng: lng + (nextVertex.lng - lng) * fraction,
  };
}
