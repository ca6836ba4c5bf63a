import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker, MapViewProps } from '@/core/services/map-view';

interface MarkerOverlayProps extends Pick<
  MapViewProps,
  'onMarkerPress' | 'onMarkerDragEnd'
> {
  readonly map: MapLibreMap;
  readonly marker: MapMarker;
}

export function MarkerOverlay({
  map,
  marker,
  onMarkerPress,
  onMarkerDragEnd,
}: MarkerOverlayProps): ReactElement {
  const {
    id,
    position,
    accessibilityLabel,
    zIndex = 0,
    isDraggable = false,
  } = marker;
  const [overlay] = useState(
    () => new Marker({ element: document.createElement('div') })
  );

  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onMarkerPress?.(id);
  });
  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = overlay.getLngLat();
    onMarkerDragEnd?.(id, { lat, lng });
  });

  useEffect(() => {
    overlay.setLngLat([position.lng, position.lat]);
  }, [overlay, position.lat, position.lng]);

  useEffect(() => {
    const element = overlay.getElement();
    const clickListener = (event: MouseEvent): void => handleClick(event);
    const dragSubscription = overlay.on('dragend', () => handleDragEnd());
    element.addEventListener('click', clickListener);
    overlay.addTo(map);
    return () => {
      dragSubscription.unsubscribe();
      element.removeEventListener('click', clickListener);
      overlay.remove();
    };
  }, [overlay, map]);

  useEffect(() => {
    overlay.setDraggable(isDraggable);
    const element = overlay.getElement();
    element.setAttribute('role', 'button');
    element.setAttribute('aria-label', accessibilityLabel);
    element.setAttribute('data-testid', `marker-${id}`);
    element.style.setProperty('z-index', String(zIndex));
  }, [overlay, id, accessibilityLabel, zIndex, isDraggable]);

  return createPortal(marker.content, overlay.getElement());
}
