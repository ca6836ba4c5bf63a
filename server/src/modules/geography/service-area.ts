import type { Bounds, Position } from './distance.ts';

export const SERVICE_AREA = {
  lower48: { west: -125, south: 24.3, east: -66.8, north: 49.5 },
  alaska: { west: -180, south: 51, east: -129.9, north: 71.5 },
  hawaii: { west: -160.6, south: 18.8, east: -154.7, north: 22.4 },
} satisfies Record<string, Bounds>;

export function isInServiceArea({ lat, lng }: Position): boolean {
  return Object.values(SERVICE_AREA).some(
    ({ west, south, east, north }) =>
      lng >= west && lng <= east && lat >= south && lat <= north
  );
}
