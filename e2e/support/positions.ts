import type { Position } from '@/core/geography/position';

/** The demo railfan's home, where the demo sightings are densest. */
export const FOSTORIA: Position = { lat: 41.157, lng: -83.417 };
