import type { MapCamera } from '@/core/services/map-view';

/** Fits the lower 48 states on a phone. */
export const COUNTRY_CAMERA: MapCamera = {
  center: { lat: 38.5, lng: -96 },
  zoom: 3.1,
};
