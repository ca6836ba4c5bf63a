import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createRef, type RefObject } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import type NativeMap from 'react-native-maps';

import type { MapHandle, MapViewProps } from '@/core/services/map-view';
import { type Theme, ThemeContext, THEMES } from '@/core/theme/theme';

import { MapView } from './map-view';

const mockMap: jest.Mocked<
  Pick<NativeMap, 'animateCamera' | 'getCamera' | 'getMapBoundaries'>
> = {
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
};

jest.mock('../build-settings', () => ({
  getBuildSettings: () => ({ hasIosMapsKey: false }),
}));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { View: HostView } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: ({ ref, ...props }: { ref: RefObject<unknown> }) => {
      ref.current = mockMap;
      return <HostView testID="native-map" {...props} />;
    },
    Marker: (props: object) => <HostView {...props} />,
    Polyline: (props: object) => <HostView testID="polyline" {...props} />,
  };
});

const POSITION = { lat: 41, lng: -83 };
const COORDINATE = { latitude: 41, longitude: -83 };
const MARKER = {
  id: 'pin-1',
  position: POSITION,
  content: <View />,
  appearanceKey: 'fresh',
  accessibilityLabel: 'NS 8099',
};
const POLYLINE = { id: 'main', positions: [POSITION], color: 'gray', width: 2 };

function createMap(props?: Partial<MapViewProps>, theme: Theme = THEMES.light) {
  return (
    <ThemeContext value={theme}>
      <MapView
        initialCamera={{ center: POSITION, zoom: 8 }}
        polylines={[]}
        markers={[MARKER]}
        {...props}
      />
    </ThemeContext>
  );
}

async function renderMap(props?: Partial<MapViewProps>, theme?: Theme) {
  await render(createMap(props, theme));
  await fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return screen.getByTestId('native-map');
}

async function setScreenFocus(isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  await screen.rerender(createMap());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  mockMap.getCamera.mockResolvedValue({
    center: COORDINATE,
    zoom: 8,
    heading: 0,
    pitch: 0,
  });
  mockMap.getMapBoundaries.mockResolvedValue({
    southWest: COORDINATE,
    northEast: COORDINATE,
  });
});
afterEach(() => jest.useRealTimers());

test('uses Google Maps on Android only, when iOS has no key', async () => {
  const map = await renderMap();

  expect(map.props.provider).toBe(
    Platform.select({ ios: undefined, android: 'google' })
  );
});

test('draws dark land in the dark theme', async () => {
  const map = await renderMap({}, THEMES.dark);

  expect(map.props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: '#161C1B' }],
  });
});

test('reports the viewport when the map is ready', async () => {
  const onViewportChange = jest.fn();

  await fireEvent(await renderMap({ onViewportChange }), 'mapReady');

  expect(onViewportChange).toHaveBeenCalledWith(
    expect.objectContaining({ center: POSITION, zoom: 8 })
  );
});

test('reports the viewport again when the padding changes', async () => {
  await fireEvent(await renderMap(), 'mapReady');
  const onViewportChange = jest.fn();

  await screen.rerender(
    createMap({ onViewportChange, padding: { top: 0, bottom: 80 } })
  );

  expect(onViewportChange).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'NS 8099'],
  [false, undefined],
])(
  'with the screen reader enabled: %s, a marker has the title %s',
  async (isEnabled, expectedTitle) => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(isEnabled);

    await renderMap();

    expect(screen.getByLabelText('NS 8099').props.title).toBe(expectedTitle);
  }
);

test('defers a camera movement until the map is ready', async () => {
  const ref = createRef<MapHandle>();
  const map = await renderMap({ ref });
  ref.current?.moveCamera({ center: POSITION, zoom: 12 });
  expect(mockMap.animateCamera).not.toHaveBeenCalled();

  await fireEvent(map, 'mapReady');

  expect(mockMap.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: COORDINATE, zoom: 12 })
  );
});

test.each([
  { isGesture: false, expectedCallCount: 1 },
  { isGesture: true, expectedCallCount: 0 },
])(
  'a reattached map repeats its camera movement $expectedCallCount times after a move with isGesture $isGesture',
  async ({ isGesture, expectedCallCount }) => {
    const ref = createRef<MapHandle>();
    const map = await renderMap({ ref });
    await fireEvent(map, 'mapReady');
    ref.current?.moveCamera({ center: POSITION, zoom: 12 });
    await fireEvent(map, 'regionChangeStart', {}, { isGesture });
    mockMap.animateCamera.mockClear();

    await fireEvent(map, 'mapReady');

    expect(mockMap.animateCamera).toHaveBeenCalledTimes(expectedCallCount);
  }
);

test.each([
  ['press', [[POSITION]]],
  ['marker-press', []],
])(
  'reports the action %s as the map presses %j',
  async (action, expectedCalls) => {
    const onPress = jest.fn();
    const map = await renderMap({ onPress });

    await fireEvent(map, 'press', {
      nativeEvent: { action, coordinate: COORDINATE },
    });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  }
);

test('reports a pressed marker by its ID', async () => {
  const onMarkerPress = jest.fn();
  const map = await renderMap({ onMarkerPress });

  await fireEvent(map, 'markerPress', {
    nativeEvent: { id: screen.getByLabelText('NS 8099').props.identifier },
  });

  expect(onMarkerPress).toHaveBeenCalledWith('pin-1');
});

test('reports where a marker was dropped', async () => {
  const onMarkerDragEnd = jest.fn();
  await renderMap({
    onMarkerDragEnd,
    markers: [{ ...MARKER, isDraggable: true }],
  });

  await fireEvent(screen.getByLabelText('NS 8099'), 'dragEnd', {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('pin-1', POSITION);
});

test('stops redrawing a marker once it is drawn', async () => {
  await renderMap();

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
  await renderMap();
  await act(() => jest.advanceTimersByTime(500));

  await screen.rerender(createMap(props, theme));

  expect(screen.getByLabelText('NS 8099')).toHaveProp(
    'tracksViewChanges',
    true
  );
});

test('draws a wider polyline above a narrower one', async () => {
  await renderMap({
    polylines: [{ ...POLYLINE, id: 'yard', width: 1.9 }, POLYLINE],
  });

  const [yard, main] = screen.getAllByTestId('polyline');
  expect(main?.props.zIndex).toBeGreaterThan(yard?.props.zIndex);
});

test('keeps the zIndex of a polyline whose index changed', async () => {
  await renderMap({ polylines: [POLYLINE] });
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
  await renderMap({ polylines: [POLYLINE] });
  const polyline = screen.getByTestId('polyline');

  await screen.rerender(createMap({ polylines: [{ ...POLYLINE, ...change }] }));

  expect(polyline).not.toBeOnTheScreen();
});

test('keeps an equal polyline mounted', async () => {
  await renderMap({ polylines: [POLYLINE] });
  const polyline = screen.getByTestId('polyline');

  await screen.rerender(createMap({ polylines: [structuredClone(POLYLINE)] }));

  expect(polyline).toBeOnTheScreen();
});

test('remounts a map whose screen lost focus before it was ready', async () => {
  const map = await renderMap();

  await setScreenFocus(false);
  await setScreenFocus(true);

  expect(screen.getByTestId('native-map') === map).toBe(false);
});

test('keeps a ready map mounted when its screen loses focus', async () => {
  const map = await renderMap();
  await fireEvent(map, 'mapReady');

  await setScreenFocus(false);

  expect(map).toBeOnTheScreen();
});
