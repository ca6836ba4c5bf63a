import { degreesToRadians, lengthToDegrees } from '@turf/helpers';

import type { Bounds, Position } from '@/core/geography/position';
import { getLngDegreesPerPoint } from '@/core/geography/web-mercator';
import type { MapCamera, MapViewport } from '@/core/services/map-view';
import { TOWN_ZOOM } from '@/features/sightings/domain/fit-camera';

export const ZOOMS = {
  region: 8.5,
  town: TOWN_ZOOM,
  sighting: 13,
  /** A cluster that needs a higher zoom to separate is listed in the sheet. */
  maxSeparation: 17,
} as const;

/** A change of the map's padding can move its centre by this much. */
const CENTER_TOLERANCE_PT = 100;

function getLatitudeScale(lat: number): number {
  return Math.cos(degreesToRadians(lat));
}

function getDegreesPerPoint({ center, zoom }: MapCamera): Position {
  const lng = getLngDegreesPerPoint(zoom);
  return { lng, lat: lng * getLatitudeScale(center.lat) };
}

/** Two opposite corners of the square around a circle. */
export function getCircleCorners(
  { lat, lng }: Position,
  radiusMi: number
): Position[] {
  const latRadius = lengthToDegrees(radiusMi, 'miles');
  const lngRadius = latRadius / getLatitudeScale(lat);
  return [
    { lat: lat - latRadius, lng: lng - lngRadius },
    { lat: lat + latRadius, lng: lng + lngRadius },
  ];
}

/** The viewport's bounds, moved outward by distances in screen points. */
export function extendViewport(
  viewport: MapViewport,
  {
    top = 0,
    bottom = 0,
    side = 0,
  }: Partial<Record<'top' | 'bottom' | 'side', number>>
): Bounds {
  const { lat, lng } = getDegreesPerPoint(viewport);
  const { west, south, east, north } = viewport.bounds;
  return {
    west: west - side * lng,
    south: south - bottom * lat,
    east: east + side * lng,
    north: north + top * lat,
  };
}

export function isSameCamera(first: MapCamera, second: MapCamera): boolean {
  const { lat, lng } = getDegreesPerPoint(first);
  const distancePt = Math.hypot(
    (first.center.lat - second.center.lat) / lat,
    (first.center.lng - second.center.lng) / lng
  );
  return (
    Math.abs(first.zoom - second.zoom) < 0.5 && distancePt < CENTER_TOLERANCE_PT
  );
}
