import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { RAILROADS } from '../../../../test/railroads.ts';
import { useTestServer } from '../../../../test/test-server.ts';
import {
  createTrackFeature,
  createTrackImporters,
  FOSTORIA_LINE,
} from '../../../../test/track-files.ts';
import { decodePolyline } from './polyline.ts';

const server = useTestServer();
const { importFeatures } = createTrackImporters(server);

const NEAR_VIEW = {
  zoom: 13,
  west: -83.6,
  south: 41,
  east: -83.2,
  north: 41.4,
};
const FAR_VIEW = { zoom: 4, west: -125, south: 24, east: -66, north: 50 };

const [A, B, C, D] = [
  [-83.5, 41.1],
  [-83.4, 41.101],
  [-83.3, 41.1],
  [-83.3, 41.12],
];

async function getLines(view) {
  return (await server.guest.get('/tracks').query(view).expect(200)).body.lines;
}

async function getCoordinates(view) {
  return (await getLines(view)).map((line) => decodePolyline(line.polyline));
}

describe('GET /tracks', () => {
  test("chains one owner's segments whatever their direction", async () => {
    await importFeatures(
      [
        [D, C],
        [A, B],
        [B, C],
      ].map((line) => createTrackFeature(line))
    );

    expect(await getCoordinates(NEAR_VIEW)).toEqual([[A, B, C, D]]);
  });

  test("keeps two owners' segments apart", async () => {
    await importFeatures([
      createTrackFeature([A, B]),
      createTrackFeature([B, C], { RROWNER1: 'UP' }),
    ]);

    expect(await getLines(NEAR_VIEW)).toHaveLength(2);
  });

  test('keeps every branch of a junction', async () => {
    await importFeatures(
      [
        [A, C],
        [C, D],
        [C, B],
      ].map((line) => createTrackFeature(line))
    );

    expect(await getCoordinates(NEAR_VIEW)).toEqual([
      [A, C, B],
      [C, D],
    ]);
  });

  test('simplifies a line at far zoom', async () => {
    await importFeatures([createTrackFeature([A, B, C])]);

    expect(await getCoordinates(FAR_VIEW)).toEqual([[A, C]]);
  });

  test.each([
    ['far', FAR_VIEW, 0],
    ['near', NEAR_VIEW, 1],
  ])(
    'adds industrial track only at near zoom: %s',
    async (_name, view, lineCount) => {
      await importFeatures([createTrackFeature(FOSTORIA_LINE, { NET: 'I' })]);

      expect(await getLines(view)).toHaveLength(lineCount);
    }
  );

  test('leaves out track beyond the bounds', async () => {
    await importFeatures([
      createTrackFeature([
        [-100, 40],
        [-101, 40],
      ]),
    ]);

    expect(await getLines(NEAR_VIEW)).toEqual([]);
  });

  test.each([
    ['NS', RAILROADS.NS.id],
    ['CSX', RAILROADS.CSXT.id],
    ['ZZZZ', null],
    ['', null],
  ])(
    'links the owner %s to its railroad, if any',
    async (RROWNER1, railroadId) => {
      await importFeatures([createTrackFeature(FOSTORIA_LINE, { RROWNER1 })]);

      expect(await getLines(NEAR_VIEW)).toMatchObject([{ railroadId }]);
    }
  );

  test('returns the 500 longest of more lines', async () => {
    const shortestLine = [
      [-90, 30],
      [-90.01, 30],
    ];
    const lines = range(500).map((index) => [
      [-90, 35 + index / 100],
      [-91, 35 + index / 100],
    ]);
    await importFeatures(
      [shortestLine, ...lines].map((line) => createTrackFeature(line))
    );

    const coordinates = await getCoordinates(FAR_VIEW);

    expect(coordinates).toHaveLength(500);
    expect(coordinates).not.toContainEqual(shortestLine);
  });

  test('marks the response as cacheable for a day', async () => {
    const response = await server.guest.get('/tracks').query(FAR_VIEW);

    expect(response.headers['cache-control']).toBe('public, max-age=86400');
  });

  test('refuses the whole country at near zoom', async () => {
    const response = await server.guest
      .get('/tracks')
      .query({ ...FAR_VIEW, zoom: 13 });

    expect(response.body.code).toBe('invalid_input');
  });
});
