import { memoize, sortBy } from 'es-toolkit';
import Supercluster from 'supercluster';

import type { Bounds, Position } from '@/core/geography/position';

import { TILE_SIZE_PT } from './camera';
import type { Pin } from './pins';

const CLUSTER_RADIUS_PT = 56;
const ZOOM_STEP = 0.5;

export interface Cluster {
  readonly position: Position;
  /** Newest first. */
  readonly pins: readonly [Pin, ...Pin[]];
}

/** Returns at most `maxCount` clusters, grouping more coarsely if it must. */
export type ClusterIndex = (
  bounds: Bounds,
  zoom: number,
  maxCount: number
) => Cluster[];

/**
 * Clusters each zoom level on first use. Panning then costs only a lookup, and
 * a live pin recomputes one level instead of twenty.
 *
 * @param pins - Newest first.
 */
export function createClusterIndex(pins: readonly Pin[]): ClusterIndex {
  // Supercluster groups in input order: with the oldest first, a new pin
  // leaves the other clusters as they are.
  const points = pins
    .map((pin, rank) => ({
      type: 'Feature' as const,
      properties: { pin, rank },
      geometry: { type: 'Point' as const, coordinates: [pin.lng, pin.lat] },
    }))
    .reverse();
  const getLevel = memoize((zoom: number) =>
    new Supercluster<{ pin: Pin; rank: number }, object>({
      // Its levels are whole numbers, so the radius takes the zoom's fraction.
      minZoom: Math.floor(zoom),
      maxZoom: Math.floor(zoom),
      radius: CLUSTER_RADIUS_PT / 2 ** (zoom % 1),
      extent: TILE_SIZE_PT,
    }).load(points)
  );

  return function getClusters(bounds, exactZoom, maxCount): Cluster[] {
    const zoom = Math.max(Math.round(exactZoom / ZOOM_STEP) * ZOOM_STEP, 0);
    const level = getLevel(zoom);
    const { west, south, east, north } = bounds;
    const features = level.getClusters([west, south, east, north], zoom);
    if (features.length > maxCount && zoom > 0)
      return getClusters(bounds, zoom - ZOOM_STEP, maxCount);

    return features.flatMap(({ properties, geometry }): Cluster | [] => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves =
        'cluster_id' in properties
          ? level
              .getLeaves(properties.cluster_id, Infinity)
              .map((leaf) => leaf.properties)
          : [properties];
      const [newestPin, ...olderPins] = sortBy(leaves, ['rank']).map(
        ({ pin }) => pin
      );
      return newestPin
        ? { position: { lat, lng }, pins: [newestPin, ...olderPins] }
        : [];
    });
  };
}
