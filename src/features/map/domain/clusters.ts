import { compact, memoize } from 'es-toolkit';
import Supercluster from 'supercluster';

import {
  type Bounds,
  containsPosition,
  type Position,
} from '@/core/geography/position';
import { snapToGrid } from '@/features/tracks/domain/grid-viewport';

import { TILE_SIZE_PT } from './camera';
import type { Pin } from './pins';

const CLUSTER_RADIUS_PT = 44;
const ZOOM_STEP = 0.5;

export interface Cluster {
  readonly position: Position;
  readonly pinCount: number;
  readonly newestPin: Pin;
  readonly oldestPin: Pin;
  readonly getPins: () => Pin[];
}

export interface ClusterQuery {
  readonly bounds: Bounds;
  readonly zoom: number;
  /** Pins are grouped more coarsely until at most this many clusters remain. */
  readonly maxCount: number;
}

/** Indexes into an array of pins that is sorted newest first. */
interface PinRange {
  newestIndex: number;
  oldestIndex: number;
}

function createLevel(
  pins: readonly Pin[],
  zoom: number
): Supercluster<PinRange, PinRange> {
  const points = pins.map(({ lng, lat }, index) => ({
    type: 'Feature' as const,
    properties: { newestIndex: index, oldestIndex: index },
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
  }));
  // Supercluster groups in input order: with the oldest first, a new pin
  // leaves the other clusters as they are.
  points.reverse();
  return new Supercluster<PinRange, PinRange>({
    // Its levels are whole numbers, so the radius takes the zoom's fraction.
    minZoom: Math.floor(zoom),
    maxZoom: Math.floor(zoom),
    radius: CLUSTER_RADIUS_PT / 2 ** (zoom % 1),
    extent: TILE_SIZE_PT,
    reduce(range, { newestIndex, oldestIndex }) {
      range.newestIndex = Math.min(range.newestIndex, newestIndex);
      range.oldestIndex = Math.max(range.oldestIndex, oldestIndex);
    },
  }).load(points);
}

/** Clusters each zoom level on first use, so a live pin costs only one level. */
function createIndex(pins: readonly Pin[]): (query: ClusterQuery) => Cluster[] {
  const getLevel = memoize((zoom: number) => createLevel(pins, zoom));

  return function queryIndex(query): Cluster[] {
    const zoom = Math.max(Math.round(query.zoom / ZOOM_STEP) * ZOOM_STEP, 0);
    const level = getLevel(zoom);
    const { west, south, east, north } = query.bounds;
    const features = level.getClusters([west, south, east, north], zoom);
    if (features.length > query.maxCount && zoom > 0)
      return queryIndex({ ...query, zoom: zoom - ZOOM_STEP });

    return features.flatMap((feature): Cluster | [] => {
      const { properties, geometry } = feature;
      const [lng = 0, lat = 0] = geometry.coordinates;
      const newestPin = pins[properties.newestIndex];
      const oldestPin = pins[properties.oldestIndex];
      if (!newestPin || !oldestPin) return [];
      const isGroup = 'cluster_id' in properties;
      return {
        position: { lat, lng },
        pinCount: isGroup ? properties.point_count : 1,
        newestPin,
        oldestPin,
        getPins() {
          const leaves = isGroup
            ? level.getLeaves(properties.cluster_id, Infinity)
            : [feature];
          return compact(
            leaves.map((leaf) => pins[leaf.properties.newestIndex])
          );
        },
      };
    });
  };
}

/**
 * Returns a function that clusters `pins`, which are sorted newest first. It
 * indexes only the pins of the grid cells around `query.bounds`, and keeps
 * that index until those pins change.
 */
export function createClusterer(): (
  pins: readonly Pin[],
  query: ClusterQuery
) => Cluster[] {
  let indexedPins: readonly Pin[] = [];
  let queryIndex = createIndex(indexedPins);
  return (pins, query) => {
    const area = snapToGrid(query);
    const areaPins = pins.filter((pin) => containsPosition(area, pin));
    const isIndexed =
      areaPins.length === indexedPins.length &&
      areaPins.every((pin, index) => pin === indexedPins[index]);
    if (!isIndexed) {
      indexedPins = areaPins;
      queryIndex = createIndex(areaPins);
    }
    return queryIndex(query);
  };
}
