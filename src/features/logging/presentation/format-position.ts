import type { Position } from '@/core/geography/position';

/** The fallback for a locality, which only the server can resolve. */
export function formatPosition({ lat, lng }: Position): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
