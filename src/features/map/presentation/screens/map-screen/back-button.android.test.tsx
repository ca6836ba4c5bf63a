import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createMapSighting, renderMap } from '@/test/map';
import { pressAndroidBack, pressButton } from '@/test/press';

import { SHEET_INDEXES } from './_use-map-layout';

test('back closes the search', async () => {
  await renderMap([]);
  await pressButton('Town or locomotive');

  await pressAndroidBack();

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test("back leaves a cluster's expanded list", async () => {
  await renderMap(range(2).map((index) => createMapSighting(index)));
  await pressButton('Group of 2 sightings');
  await fireEvent(
    screen.getByText('At this spot'),
    'change',
    SHEET_INDEXES.expanded
  );

  await pressAndroidBack();

  expect(screen.getByText('In this area')).toBeOnTheScreen();
});
