import { render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import type { RefObject } from 'react';
import { View } from 'react-native';
import type NativeMap from 'react-native-maps';

import type { MapViewProps } from '@/core/services/map-view';
import { type Theme, ThemeContext, THEMES } from '@/core/theme/theme';
import { MapView } from '@/native/map/map-view';

import { emitLayout } from './layout';

export const mockMap: jest.Mocked<
  Pick<
    NativeMap,
    'animateCamera' | 'getCamera' | 'getMapBoundaries' | 'setCamera'
  >
> = {
  animateCamera: jest.fn(),
  getCamera: jest.fn(),
  getMapBoundaries: jest.fn(),
  setCamera: jest.fn(),
};

jest.mock('@/native/build-settings', () => ({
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

export const POSITION = { lat: 41, lng: -83 };
export const COORDINATE = { latitude: 41, longitude: -83 };
export const MARKER = {
  id: 'pin-1',
  position: POSITION,
  content: <View />,
  appearanceKey: 'fresh',
  accessibilityLabel: 'NS 8099',
};

export function createMap(
  props?: Partial<MapViewProps>,
  theme: Theme = THEMES.light
) {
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

/**
 * Renders the phone's `MapView` with a mock of its SDK, under Jest's fake timers.
 *
 * @returns The element of the SDK's map.
 */
export async function renderNativeMap(
  props?: Partial<MapViewProps>,
  theme?: Theme
) {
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
  await render(createMap(props, theme));
  await emitLayout('map', { width: 390, height: 844 });
  return screen.getByTestId('native-map');
}

export async function setScreenFocus(
  isFocused: boolean,
  props?: Partial<MapViewProps>
) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  await screen.rerender(createMap(props));
}
