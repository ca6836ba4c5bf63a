import { clamp } from 'es-toolkit';

import { getBounds, type Position } from '@/core/geography/position';
import { TILE_SIZE_PT, toRadians } from '@/core/geography/web-mercator';
import type { MapCamera } from '@/core/services/map-view';

const MIN_ZOOM = 1;
const TOWN_ZOOM = 11;

interface Size {
  readonly width: number;
  readonly height: number;
}

function toMercatorY(lat: number): number {
  return Math.asinh(Math.tan(toRadians(lat)));
}

/** The nearest camera at which `positions` lie within `size` points. */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
  maxZoom = TOWN_ZOOM
): MapCamera {
  const bounds = getBounds(positions);
  // In Web Mercator, where the world is 2π wide.
  const [west, east] = [toRadians(bounds.west), toRadians(bounds.east)];
  const [south, north] = [toMercatorY(bounds.south), toMercatorY(bounds.north)];
  const pointsPerUnit = Math.min(
    size.width / (east - west),
    size.height / (north - south)
  );
  const zoom = Math.log2((2 * Math.PI * pointsPerUnit) / TILE_SIZE_PT);
  return {
    center: {
      lat: Math.atan(Math.sinh((south + north) / 2)) / toRadians(1),
      lng: (west + east) / 2 / toRadians(1),
    },
    zoom: clamp(zoom, MIN_ZOOM, maxZoom),
  };
}
