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
  const isAnimatingRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  /** The last camera that the app requested or the native map reported. */
  const [lastCamera, setLastCamera] = useState<MapCamera>();
  const [layout, setLayout] = useState<LayoutRectangle>();
  // Android detaches an unfocused screen. A map that reattaches creates another
  // renderer and leaks the previous one (react-native-maps#5178).
  const shouldMount = useIsFocused() || Platform.OS !== 'android';
  if (isReady && !shouldMount) setIsReady(false);
  // On Android, a padding that is set before the map is ready offsets the
  // camera's centre. A later one preserves it.
  const nativePadding =
    isReady || Platform.OS !== 'android' ? padding : undefined;

  function moveCamera(camera: MapCamera): void {
    setLastCamera(camera);
    if (!layout || !isReady) return;
    isAnimatingRef.current = true;
    mapRef.current?.animateCamera(toNativeCamera(camera, layout.height));
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  function applyLastCamera(): void {
    if (layout && lastCamera)
      mapRef.current?.setCamera(toNativeCamera(lastCamera, layout.height));
  }

  function reportViewport(): void {
    const map = mapRef.current;
    if (!map || !layout || !isReady) return;
    Promise.all([map.getCamera(), map.getMapBoundaries()]).then(
      ([camera, box]) => {
        const viewport = toViewport(camera, box, layout.width);
        setLastCamera(viewport);
        onViewportChange?.(viewport);
      },
      // The calls reject when the map unmounts before they resolve.
      () => undefined
    );
  }

  // On Android, setting the padding cancels an animation. On iOS, it changes
  // the bounds and moves no camera.
  const handlePaddingChange = useEffectEvent(() => {
    if (Platform.OS === 'android' && isAnimatingRef.current) applyLastCamera();
    else reportViewport();
  });
  useEffect(() => handlePaddingChange(), [padding?.top, padding?.bottom]);

  const handleReady = useEffectEvent(() => {
    // `lastCamera` can change between the mount and the ready event.
    applyLastCamera();
    reportViewport();
  });
  useEffect(() => {
    if (isReady) handleReady();
  }, [isReady]);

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
          initialCamera={toNativeCamera(
            lastCamera ?? initialCamera,
            layout.height
          )}
          customMapStyle={createMapStyle(colors)}
          userInterfaceStyle={scheme}
          mapPadding={{
            top: 0,
            bottom: 0,
            left: 0,
            right: 0,
            ...nativePadding,
          }}
          showsUserLocation={showsUserLocation}
          showsMyLocationButton={false}
          showsCompass={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={() => setIsReady(true)}
          onRegionChangeStart={(_region, { isGesture }) => {
            if (isGesture) isAnimatingRef.current = false;
          }}
          onRegionChangeComplete={() => {
            isAnimatingRef.current = false;
            reportViewport();
          }}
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
