import { memoize } from 'es-toolkit';
import Supercluster from 'supercluster';

import { type Bounds, containsPosition } from '@/core/geography/position';
import { TILE_SIZE_PT } from '@/core/geography/web-mercator';
import { snapToGrid } from '@/features/tracks/domain/grid-viewport';

import { groupIntoCells } from './pin-cells';
import type { Pin } from './pins';

export const MAX_MARKER_COUNT = 150;

const CLUSTER_RADIUS_PT = 44;
const ZOOM_STEP = 0.5;

interface ClusterSummary {
  /** The cluster is drawn at this pin: unlike a centroid, it overlaps no other. */
  readonly anchorPin: Pin;
  newestPin: Pin;
  pinCount: number;
}

interface CellSummary extends ClusterSummary {
  readonly pins: readonly Pin[];
}

export interface Cluster extends Readonly<ClusterSummary> {
  readonly getPins: () => readonly Pin[];
}

export interface ClusterQuery {
  readonly bounds: Bounds;
  readonly zoom: number;
  /** Pins are grouped more coarsely until at most this many clusters remain. */
  readonly maxCount: number;
}

/** Clusters grid cells, which are far fewer than the pins in a wide view. */
function createLevel(
  pins: readonly Pin[],
  zoom: number
): Supercluster<CellSummary, ClusterSummary> {
  // Supercluster grows clusters in input order, so each is at its fullest cell.
  const cells = groupIntoCells(pins, zoom).sort(
    (first, second) => second.pins.length - first.pins.length
  );
  const points = cells.map(({ oldestPin, newestPin, pins }) => ({
    type: 'Feature' as const,
    properties: {
      anchorPin: oldestPin,
      newestPin,
      pinCount: pins.length,
      pins,
    },
    geometry: {
      type: 'Point' as const,
      coordinates: [oldestPin.lng, oldestPin.lat],
    },
  }));
  return new Supercluster<CellSummary, ClusterSummary>({
    // Its levels are whole numbers, so the radius takes the zoom's fraction.
    minZoom: Math.floor(zoom),
    maxZoom: Math.floor(zoom),
    radius: CLUSTER_RADIUS_PT / 2 ** (zoom % 1),
    extent: TILE_SIZE_PT,
    reduce(summary, { pinCount, newestPin }) {
      summary.pinCount += pinCount;
      if (newestPin.observedAtMs > summary.newestPin.observedAtMs)
        summary.newestPin = newestPin;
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

    return features.map(({ properties }) => ({
      anchorPin: properties.anchorPin,
      newestPin: properties.newestPin,
      pinCount: properties.pinCount,
      getPins: () =>
        'cluster_id' in properties
          ? level
              .getLeaves(properties.cluster_id, Infinity)
              .flatMap((leaf) => leaf.properties.pins)
          : properties.pins,
    }));
  };
}

/**
 * Returns a function that clusters `pins`, which are sorted newest first. It
 * indexes only the pins of the tiles around `query.bounds`, and keeps that
 * index until those pins change.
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
