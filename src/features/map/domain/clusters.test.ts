import { once, range, sumBy } from 'es-toolkit';
import Supercluster from 'supercluster';

import { createClusterer } from './clusters';

const COUNTRY = { west: -130, south: 20, east: -60, north: 55 };
const OHIO = { west: -84.2, south: 40, east: -83.3, north: 41.5 };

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

function clusterPins(pins, zoom) {
  return createClusterer()(pins, { bounds: COUNTRY, zoom, maxCount: 150 });
}

describe.each([0, 3, 5.7, 9, 14, 21])('10,000 pins at zoom %d', (zoom) => {
  const getClusters = once(() => clusterPins(nationalPins, zoom));

  test('make at most 150 markers', () => {
    expect(getClusters().length).toBeLessThanOrEqual(150);
  });

  test('are each counted once', () => {
    expect(sumBy(getClusters(), ({ pinCount }) => pinCount)).toBe(10_000);
  });
});

describe('50 pins at one position', () => {
  const pins = range(50).map((index) => createPin(index, 41, -83));

  test('are all in one cluster', () => {
    const [cluster] = clusterPins(pins, 20);

    expect(new Set(cluster.getPins())).toEqual(new Set(pins));
  });

  test('give their cluster its newest pin', () => {
    expect(clusterPins(pins, 20)).toMatchObject([
      { newestPin: { id: 'pin-0' } },
    ]);
  });

  test('have the oldest as their anchor', () => {
    expect(clusterPins(pins, 20)).toMatchObject([
      { anchorPin: { id: 'pin-49' } },
    ]);
  });
});

test('separates pins 1 mi apart at zoom 12', () => {
  const pins = [createPin(0, 41, -83), createPin(1, 41.015, -83)];

  expect(clusterPins(pins, 12)).toHaveLength(2);
});

test('anchors a cluster where most of its pins are', () => {
  const pins = [
    createPin(0, 41, -83),
    createPin(1, 41, -83),
    createPin(2, 41, -83.2),
  ];

  expect(clusterPins(pins, 8)).toMatchObject([
    { anchorPin: { lng: -83 }, pinCount: 3 },
  ]);
});

test('each of 10,000 pins is listed by one cluster', () => {
  const clusters = clusterPins(nationalPins, 3);

  const listedPins = clusters.flatMap((cluster) => cluster.getPins());

  expect(listedPins.map(({ id }) => id).sort()).toEqual(
    nationalPins.map(({ id }) => id).sort()
  );
});

test('returns nothing for no pins', () => {
  expect(clusterPins([], 5)).toEqual([]);
});

describe('the index of 10,000 pins', () => {
  const regionalQuery = { bounds: OHIO, zoom: 8.5, maxCount: 150 };

  /** Runs `query` once, and spies on each later build of an index. */
  function createWarmClusterer(query) {
    const clusterer = createClusterer();
    clusterer(nationalPins, query);
    return { clusterer, load: jest.spyOn(Supercluster.prototype, 'load') };
  }

  afterEach(() => jest.mocked(Supercluster.prototype.load).mockRestore());

  test('is not rebuilt for a pan', () => {
    const query = { bounds: COUNTRY, zoom: 3, maxCount: 150 };
    const { clusterer, load } = createWarmClusterer(query);

    for (const offset of range(20)) {
      const bounds = { ...COUNTRY, west: -130 - offset, east: -60 - offset };
      clusterer(nationalPins, { ...query, bounds });
    }

    expect(load).not.toHaveBeenCalled();
  });

  test('is not rebuilt for a live pin in another region', () => {
    const { clusterer, load } = createWarmClusterer(regionalQuery);

    clusterer([createPin(-1, 35, -118), ...nationalPins], regionalQuery);

    expect(load).not.toHaveBeenCalled();
  });

  test('is rebuilt from under 300 points for a live pin in the national view', () => {
    const query = { bounds: COUNTRY, zoom: 3, maxCount: 150 };
    const { clusterer, load } = createWarmClusterer(query);

    clusterer([createPin(-1, 41, -83.5), ...nationalPins], query);

    expect(load).toHaveBeenCalled();
    expect(load.mock.calls.flat(2).length).toBeLessThan(300);
  });

  test('is rebuilt from only the nearby pins for a live pin in view', () => {
    const { clusterer, load } = createWarmClusterer(regionalQuery);

    clusterer([createPin(-1, 41, -83.5), ...nationalPins], regionalQuery);

    expect(load.mock.calls.map(([points]) => points.length)).toEqual([51]);
  });
});
