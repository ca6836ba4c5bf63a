import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapHandle } from '@/core/services/map-view';
import {
  COORDINATE,
  createMap,
  mockMap,
  POSITION,
  renderNativeMap,
  setScreenFocus,
} from '@/test/native-map';

test('unmounts the map while its screen is unfocused', async () => {
  const map = await renderNativeMap();
  await fireEvent(map, 'mapReady');

  await setScreenFocus(false);

  expect(map).not.toBeOnTheScreen();
});

test('a remounted map restores the camera that the user moved', async () => {
  const camera = { center: COORDINATE, zoom: 13, heading: 0, pitch: 0 };
  const map = await renderNativeMap();
  await fireEvent(map, 'mapReady');
  mockMap.getCamera.mockResolvedValueOnce(camera);
  await fireEvent(map, 'regionChangeComplete');
  await setScreenFocus(false);

  await setScreenFocus(true);
  await fireEvent(screen.getByTestId('native-map'), 'mapReady');

  expect(mockMap.setCamera).toHaveBeenCalledWith(
    expect.objectContaining(camera)
  );
});

test('a remounted map defers a camera movement until it is ready', async () => {
  const ref = createRef<MapHandle>();
  await fireEvent(await renderNativeMap(), 'mapReady');
  await setScreenFocus(false);
  await setScreenFocus(true, { ref });

  await act(() => ref.current?.moveCamera({ center: POSITION, zoom: 12 }));
  expect(mockMap.animateCamera).not.toHaveBeenCalled();
  await fireEvent(screen.getByTestId('native-map'), 'mapReady');

  expect(mockMap.setCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: COORDINATE, zoom: 12 })
  );
});

test('defers the padding until the map is ready', async () => {
  const map = await renderNativeMap({ padding: { top: 136, bottom: 343 } });
  expect(map).toHaveProp('mapPadding', {
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
  });

  await fireEvent(map, 'mapReady');

  expect(map).toHaveProp('mapPadding', {
    top: 136,
    bottom: 343,
    left: 0,
    right: 0,
  });
});

describe('a padding change after `moveCamera`', () => {
  const padding = { top: 180, bottom: 343 };

  async function renderAnimatingMap() {
    const ref = createRef<MapHandle>();
    const map = await renderNativeMap({ ref });
    await fireEvent(map, 'mapReady');
    await act(() => ref.current?.moveCamera({ center: POSITION, zoom: 12 }));
    return map;
  }

  test('sets the camera of the animation that it cancels', async () => {
    await renderAnimatingMap();

    await screen.rerender(createMap({ padding }));

    expect(mockMap.setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ center: COORDINATE, zoom: 12 })
    );
  });

  test.each([
    ['regionChangeComplete', false],
    ['regionChangeStart', true],
  ])(
    'sets no camera after %s with isGesture: %s',
    async (eventName, isGesture) => {
      await fireEvent(await renderAnimatingMap(), eventName, {}, { isGesture });

      await screen.rerender(createMap({ padding }));

      expect(mockMap.setCamera).not.toHaveBeenCalled();
    }
  );
});
