import { isEqual, omit } from 'es-toolkit';

import type { MapMarker } from '@/core/services/map-view';
import { getAgeBand } from '@/features/sightings/domain/age';
import {
  createSightingMarker,
  MARKER_Z_INDEXES,
} from '@/features/sightings/presentation/sighting-marker';

import type { Cluster } from '../domain/clusters';
import type { Pin } from '../domain/pins';
import { strings } from '../strings';
import { ClusterMarker } from './components/cluster-marker';

export interface MarkerContext {
  readonly now: Date;
  readonly haloId: string | undefined;
}

export function createPinMarker(
  pin: Pin,
  { now, haloId }: MarkerContext,
  { isPending = false } = {}
): MapMarker {
  const sighting = { ...pin, observedAt: new Date(pin.observedAtMs) };
  return createSightingMarker(sighting, now, {
    hasHalo: pin.id === haloId,
    isPending,
  });
}

export function getClusterMarkerId({ anchorPin }: Cluster): string {
  return `cluster-${anchorPin.id}`;
}

export function createClusterMarker(
  cluster: Cluster,
  context: MarkerContext
): MapMarker {
  const { pinCount, newestPin, anchorPin } = cluster;
  if (pinCount === 1) return createPinMarker(newestPin, context);

  const ageBand = getAgeBand(newestPin.observedAtMs, context.now);
  return {
    id: getClusterMarkerId(cluster),
    position: { lat: anchorPin.lat, lng: anchorPin.lng },
    content: <ClusterMarker count={pinCount} ageBand={ageBand} />,
    appearanceKey: [ageBand, pinCount].join(),
    accessibilityLabel: strings.markers.cluster(pinCount),
    zIndex: MARKER_Z_INDEXES[ageBand],
  };
}

/**
 * Returns a function that replaces each unchanged marker with the object from
 * its previous call, so that the map does not re-render it.
 */
export function createMarkerCache(): (
  markers: readonly MapMarker[]
) => MapMarker[] {
  let markersById = new Map<string, MapMarker>();
  return (markers) => {
    const stableMarkers = markers.map((marker) => {
      const previous = markersById.get(marker.id);
      return previous &&
        isEqual(omit(previous, ['content']), omit(marker, ['content']))
        ? previous
        : marker;
    });
    markersById = new Map(stableMarkers.map((marker) => [marker.id, marker]));
    return stableMarkers;
  };
}
