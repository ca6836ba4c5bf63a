import 'maplibre-gl/dist/maplibre-gl.css';

import {
  type GeoJSONSource,
  Map as MapLibreMap,
  type MapMouseEvent,
  prewarm,
  setWorkerUrl,
} from 'maplibre-gl';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type { MapViewProps } from '@/core/services/map-view';
import { useTheme } from '@/core/theme/theme';

import { getViewport, toCameraOptions } from './camera';
import {
  applyColors,
  createMapStyle,
  POLYLINE_SOURCE_ID,
  toFeatureCollection,
} from './map-style';
import { MarkerOverlay } from './marker';

setWorkerUrl('/map/maplibre-gl-worker.mjs');
// Keeps the workers when the last map unmounts. New ones cannot load offline.
prewarm();

export function MapView({
  ref,
  initialCamera,
  polylines,
  markers,
  isInteractive = true,
  padding: { top, bottom } = { top: 0, bottom: 0 },
  onViewportChange,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    // A screen under another one has no size.
    if (map.getContainer().clientWidth > 0)
      onViewportChange?.(getViewport(map));
  });
  const handleClick = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    onPress?.({ lat: lngLat.lat, lng: lngLat.lng })
  );
  const createMap = useEffectEvent(
    (container: HTMLElement) =>
      new MapLibreMap({
        ...toCameraOptions(initialCamera),
        container,
        style: createMapStyle(colors),
        attributionControl: false,
        dragRotate: false,
        renderWorldCopies: false,
        fadeDuration: 0,
      })
  );

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    mapRef.current = map;
    map.on('click', (event) => handleClick(event));
    map.on('moveend', () => reportViewport(map));
    // Screenshots wait for this attribute to be false.
    map.on('render', () =>
      map.getContainer().setAttribute('aria-busy', 'true')
    );
    map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));
    map.once('style.load', () => {
      setLoadedMap(map);
      reportViewport(map);
    });
    return () => map.remove();
  }, []);

  useLayoutEffect(() => {
    // Setting the padding during an animation would stop it.
    const map = mapRef.current;
    const applyPadding = (): void =>
      void map?.setPadding({ top, bottom, left: 0, right: 0 });
    if (map?.isMoving()) void map.once('moveend', applyPadding);
    else applyPadding();
  }, [top, bottom]);

  useEffect(() => {
    if (loadedMap) applyColors(loadedMap, colors);
  }, [loadedMap, colors]);

  useEffect(() => {
    void loadedMap
      ?.getSource<GeoJSONSource>(POLYLINE_SOURCE_ID)
      ?.setData(toFeatureCollection(polylines));
  }, [loadedMap, polylines]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) =>
      void mapRef.current?.easeTo(toCameraOptions(camera)),
  }));

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{
        position: 'absolute',
        inset: 0,
        isolation: 'isolate',
        background: colors.mapLand,
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      {loadedMap &&
        markers.map((marker) => (
          <MarkerOverlay
            key={marker.id}
            map={loadedMap}
            marker={marker}
            onMarkerPress={onMarkerPress}
            onMarkerDragEnd={onMarkerDragEnd}
          />
        ))}
    </div>
  );
}
