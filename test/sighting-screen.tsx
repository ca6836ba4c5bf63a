import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { SightingScreen } from '@/features/sightings/presentation/screens/sighting-screen';

import { renderScreen } from './render-screen';
import { createSighting } from './sightings';

type RenderOptions = NonNullable<Parameters<typeof renderScreen>[1]>;

/** Opens `sighting` by its link. `options.api` may replace the response. */
export function renderSighting(
  sighting = createSighting(),
  options: RenderOptions = {}
) {
  return renderScreen(SightingScreen, {
    route: 'sighting/[id]/index',
    url: `/sighting/${sighting.id}`,
    Background: SightingSync,
    ...options,
    api: { getSighting: () => sighting, ...options.api },
  });
}
