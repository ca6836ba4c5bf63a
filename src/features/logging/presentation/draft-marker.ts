import type { MapMarker } from '@/core/services/map-view';
import { getAgeBand } from '@/features/sightings/domain/age';
import { createPinContent } from '@/features/sightings/presentation/sighting-marker';

import type { Draft } from '../domain/draft';
import { strings } from '../strings';

export function createDraftMarker(
  {
    direction,
    source,
    observedAt,
  }: Pick<Draft, 'direction' | 'source' | 'observedAt'>,
  now: Date
): Omit<MapMarker, 'position'> {
  const ageBand = getAgeBand(observedAt, now);
  return {
    id: 'draft',
    ...createPinContent({ ageBand, direction, source, hasHalo: true }),
    accessibilityLabel: strings.location.pin,
  };
}
