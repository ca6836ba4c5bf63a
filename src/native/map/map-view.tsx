import { isRunningInExpoGo } from 'expo';
import { useIsFocused } from 'expo-router';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type LayoutRectangle, Platform, StyleSheet, View } from 'react-native';
import NativeMap, {
  type MapPressEvent,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import type { MapCamera, MapViewProps } from '@/core/services/map-view';
import { useTheme } from '@/core/theme/theme';

import { getBuildSettings } from '../build-settings';
import { toNativeCamera, toPosition, toViewport } from './conversions';
import { createMapStyle } from './map-style';
import { MarkerOverlay, PolylineOverlay } from './overlays';
import { useIsScreenReaderEnabled } from './use-is-screen-reader-enabled';

/** On iOS, Expo Go and a build without a key hold no Google Maps SDK. */
const PROVIDER =
  Platform.OS === 'android' ||
  (getBuildSettings().hasIosMapsKey && !isRunningInExpoGo())
    ? PROVIDER_GOOGLE
    : undefined;

export function MapView({
  ref,
  initialCamera,
  polylines,
  markers,
  isInteractive = true,
  showsUserLocation = false,
  padding,
  onViewportChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps): ReactElement {
  const { scheme, colors } = useTheme();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const mapRef = useRef<NativeMap>(null);
  const isReadyRef = useRef(false);
  /** The last camera that the app requested, until the user moves the map. */
  const targetCameraRef = useRef<MapCamera>(null);
  const [layout, setLayout] = useState<LayoutRectangle>();
  // An Android map that detaches from its window before it is ready draws no
  // overlays when it reattaches, so it unmounts instead.
  const [canDetach, setCanDetach] = useState(false);
  const shouldMount = useIsFocused() || canDetach;

  function moveCamera(camera: MapCamera): void {
    targetCameraRef.current = camera;
    if (layout && isReadyRef.current)
      mapRef.current?.animateCamera(toNativeCamera(camera, layout.height));
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function reportViewport(): void {
    const map = mapRef.current;
    if (!map || !layout || !isReadyRef.current || !onViewportChange) return;
    Promise.all([map.getCamera(), map.getMapBoundaries()]).then(
      ([camera, box]) =>
        onViewportChange(toViewport(camera, box, layout.width)),
      // The calls reject when the map unmounts before they resolve.
      () => undefined
    );
  }

  // On iOS, setting the padding changes the bounds and moves no camera.
  const handlePaddingChange = useEffectEvent(reportViewport);
  useEffect(() => handlePaddingChange(), [padding?.top, padding?.bottom]);

  // Android calls this again whenever the map's screen returns to the front,
  // after it restores the padding with a camera update that ends any animation.
  function handleReady(): void {
    isReadyRef.current = true;
    setCanDetach(true);
    if (targetCameraRef.current) moveCamera(targetCameraRef.current);
    reportViewport();
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      {layout && shouldMount && (
        <NativeMap
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          provider={PROVIDER}
          initialCamera={toNativeCamera(initialCamera, layout.height)}
          customMapStyle={createMapStyle(colors)}
          userInterfaceStyle={scheme}
          mapPadding={{ top: 0, bottom: 0, left: 0, right: 0, ...padding }}
          showsUserLocation={showsUserLocation}
          showsMyLocationButton={false}
          showsCompass={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={handleReady}
          onRegionChangeStart={(_region, { isGesture }) => {
            if (isGesture) targetCameraRef.current = null;
          }}
          onRegionChangeComplete={reportViewport}
          onPress={handlePress}
          onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
        >
          {polylines.map((polyline) => (
            <PolylineOverlay key={polyline.id} polyline={polyline} />
          ))}
          {markers.map((marker) => (
            <MarkerOverlay
              key={`${marker.id}:${marker.appearanceKey}:${scheme}`}
              marker={marker}
              hasTitle={isScreenReaderEnabled}
              onDragEnd={marker.isDraggable ? onMarkerDragEnd : undefined}
            />
          ))}
        </NativeMap>
      )}
    </View>
  );
}
