import { sumBy } from 'es-toolkit';
import { memo, type ReactElement, useEffect, useState } from 'react';
import { Marker, Polyline } from 'react-native-maps';

import type {
  MapMarker,
  MapPolyline,
  MapViewProps,
} from '@/core/services/map-view';

import { toLatLng, toPosition } from './conversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The time that a marker's content gets to draw before its bitmap is final. */
const DRAW_DURATION_MS = 500;
/** iOS truncates `zIndex` to an integer. */
const Z_INDEXES_PER_PT = 100;

interface MarkerOverlayProps {
  readonly marker: MapMarker;
  /**
   * Google Maps announces only a marker's title, which it also shows in a
   * callout on a press. So a marker has one only for a screen reader.
   */
  readonly hasTitle: boolean;
  /** Google's map-level drag event does not identify the marker. */
  readonly onDragEnd: MapViewProps['onMarkerDragEnd'];
}

/** The map receives a press on the marker, with `identifier` as its `id`. */
export const MarkerOverlay = memo(function MarkerOverlay({
  marker,
  hasTitle,
  onDragEnd,
}: MarkerOverlayProps): ReactElement {
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      draggable={marker.isDraggable}
      accessibilityLabel={marker.accessibilityLabel}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      tracksViewChanges={isDrawing}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(marker.id, toPosition(nativeEvent.coordinate))
      }
    >
      {marker.content}
    </Marker>
  );
});

interface PolylineOverlayProps {
  readonly polyline: MapPolyline;
}

/**
 * Android restores a polyline's initial props when the map's children are
 * reordered, so any change to them remounts it.
 */
export const PolylineOverlay = memo(function PolylineOverlay({
  polyline: { positions, color, width },
}: PolylineOverlayProps): ReactElement {
  const checksum = sumBy(positions, ({ lat, lng }) => lat * lng);
  return (
    <Polyline
      key={`${color}:${width}:${checksum}`}
      coordinates={positions.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={Math.round(width * Z_INDEXES_PER_PT)}
    />
  );
});
