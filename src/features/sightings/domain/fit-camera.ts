import { degreesToRadians, radiansToDegrees } from '@turf/helpers';
import { clamp } from 'es-toolkit';

import { getBounds, type Position } from '@/core/geography/position';
import { TILE_SIZE_PT } from '@/core/geography/web-mercator';
import type { MapCamera } from '@/core/services/map-view';

const MIN_ZOOM = 1;
export const TOWN_ZOOM = 11;

interface Size {
  readonly width: number;
  readonly height: number;
}

function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan(degreesToRadians(lat)));
}

/** The camera with the highest zoom at which `positions` fit in `size` points. */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
  maxZoom = TOWN_ZOOM
): MapCamera {
  const bounds = getBounds(positions);
  // In Web Mercator, where the world is 2π wide.
  const west = degreesToRadians(bounds.west);
  const east = degreesToRadians(bounds.east);
  const [south, north] = [toMercatorY(bounds.south), toMercatorY(bounds.north)];
  const pointsPerUnit = Math.min(
    size.width / (east - west),
    size.height / (north - south)
  );
  const zoom = Math.log2((2 * Math.PI * pointsPerUnit) / TILE_SIZE_PT);
  return {
    center: {
      lat: radiansToDegrees(Math.atan(Math.sinh((south + north) / 2))),
      lng: radiansToDegrees((west + east) / 2),
    },
    zoom: clamp(zoom, MIN_ZOOM, maxZoom),
  };
}
