import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { DeviceEventEmitter } from 'react-native';

import { createMapSighting, renderMap } from '@/test/map';
import { pressButton } from '@/test/press';

import { SHEET_INDEXES } from './_use-map-layout';

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('back closes the search', async () => {
  await renderMap([]);
  await pressButton('Town or locomotive');

  await pressBackButton();

  expect(screen.queryByRole('searchbox')).toBeNull();
});

test("back leaves a spot's expanded list", async () => {
  await renderMap(range(2).map((index) => createMapSighting(index)));
  await pressButton('Group of 2 sightings');
  await fireEvent(
    screen.getByText('At this spot'),
    'change',
    SHEET_INDEXES.expanded
  );

  await pressBackButton();

  expect(screen.getByText('In this area')).toBeOnTheScreen();
});
