import { memoize } from 'es-toolkit';
import type { FeatureCollection } from 'geojson';
import {
  addProtocol,
  type LayerSpecification,
  type Map as MapLibreMap,
  type StyleSpecification,
} from 'maplibre-gl';

import type { MapPolyline } from '@/core/services/map-view';
import type { Colors } from '@/core/theme/colors';
import { FONTS } from '@/core/theme/tokens';

export const POLYLINE_SOURCE_ID = 'polylines';
const FILE_SOURCE_IDS = ['countries', 'lakes', 'nation', 'borders', 'towns'];

/** `dev/prepare-browser-map.mts` writes the files. Each is fetched only once. */
const fetchSource = memoize(async (sourceId: string): Promise<object> => {
  const response = await fetch(`/map/${sourceId}.json`);
  return response.json();
});

addProtocol('preview', async ({ url }) => ({
  data: await fetchSource(url.replace('preview://', '')),
}));

export function toFeatureCollection(
  polylines: readonly MapPolyline[]
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: polylines.map(({ positions, color, width }) => ({
      type: 'Feature',
      properties: { color, width },
      geometry: {
        type: 'LineString',
        coordinates: positions.map(({ lat, lng }) => [lng, lat]),
      },
    })),
  };
}

function createFillLayer(source: string, color: string): LayerSpecification {
  return { id: source, source, type: 'fill', paint: { 'fill-color': color } };
}

function createLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'water',
      type: 'background',
      paint: { 'background-color': colors.mapWater },
    },
    createFillLayer('countries', colors.mapLand),
    createFillLayer('lakes', colors.mapWater),
    createFillLayer('nation', colors.mapLand),
    {
      id: 'borders',
      source: 'borders',
      type: 'line',
      paint: {
        'line-color': colors.trackOther,
        'line-width': 0.8,
        'line-dasharray': [4, 3],
      },
    },
    {
      id: POLYLINE_SOURCE_ID,
      source: POLYLINE_SOURCE_ID,
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    },
    {
      id: 'towns',
      source: 'towns',
      type: 'symbol',
      filter: ['>=', ['zoom'], ['get', 'minZoom']],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONTS.regular, 'sans-serif'],
        'text-size': ['step', ['get', 'population'], 11, 100_000, 12],
        'text-padding': 16,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: {
        'text-color': colors.textSecondary,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1.5,
      },
    },
  ];
}

export function createMapStyle(colors: Colors): StyleSpecification {
  const fileSources = FILE_SOURCE_IDS.map((id) => [
    id,
    { type: 'geojson', data: `preview://${id}`, maxzoom: 10 },
  ]);
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...Object.fromEntries(fileSources),
      [POLYLINE_SOURCE_ID]: { type: 'geojson', data: toFeatureCollection([]) },
    },
    layers: createLayers(colors),
  };
}

/** Changes the layers and keeps the loaded sources. */
export function applyColors(map: MapLibreMap, colors: Colors): void {
  map.setStyle({ ...map.getStyle(), layers: createLayers(colors) });
}
