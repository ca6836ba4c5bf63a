import { degreesToRadians } from '@turf/helpers';
import type { BoundingBox, Camera, LatLng } from 'react-native-maps';

import type { Position } from '@/core/geography/position';
import { TILE_SIZE_PT } from '@/core/geography/web-mercator';
import type { MapCamera, MapViewport } from '@/core/services/map-view';

const EQUATOR_LENGTH_M = 40_075_016;
const APPLE_FIELD_OF_VIEW_RAD = Math.PI / 6;

export function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

/** Google Maps reads `zoom`; Apple Maps reads `altitude`. */
export function toNativeCamera(
  { center, zoom }: MapCamera,
  mapHeightPt: number
): Camera {
  const metersPerPoint =
    (EQUATOR_LENGTH_M * Math.cos(degreesToRadians(center.lat))) /
    (TILE_SIZE_PT * 2 ** zoom);
  return {
    center: toLatLng(center),
    zoom,
    altitude:
      (metersPerPoint * mapHeightPt) /
      2 /
      Math.tan(APPLE_FIELD_OF_VIEW_RAD / 2),
    heading: 0,
    pitch: 0,
  };
}

/** A view across the antimeridian keeps its western-hemisphere part. */
export function toViewport(
  camera: Camera,
  { southWest, northEast }: BoundingBox,
  mapWidthPt: number
): MapViewport {
  const crossesAntimeridian = southWest.longitude > northEast.longitude;
  const lngSpan =
    northEast.longitude - southWest.longitude + (crossesAntimeridian ? 360 : 0);
  return {
    center: toPosition(camera.center),
    // Apple Maps reports no zoom.
    zoom:
      camera.zoom || Math.log2((360 * mapWidthPt) / (TILE_SIZE_PT * lngSpan)),
    bounds: {
      west: crossesAntimeridian ? -180 : southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    },
  };
}
