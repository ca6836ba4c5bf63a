import polylineCodec from '@googlemaps/polyline-codec';

import type { Bounds, Coordinates } from '../distance.ts';

export function decodePolyline(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline).map(([lat, lng]) => [lng, lat]);
}

/** Returns the geometry columns of a track table for `line`. */
export function encodeGeometry(
  line: readonly Coordinates[]
): Bounds & { readonly polyline: string } {
  const box = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lng, lat] of line) {
    box.west = Math.min(box.west, lng);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lng);
    box.north = Math.max(box.north, lat);
  }
  const polyline = polylineCodec.encode(line.map(([lng, lat]) => [lat, lng]));
  return { ...box, polyline };
}
