import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';

import { containsPosition } from '@/core/geography/position';
import type { MapViewProps } from '@/core/services/map-view';
import { getAgeBand } from '@/features/sightings/domain/age';
import { TrackMap } from '@/features/tracks/presentation/components/track-map';

import { useMapFilters } from '../../../data/use-map-filters';
import { extendViewport } from '../../../domain/camera';
import {
  type Cluster,
  createClusterer,
  MAX_MARKER_COUNT,
} from '../../../domain/clusters';
import type { MapCameraState } from '../../hooks/use-map-camera';
import type { MapPins } from '../../hooks/use-map-pins';
import {
  createClusterMarker,
  createMarkerCache,
  createPinMarker,
  getClusterMarkerId,
} from '../../markers';

const MAX_PENDING_MARKER_COUNT = 50;
/** Markers just beyond the screen's edge are mounted too, for a short pan. */
const OFFSCREEN_MARGIN_PT = 60;

interface SightingMapProps {
  readonly camera: MapCameraState;
  readonly mapPins: MapPins;
  readonly focusId: string | undefined;
  readonly now: Date;
  readonly padding: NonNullable<MapViewProps['padding']>;
  readonly onPress: () => void;
  readonly onClusterPress: (cluster: Cluster) => void;
}

export function SightingMap({
  camera: {
    mapRef,
    viewport,
    defaultCamera,
    hasLocation,
    handleViewportChange,
  },
  mapPins: { pins, focusedPin, pendingPins },
  focusId,
  now,
  padding,
  onPress,
  onClusterPress,
}: SightingMapProps): ReactNode {
  const { filters } = useMapFilters();
  const [reuseMarkers] = useState(createMarkerCache);
  const [clusterPins] = useState(createClusterer);

  const shownPendingPins = pendingPins.slice(-MAX_PENDING_MARKER_COUNT);
  const maxClusterCount =
    MAX_MARKER_COUNT - shownPendingPins.length - (focusedPin ? 1 : 0);
  const clusters = useMemo(() => {
    if (!viewport) return [];
    const bounds = extendViewport(viewport, {
      top: padding.top + OFFSCREEN_MARGIN_PT,
      bottom: padding.bottom,
      side: OFFSCREEN_MARGIN_PT,
    });
    return clusterPins(pins, {
      bounds,
      zoom: viewport.zoom,
      maxCount: maxClusterCount,
    });
  }, [
    clusterPins,
    pins,
    viewport,
    padding.top,
    padding.bottom,
    maxClusterCount,
  ]);

  const newestPin =
    viewport && pins.find((pin) => containsPosition(viewport.bounds, pin));
  const isNewestFresh =
    newestPin && getAgeBand(newestPin.observedAtMs, now) === 'fresh';
  const context = {
    now,
    haloId: focusId ?? (isNewestFresh ? newestPin.id : undefined),
  };
  const markers = reuseMarkers([
    ...clusters.map((cluster) => createClusterMarker(cluster, context)),
    ...shownPendingPins.map((pin) =>
      createPinMarker(pin, context, { isPending: true })
    ),
    ...(focusedPin ? [createPinMarker(focusedPin, context)] : []),
  ]);

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(
      (candidate) => getClusterMarkerId(candidate) === markerId
    );
    if (cluster) onClusterPress(cluster);
    else if (pendingPins.some(({ id }) => id === markerId))
      router.navigate('/outbox');
    else router.navigate(`/sighting/${markerId}`);
  }

  return (
    <TrackMap
      ref={mapRef}
      initialCamera={defaultCamera}
      markers={markers}
      padding={padding}
      highlightedRailroadIds={filters.railroadIds}
      showsUserLocation={hasLocation}
      onViewportChange={handleViewportChange}
      onPress={onPress}
      onMarkerPress={handleMarkerPress}
    />
  );
}
