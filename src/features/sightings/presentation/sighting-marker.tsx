import type { MapMarker } from '@/core/services/map-view';

import { getAgeBand } from '../domain/age';
import type { Sighting } from '../domain/sighting';
import { SightingPin } from './components/sighting-pin';
import { formatPinLabel } from './wording';

export type MapSighting = Pick<
  Sighting,
  'id' | 'lat' | 'lng' | 'direction' | 'source' | 'observedAt'
>;

/** @param index - The marker at 0 has the halo. */
export function createSightingMarker(
  sighting: MapSighting,
  index: number,
  now: Date
): MapMarker {
  const { id, lat, lng, direction, source } = sighting;
  const ageBand = getAgeBand(sighting.observedAt, now);
  const pin = { ageBand, direction, source, hasHalo: index === 0 };
  return {
    id,
    position: { lat, lng },
    content: <SightingPin {...pin} />,
    appearanceKey: JSON.stringify(pin),
    accessibilityLabel: formatPinLabel(sighting, now),
    zIndex: pin.hasHalo ? 1 : 0,
  };
}
