import { range, sumBy } from 'es-toolkit';

import { createClusterIndex } from './clusters';

const COUNTRY = { west: -130, south: 20, east: -60, north: 55 };

function createPin(index, lat, lng) {
  return {
    id: `pin-${index}`,
    lat,
    lng,
    railroadId: 1,
    direction: 'E',
    source: 'trackside',
    observedAtMs: -index,
  } as const;
}

const nationalPins = range(10_000).map((index) =>
  createPin(
    index,
    26 + (index % 100) * 0.22,
    -124 + Math.floor(index / 100) * 0.55
  )
);

describe.each([0, 3, 5.7, 9, 14, 21])('10,000 pins at zoom %d', (zoom) => {
  const getClusters = () =>
    createClusterIndex(nationalPins)(COUNTRY, zoom, 150);

  test('make at most 150 markers', () => {
    expect(getClusters().length).toBeLessThanOrEqual(150);
  });

  test('are each counted once', () => {
    expect(sumBy(getClusters(), ({ pins }) => pins.length)).toBe(10_000);
  });
});

test('keeps 50 pins at one spot in one cluster, newest first', () => {
  const pins = range(50).map((index) => createPin(index, 41, -83));

  expect(createClusterIndex(pins)(COUNTRY, 20, 150)).toMatchObject([{ pins }]);
});

test('separates pins 1 mi apart at town zoom', () => {
  const pins = [createPin(0, 41, -83), createPin(1, 41.015, -83)];

  expect(createClusterIndex(pins)(COUNTRY, 12, 150)).toHaveLength(2);
});

test('returns nothing for no pins', () => {
  expect(createClusterIndex([])(COUNTRY, 5, 150)).toEqual([]);
});
