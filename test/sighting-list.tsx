import { screen } from '@testing-library/react-native';

import { Text } from '@/core/components/text';
import { SightingListScreen } from '@/features/sightings/presentation/components/sighting-list-screen';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';

import { type ApiHandlers, createPage } from './fake-api';
import { renderScreen, type ScreenOptions } from './render-screen';
import { createChangePage, createSighting } from './sightings';

export const fostoria = createSighting({ id: 'a', locality: 'Fostoria, OH' });
export const deshler = createSighting({ id: 'b', locality: 'Deshler, OH' });
export const deletion = { id: fostoria.id, status: 'deleted' };

export function ListScreen() {
  return (
    <SightingListScreen
      query={{ userId: fostoria.userId }}
      empty={<Text>Empty</Text>}
    />
  );
}

export function renderListScreen(
  listSightings: ApiHandlers['listSightings'],
  services?: ScreenOptions['services']
) {
  return renderScreen(ListScreen, {
    Background: SightingSync,
    services,
    api: { listSightings, listSightingChanges: () => createChangePage() },
  });
}

/** Renders a live list, and waits until it shows `fostoria`. */
export async function renderList() {
  const app = await renderListScreen(() => createPage([fostoria]));
  await screen.findByText('Fostoria, OH');
  return app;
}
