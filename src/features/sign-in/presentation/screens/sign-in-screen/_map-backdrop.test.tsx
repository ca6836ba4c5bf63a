import { screen } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage } from '@/test/fake-api';
import { createMapSighting } from '@/test/map';
import { renderScreen } from '@/test/render-screen';

import { MapBackdrop } from './_map-backdrop';

test('a slow response does not undo a delete', async () => {
  const deletedSighting = createMapSighting(1);
  const otherSighting = createMapSighting(2, { distanceMi: 200 });
  const response = Promise.withResolvers();
  const app = await renderScreen(MapBackdrop, {
    Background: SightingSync,
    api: { listSightings: () => response.promise },
  });
  await app.advanceTime(100);

  await app.emit('sighting:update', {
    id: deletedSighting.id,
    status: 'deleted',
  });
  response.resolve(createPage([deletedSighting, otherSighting]));
  await app.advanceTime(100);

  expect(
    screen.getAllByLabelText(/^Sighting,/, { includeHiddenElements: true })
  ).toHaveLength(1);
});
