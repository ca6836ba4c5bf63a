import { withTemporaryFile } from '../dev/temporary-file.ts';
import { importTracks } from '../src/modules/geography/tracks/import-tracks.ts';
import type { TestServer } from './test-server.ts';

/** Runs east to west through Fostoria. */
export const FOSTORIA_LINE = [
  [-83.3, 41.153],
  [-83.5, 41.153],
];

export function createTrackFeature(
  coordinates = FOSTORIA_LINE,
  properties = {}
) {
  return {
    type: 'Feature',
    properties: {
      COUNTRY: 'US',
      NET: 'M',
      RROWNER1: 'NS',
      SUBDIV: 'FOSTORIA DISTRICT',
      ...properties,
    },
    geometry: { type: 'LineString', coordinates },
  };
}

export function toGeoJson(features: unknown[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** Returns functions that import track through a temporary file. */
export function createTrackImporters(server: TestServer) {
  const importContent = (content: string | Buffer) =>
    withTemporaryFile(content, (filePath) =>
      importTracks(server.database, filePath)
    );
  return {
    importContent,
    importFeatures: (features: unknown[]) => importContent(toGeoJson(features)),
  };
}
