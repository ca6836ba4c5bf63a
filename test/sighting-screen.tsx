import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { SightingScreen } from '@/features/sightings/presentation/screens/sighting-screen';

import { renderScreen, type ScreenOptions } from './render-screen';
import { createSighting } from './sightings';

/** Opens `sighting` by its link. `options.api` may replace the response. */
export function renderSighting(
  sighting = createSighting(),
  options: ScreenOptions = {}
) {
  return renderScreen(SightingScreen, {
    route: 'sighting/[id]/index',
    url: `/sighting/${sighting.id}`,
    Background: SightingSync,
    ...options,
    api: { getSighting: () => sighting, ...options.api },
  });
}
