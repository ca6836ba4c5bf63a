import { clamp } from 'es-toolkit';

import { LIMITS } from '@/core/api/generated/limits';
import type { Bounds } from '@/core/geography/position';
import type { MapViewport } from '@/core/services/map-view';

export interface GridViewport extends Bounds {
  readonly zoom: number;
}

/**
 * Widens a viewport to whole cells of its zoom's grid, so that nearby
 * viewports share one cached response.
 */
export function snapToGrid({
  bounds,
  zoom: exactZoom,
}: Pick<MapViewport, 'bounds' | 'zoom'>): GridViewport {
  const zoom = clamp(Math.floor(exactZoom), 0, LIMITS.geography.maxTrackZoom);
  const cellDegrees = 360 / 2 ** zoom;
  // The bounds exclude the strips of map behind floating controls.
  const latMargin = cellDegrees / 2;
  const roundDown = (degrees: number): number =>
    Math.floor(degrees / cellDegrees) * cellDegrees;
  const roundUp = (degrees: number): number =>
    Math.ceil(degrees / cellDegrees) * cellDegrees;
  return {
    zoom,
    west: clamp(roundDown(bounds.west), -180, 180),
    south: clamp(roundDown(bounds.south - latMargin), -90, 90),
    east: clamp(roundUp(bounds.east), -180, 180),
    north: clamp(roundUp(bounds.north + latMargin), -90, 90),
  };
}
