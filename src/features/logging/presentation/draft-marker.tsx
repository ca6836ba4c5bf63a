import type { MapMarker } from '@/core/services/map-view';
import { SightingPin } from '@/features/sightings/presentation/components/sighting-pin';

import type { Draft } from '../domain/draft';
import { strings } from '../strings';

export function createDraftMarker({
  direction,
  source,
}: Pick<Draft, 'direction' | 'source'>): Omit<MapMarker, 'position'> {
  return {
    id: 'draft',
    content: (
      <SightingPin
        ageBand="fresh"
        direction={direction}
        source={source}
        hasHalo
      />
    ),
    appearanceKey: `${direction} ${source}`,
    accessibilityLabel: strings.location.pin,
  };
}
