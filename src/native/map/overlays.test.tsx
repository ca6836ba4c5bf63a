import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { THEMES } from '@/core/theme/theme';
import {
  COORDINATE,
  createMap,
  MARKER,
  POSITION,
  renderNativeMap,
} from '@/test/native-map';

const POLYLINE = { id: 'main', positions: [POSITION], color: 'gray', width: 2 };

test.each([
  [true, 'NS 8099'],
  [false, undefined],
])(
  'with the screen reader enabled: %s, a marker has the title %s',
  async (isEnabled, expectedTitle) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(isEnabled);

    await renderNativeMap();

    expect(screen.getByLabelText('NS 8099').props.title).toBe(expectedTitle);
  }
);

test('reports a pressed marker by its ID', async () => {
  const onMarkerPress = jest.fn();
  const map = await renderNativeMap({ onMarkerPress });

  await fireEvent(map, 'markerPress', {
    nativeEvent: { id: screen.getByLabelText('NS 8099').props.identifier },
  });

  expect(onMarkerPress).toHaveBeenCalledWith('pin-1');
});

test('reports where a marker was dropped', async () => {
  const onMarkerDragEnd = jest.fn();
  await renderNativeMap({
    onMarkerDragEnd,
    markers: [{ ...MARKER, isDraggable: true }],
  });

  await fireEvent(screen.getByLabelText('NS 8099'), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('pin-1', POSITION);
});

test('stops redrawing a marker once it is drawn', async () => {
  await renderNativeMap();

  await act(() => jest.advanceTimersByTime(500));

  expect(screen.getByLabelText('NS 8099')).toHaveProp(
    'tracksViewChanges',
    false
  );
});

test.each([
  [
    'appearance',
    { markers: [{ ...MARKER, appearanceKey: 'old' }] },
    THEMES.light,
  ],
  ['theme', {}, THEMES.dark],
])('redraws a marker whose %s changed', async (_name, props, theme) => {
  await renderNativeMap();
  await act(() => jest.advanceTimersByTime(500));

  await screen.rerender(createMap(props, theme));

  expect(screen.getByLabelText('NS 8099')).toHaveProp(
    'tracksViewChanges',
    true
  );
});

test('draws a wider polyline above a narrower one', async () => {
  await renderNativeMap({
    polylines: [{ ...POLYLINE, id: 'yard', width: 1.9 }, POLYLINE],
  });

  const [yard, main] = screen.getAllByTestId('polyline');
  expect(main?.props.zIndex).toBeGreaterThan(yard?.props.zIndex);
});

test('keeps the zIndex of a polyline whose index changed', async () => {
  await renderNativeMap({ polylines: [POLYLINE] });
  const { zIndex } = screen.getByTestId('polyline').props;

  await screen.rerender(
    createMap({ polylines: [{ ...POLYLINE, id: 'yard', width: 1 }, POLYLINE] })
  );

  expect(screen.getAllByTestId('polyline')[1]).toHaveProp('zIndex', zIndex);
});

test.each([
  { color: 'red' },
  { width: 3 },
  { positions: [{ lat: 42, lng: -83 }] },
])('remounts a polyline after the change %j', async (change) => {
  await renderNativeMap({ polylines: [POLYLINE] });
  const polyline = screen.getByTestId('polyline');

  await screen.rerender(createMap({ polylines: [{ ...POLYLINE, ...change }] }));

  expect(polyline).not.toBeOnTheScreen();
});

test('keeps an equal polyline mounted', async () => {
  await renderNativeMap({ polylines: [POLYLINE] });
  const polyline = screen.getByTestId('polyline');

  await screen.rerender(createMap({ polylines: [structuredClone(POLYLINE)] }));

  expect(polyline).toBeOnTheScreen();
});
