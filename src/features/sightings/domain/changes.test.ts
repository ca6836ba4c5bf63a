import fc from 'fast-check';

import { createSighting } from '@/test/sightings';

import { mergeChanges, removesPhoto } from './changes';

function createVersion(second) {
  const updatedAt = `2027-01-10T18:00:0${second}.000Z`;
  return createSighting({ id: 'a', note: `Version ${second}`, updatedAt });
}

test('keeps the newest version, in whatever order the edits arrive', () => {
  const edits = [1, 2, 3, 3, 4].map(createVersion);

  fc.assert(
    fc.property(fc.shuffledSubarray(edits, { minLength: 5 }), (changes) => {
      expect(mergeChanges([createVersion(0)], changes)).toMatchObject([
        { note: 'Version 4' },
      ]);
    }),
    { seed: 1 }
  );
});

test.each(['deleted', 'hidden'])('removes only the %s sighting', (status) => {
  const sightings = [createSighting({ id: 'a' }), createSighting({ id: 'b' })];

  expect(mergeChanges(sightings, [{ id: 'a', status }])).toMatchObject([
    { id: 'b' },
  ]);
});

test.each([
  [{ id: 'a', status: 'deleted' }, true],
  [{ id: 'b', status: 'deleted' }, false],
  [{ id: 'a', status: 'published', photos: [] }, true],
  [{ id: 'a', status: 'published', photos: [{ storageKey: 'k' }] }, false],
])('whether %j removes photo k of sighting a is %s', (change, isRemoved) => {
  const photo = { sightingId: 'a', storageKey: 'k' };

  expect(removesPhoto(change, photo)).toBe(isRemoved);
});
