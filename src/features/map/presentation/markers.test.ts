import { createSighting } from '@/test/sightings';

import { createClusterer } from '../domain/clusters';
import { toPin } from '../domain/pins';
import {
  createClusterMarker,
  createMarkerCache,
  createPinMarker,
} from './markers';

const context = {
  now: new Date('2027-01-10T12:00:00Z'),
  haloId: undefined,
} as const;

function createPin(id, observedAt = '2027-01-10T11:30:00Z') {
  return toPin(createSighting({ id, observedAt }));
}

test('a live pin leaves the other marker objects as they are', () => {
  const reuseMarkers = createMarkerCache();
  const [before] = reuseMarkers([createPinMarker(createPin('a'), context)]);

  const [, after] = reuseMarkers(
    ['b', 'a'].map((id) => createPinMarker(createPin(id), context))
  );

  expect(after).toBe(before);
});

test("a cluster takes its newest sighting's color", () => {
  const pins = [createPin('a'), createPin('b', '2027-01-09T12:00:00Z')];
  const bounds = { west: -130, south: 20, east: -60, north: 55 };
  const [cluster] = createClusterer()(pins, { bounds, zoom: 5, maxCount: 1 });

  const marker = createClusterMarker(cluster, context);

  expect(marker.content.props).toEqual({ count: 2, ageBand: 'fresh' });
});
