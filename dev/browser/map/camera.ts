import { clamp } from 'es-toolkit';
import type { CameraOptions, Map as MapLibreMap } from 'maplibre-gl';

import type { MapCamera, MapViewport } from '@/core/services/map-view';

/** MapLibre's tiles are 512 px wide, so its zoom is one less than the app's. */
const ZOOM_OFFSET = 1;

export function toCameraOptions({ center, zoom }: MapCamera): CameraOptions {
  return { center, zoom: zoom - ZOOM_OFFSET };
}

/** The bounds leave out the padding, as those of Google Maps do. */
export function getViewport(map: MapLibreMap): MapViewport {
  const { clientWidth, clientHeight } = map.getContainer();
  const { top = 0, bottom = 0 } = map.getPadding();
  const northWest = map.unproject([0, top]);
  const southEast = map.unproject([
    clientWidth,
    Math.max(clientHeight - bottom, top + 1),
  ]);
  const { lat, lng } = map.getCenter();
  return {
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
    bounds: {
      west: clamp(northWest.lng, -180, 180),
      south: southEast.lat,
      east: clamp(southEast.lng, -180, 180),
      north: northWest.lat,
    },
  };
}
