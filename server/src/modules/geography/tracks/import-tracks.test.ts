import { gzipSync } from 'node:zlib';

import { describe, expect, test } from 'vitest';

import { useTestServer } from '../../../../test/test-server.ts';
import {
  createTrackFeature,
  createTrackImporters,
  FOSTORIA_LINE,
  toGeoJson,
} from '../../../../test/track-files.ts';
import { trackSegments } from '../../../db/schema/geography.ts';
import { OperatorError } from '../../../operator-error.ts';
import { importTracks } from './import-tracks.ts';

const server = useTestServer();
const { importContent, importFeatures } = createTrackImporters(server);

const VALID_FILE = toGeoJson([createTrackFeature()]);

async function getOwnerMarks() {
  const rows = await server.database
    .select()
    .from(trackSegments)
    .orderBy(trackSegments.id);
  return rows.map((row) => row.ownerMark);
}

function createOwnedFeature(RROWNER1, properties = {}) {
  return createTrackFeature(FOSTORIA_LINE, { RROWNER1, ...properties });
}

function toFileWithGeometry(geometry) {
  return toGeoJson([{ ...createTrackFeature(), geometry }]);
}

describe('importTracks', () => {
  test.each([
    ['a plain file', VALID_FILE],
    ['a gzipped file', gzipSync(VALID_FILE)],
    ['a file with a byte order mark', `\uFEFF${VALID_FILE}`],
    [
      'null for a blank field',
      toGeoJson([createOwnedFeature(null, { SUBDIV: null })]),
    ],
    [
      'positions with an elevation',
      toGeoJson([
        createTrackFeature([
          [-83, 41, 230],
          [-84, 41, 240],
        ]),
      ]),
    ],
    [
      'a line of zero length',
      toGeoJson([
        createTrackFeature([
          [-83, 41],
          [-83, 41],
          [-83, 41],
        ]),
      ]),
    ],
    [
      'a loop',
      toGeoJson([
        createTrackFeature([
          [-83, 41],
          [-83.001, 41],
          [-83, 41.001],
          [-83, 41],
        ]),
      ]),
    ],
    [
      'a MultiLineString',
      toFileWithGeometry({
        type: 'MultiLineString',
        coordinates: [FOSTORIA_LINE],
      }),
    ],
  ])('reads %s', async (_name, content) => {
    expect(await importContent(content)).toEqual({ segmentCount: 1 });
  });

  test('keeps only US main and industrial track', async () => {
    await importFeatures([
      createOwnedFeature('NS'),
      createOwnedFeature('WE', { NET: 'I' }),
      createOwnedFeature('UP', { NET: 'Y' }),
      createOwnedFeature('CN', { COUNTRY: 'CA' }),
    ]);

    expect(await getOwnerMarks()).toEqual(['NS', 'WE']);
  });

  test('replaces the previous track', async () => {
    await importFeatures([createOwnedFeature('NS')]);

    await importFeatures([createOwnedFeature('UP')]);

    expect(await getOwnerMarks()).toEqual(['UP']);
  });

  test.each([
    ['a truncated file', VALID_FILE.slice(0, -10), /as GeoJSON/],
    [
      'a truncated gzip file',
      gzipSync(VALID_FILE).subarray(0, -12),
      /unexpected end of file/,
    ],
    ['an empty file', '', /as GeoJSON/],
    ['a CSV file', 'OBJECTID,NET\n1,M', /as GeoJSON/],
    ['other JSON', '{"error":"timeout"}', /has no features/],
    [
      'another data set',
      toGeoJson([{ properties: { name: 'I-75' } }]),
      /Feature 1 .*properties\.COUNTRY/,
    ],
    [
      'projected coordinates',
      toGeoJson([
        createTrackFeature([
          [-9e6, 5e6],
          [-9e6, 6e6],
        ]),
      ]),
      /WGS 84/,
    ],
    [
      'points',
      toFileWithGeometry({ type: 'Point', coordinates: [-83, 41] }),
      /geometry\.type/,
    ],
  ])('refuses %s with its cause', async (_name, content, message) => {
    const error = await importContent(content).catch((cause) => cause);

    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toMatch(message);
  });

  test('names a file that does not exist', async () => {
    await expect(
      importTracks(server.database, 'absent.geojson')
    ).rejects.toThrow(/absent\.geojson.*no such file/);
  });

  test('keeps the previous track when a late feature is invalid', async () => {
    await importFeatures([createOwnedFeature('NS')]);
    const validFeatures = Array(600).fill(createOwnedFeature('UP'));

    await expect(importFeatures([...validFeatures, {}])).rejects.toThrow(
      'Feature 601'
    );

    expect(await getOwnerMarks()).toEqual(['NS']);
  });
});
