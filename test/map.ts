import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { orderBy } from 'es-toolkit';
import { ok } from 'neverthrow';

import type { Schemas } from '@/core/api/types';
import type { Position } from '@/core/geography/position';
import { MapScreen } from '@/features/map/presentation/screens/map-screen';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';

import { createPage } from './fake-api';
import { createFakeServices } from './fake-services';
import { getPositionNorthOf } from './positions';
import { renderScreen, type ScreenOptions } from './render-screen';
import { createSighting, FOSTORIA } from './sightings';

type Sighting = Schemas['Sighting'];

export const FOSTORIA_HOME = { homeLat: FOSTORIA.lat, homeLng: FOSTORIA.lng };

/** Sighting number `index`, north of Fostoria. Its locality is "Town <index>". */
export function createMapSighting(
  index: number,
  {
    distanceMi = 0,
    ageMinutes = 0,
    ...values
  }: Partial<Sighting> & { distanceMi?: number; ageMinutes?: number } = {}
) {
  return createSighting({
    id: `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`,
    ...getPositionNorthOf(FOSTORIA, distanceMi),
    locality: `Town ${index}`,
    observedAt: subMinutes(new Date(), ageMinutes).toISOString(),
    ...values,
  });
}

export function createPinSet(
  unsortedSightings: Sighting[],
  { isTruncated = false } = {}
): Schemas['PinSet'] {
  const sightings = orderBy(unsortedSightings, ['observedAt', 'id'], ['desc']);
  return {
    isTruncated,
    pins: {
      id: sightings.map(({ id }) => id),
      railroadId: sightings.map(({ railroadId }) => railroadId),
      lat: sightings.map(({ lat }) => lat),
      lng: sightings.map(({ lng }) => lng),
      observedAtMs: sightings.map(({ observedAt }) => Date.parse(observedAt)),
      direction: sightings.map(({ direction }) => direction),
      source: sightings.map(({ source }) => source),
    },
  };
}

export function createLocatedServices(position: Position = FOSTORIA) {
  const services = createFakeServices();
  services.location.getCurrentPosition.mockResolvedValue(ok(position));
  return services;
}

/** Renders the map of a phone in Fostoria, for a server that has `sightings`. */
export async function renderMap(
  sightings: Sighting[],
  options: ScreenOptions = {}
) {
  const app = await renderScreen(MapScreen, {
    Background: SightingSync,
    services: createLocatedServices(),
    ...options,
    api: {
      listPins: () => createPinSet(sightings),
      listSightings: ({ query }) =>
        createPage(sightings.filter(({ id }) => query?.ids?.includes(id))),
      ...options.api,
    },
  });
  await app.advanceTime(100);
  return app;
}

export function queryPins() {
  return screen.queryAllByRole('button', { name: /^Sighting,/ });
}

export function getCamera() {
  return screen.getByTestId('map').props.camera;
}
