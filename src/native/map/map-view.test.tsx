import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { MapHandle } from '@/core/services/map-view';
import { THEMES } from '@/core/theme/theme';
import {
  COORDINATE,
  createMap,
  mockMap,
  POSITION,
  renderNativeMap,
} from '@/test/native-map';

test('uses Google Maps on Android only, when iOS has no key', async () => {
  const map = await renderNativeMap();

  expect(map.props.provider).toBe(
    Platform.select({ ios: undefined, android: 'google' })
  );
});

test('draws dark land in the dark theme', async () => {
  const map = await renderNativeMap({}, THEMES.dark);

  expect(map.props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: '#161C1B' }],
  });
});

test('reports the viewport when the map is ready', async () => {
  const onViewportChange = jest.fn();

  await fireEvent(await renderNativeMap({ onViewportChange }), 'mapReady');

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ center: POSITION, zoom: 8 })
  );
});

test('reports the viewport again when the padding changes', async () => {
  await fireEvent(await renderNativeMap(), 'mapReady');
  const onViewportChange = jest.fn();

  await screen.rerender(
    createMap({ onViewportChange, padding: { top: 0, bottom: 80 } })
  );

  expect(onViewportChange).toHaveBeenCalledTimes(1);
});

test('defers a camera movement until the map is ready', async () => {
  const ref = createRef<MapHandle>();
  const map = await renderNativeMap({ ref });
  await act(() => ref.current?.moveCamera({ center: POSITION, zoom: 12 }));
  expect(mockMap.animateCamera).not.toHaveBeenCalled();

  await fireEvent(map, 'mapReady');

  expect(mockMap.setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: COORDINATE, zoom: 12 })
  );
});

test('animates a camera movement on a ready map', async () => {
  const ref = createRef<MapHandle>();
  await fireEvent(await renderNativeMap({ ref }), 'mapReady');

  await act(() => ref.current?.moveCamera({ center: POSITION, zoom: 12 }));

  expect(mockMap.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: COORDINATE, zoom: 12 })
  );
});

test.each([
  ['press', [[POSITION]]],
  ['marker-press', []],
])(
  'reports the action %s as the map presses %j',
  async (action, expectedCalls) => {
    const onPress = jest.fn();
    const map = await renderNativeMap({ onPress });

    await fireEvent(map, 'press', {
      nativeEvent: { action, coordinate: COORDINATE },
    });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  }
);
