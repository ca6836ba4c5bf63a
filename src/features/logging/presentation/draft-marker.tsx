import type { MapMarker } from '@/core/services/map-view';
import { getAgeBand } from '@/features/sightings/domain/age';
import { SightingPin } from '@/features/sightings/presentation/components/sighting-pin';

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
    content: (
      <SightingPin
        ageBand={ageBand}
        direction={direction}
        source={source}
        hasHalo
      />
    ),
    appearanceKey: `${ageBand} ${direction} ${source}`,
    accessibilityLabel: strings.location.pin,
  };
}
