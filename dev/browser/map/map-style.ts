import type { FeatureCollection } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import type { MapPolyline } from '@/core/services/map-view';
import type { Colors } from '@/core/theme/colors';
import { FONTS } from '@/core/theme/tokens';

const POLYLINE_SOURCE_ID = 'polylines';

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

/** The GeoJSON files come from `dev/prepare-browser-map.mts`. */
export function createMapStyle(
  colors: Colors,
  polylines: FeatureCollection
): StyleSpecification {
  const fileSources = ['countries', 'lakes', 'nation', 'borders', 'towns'].map(
    (name) => [
      name,
      {
        type: 'geojson',
        data: `${location.origin}/map/${name}.json`,
        maxzoom: 10,
      },
    ]
  );
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...Object.fromEntries(fileSources),
      [POLYLINE_SOURCE_ID]: { type: 'geojson', data: polylines },
    },
    layers: createLayers(colors),
  };
}
