import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

import { getLngDegreesPerPoint } from '@/core/geography/web-mercator';
import type {
  MapCamera,
  MapViewport,
  MapViewProps,
} from '@/core/services/map-view';

const MAP_SIZE_PT = { width: 390, height: 844 };

/** The viewport of a phone-sized map, without Mercator distortion. */
function createViewport(camera: MapCamera): MapViewport {
  const degreesPerPoint = getLngDegreesPerPoint(camera.zoom);
  const lngRadius = (degreesPerPoint * MAP_SIZE_PT.width) / 2;
  const latRadius = (degreesPerPoint * MAP_SIZE_PT.height) / 2;
  const { lat, lng } = camera.center;
  return {
    ...camera,
    bounds: {
      west: Math.max(lng - lngRadius, -180),
      south: Math.max(lat - latRadius, -85),
      east: Math.min(lng + lngRadius, 180),
      north: Math.min(lat + latRadius, 85),
    },
  };
}

/**
 * Renders each marker as a button, which takes `press` and `dragEnd` events.
 * The element with the test ID `map` takes `mapPress` and `cameraMove` events,
 * and exposes the `camera` and `polylines` props.
 */
export function FakeMapView({
  ref,
  initialCamera,
  markers,
  polylines,
  onViewportChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);

  const reportViewport = useEffectEvent((current: MapCamera) =>
    onViewportChange?.(createViewport(current))
  );
  useEffect(() => {
    reportViewport(camera);
  }, [camera]);

  const mapProps = {
    camera,
    polylines,
    onMapPress: onPress,
    onCameraMove: setCamera,
  };
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ id, position, content, accessibilityLabel }) => {
        const markerProps = {
          position,
          onDragEnd: (end: typeof position) => onMarkerDragEnd?.(id, end),
        };
        return (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onMarkerPress?.(id)}
            {...markerProps}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}
