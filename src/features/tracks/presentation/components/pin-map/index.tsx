import { type ReactNode, useRef } from 'react';

import { Column } from '@/core/components/layout';
import type { Position } from '@/core/geography/position';
import type { MapCamera, MapHandle, MapMarker } from '@/core/services/map-view';

import { COUNTRY_CAMERA } from '../../../domain/cameras';
import { TrackMap } from '../track-map';
import { PinControls } from './_pin-controls';

/** The zoom levels that a tap adds, up to `pinZoom`, so the user can refine the pin. */
const ZOOM_STEP = 4;

interface PinMapProps {
  readonly position: Position | null;
  readonly onChange: (position: Position) => void;
  readonly marker: Omit<MapMarker, 'position'>;
  /** The zoom at which the pin is precise enough. */
  readonly pinZoom: number;
  /** Where the map starts without a pin. */
  readonly emptyCamera?: MapCamera;
  readonly canUseDeviceLocation?: boolean;
  /** A fix with a larger error radius does not move the pin. */
  readonly maxGpsErrorM?: number;
}

/** A map on which the user sets one pin: by a tap, a drag, a town or the device's fix. */
export function PinMap({
  position,
  onChange,
  marker,
  pinZoom,
  emptyCamera = COUNTRY_CAMERA,
  canUseDeviceLocation = true,
  maxGpsErrorM,
}: PinMapProps): ReactNode {
  const map = useRef<MapHandle>(null);
  const currentZoom = useRef(pinZoom);

  function movePin(center: Position, zoom: number): void {
    onChange(center);
    map.current?.moveCamera({
      center,
      zoom: Math.max(zoom, currentZoom.current),
    });
  }

  return (
    <Column isFlexible>
      <TrackMap
        ref={map}
        initialCamera={
          position ? { center: position, zoom: pinZoom } : emptyCamera
        }
        markers={position ? [{ ...marker, position, isDraggable: true }] : []}
        onViewportChange={(viewport) => (currentZoom.current = viewport.zoom)}
        onPress={(center) =>
          movePin(center, Math.min(currentZoom.current + ZOOM_STEP, pinZoom))
        }
        onMarkerDragEnd={(_markerId, endPosition) => onChange(endPosition)}
      />
      <PinControls
        canUseDeviceLocation={canUseDeviceLocation}
        maxGpsErrorM={maxGpsErrorM}
        onSelect={(center) => movePin(center, pinZoom)}
      />
    </Column>
  );
}
