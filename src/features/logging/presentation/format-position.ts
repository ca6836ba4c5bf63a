import type { Position } from '@/core/geography/position';

/** Stands in for the locality, which only the server knows. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
