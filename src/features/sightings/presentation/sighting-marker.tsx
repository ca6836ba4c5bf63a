import type { MapMarker } from '@/core/services/map-view';

import { getAgeBand } from '../domain/age';
import type { Sighting } from '../domain/sighting';
import { strings } from '../strings';
import { SightingPin, type SightingPinProps } from './components/sighting-pin';
import { formatPinLabel } from './formatters';

export const MARKER_Z_INDEXES = {
  old: 1,
  recent: 2,
  fresh: 3,
  pending: 4,
  halo: 5,
};

export type MapSighting = Pick<
  Sighting,
  'id' | 'lat' | 'lng' | 'direction' | 'source'
> & { readonly observedAt: Date | string };

export function createPinContent(
  props: SightingPinProps
): Pick<MapMarker, 'content' | 'appearanceKey'> {
  return {
    content: <SightingPin {...props} />,
    appearanceKey: Object.values(props).join(),
  };
}

export function createSightingMarker(
  sighting: MapSighting,
  now: Date,
  { hasHalo, isPending }: Pick<SightingPinProps, 'hasHalo' | 'isPending'>
): MapMarker {
  const { id, lat, lng, direction, source } = sighting;
  const ageBand = getAgeBand(sighting.observedAt, now);
  return {
    id,
    position: { lat, lng },
    ...createPinContent({ ageBand, direction, source, hasHalo, isPending }),
    accessibilityLabel: isPending
      ? strings.pendingSighting
      : formatPinLabel(sighting, now),
    zIndex: hasHalo
      ? MARKER_Z_INDEXES.halo
      : MARKER_Z_INDEXES[isPending ? 'pending' : ageBand],
  };
}
