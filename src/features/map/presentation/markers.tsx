import { isEqual, omit } from 'es-toolkit';

import type { MapMarker } from '@/core/services/map-view';
import { getAgeBand } from '@/features/sightings/domain/age';
import { SightingPin } from '@/features/sightings/presentation/components/sighting-pin';
import { formatPinLabel } from '@/features/sightings/presentation/wording';

import type { Cluster } from '../domain/clusters';
import type { Pin } from '../domain/pins';
import { strings } from '../strings';
import { ClusterMarker } from './components/cluster-marker';

const Z_INDEXES = { old: 1, recent: 2, fresh: 3, pending: 4, halo: 5 };

export interface MarkerContext {
  readonly now: Date;
  readonly haloId: string | undefined;
}

export function createPinMarker(
  pin: Pin,
  { now, haloId }: MarkerContext,
  isPending = false
): MapMarker {
  const { id, lat, lng, direction, source, observedAtMs } = pin;
  const ageBand = getAgeBand(observedAtMs, now);
  const hasHalo = id === haloId;
  const appearance = { ageBand, direction, source, hasHalo, isPending };
  const observedAt = new Date(observedAtMs);
  return {
    id,
    position: { lat, lng },
    content: <SightingPin {...appearance} />,
    appearanceKey: Object.values(appearance).join(),
    accessibilityLabel: isPending
      ? strings.markers.pending
      : formatPinLabel({ direction, source, observedAt }, now),
    zIndex: hasHalo
      ? Z_INDEXES.halo
      : Z_INDEXES[isPending ? 'pending' : ageBand],
  };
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
    zIndex: Z_INDEXES[ageBand],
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
