import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Text } from '@/core/components/text';
import { createPage, neverRespond } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import {
  deletion,
  deshler,
  fostoria,
  ListScreen,
  renderList,
  renderListScreen,
} from '@/test/sighting-list';
import { createEditedSighting, createSighting } from '@/test/sightings';

import { useSightingList } from '../../data/use-sighting-list';
import { SightingSync } from './sighting-sync';

function LocalityScreen() {
  const { sightings } = useSightingList({ userId: fostoria.userId });
  return <Text>{sightings?.map(({ locality }) => locality).join(' > ')}</Text>;
}

test('an edit changes the row', async () => {
  const app = await renderList();

  await app.emit('sighting:update', {
    ...fostoria,
    locality: 'Tiffin, OH',
  });

  expect(await screen.findByText('Tiffin, OH')).toBeOnTheScreen();
});

test.each(['deleted', 'hidden'])(
  'a %s sighting has its row removed',
  async (status) => {
    const app = await renderList();

    await app.emit('sighting:update', { id: 'a', status });

    expect(await screen.findByText('Empty')).toBeOnTheScreen();
  }
);

test('a new sighting is added to the list that it matches', async () => {
  const app = await renderList();
  app.api.handlers.listSightings = () => createPage([deshler, fostoria]);

  await app.emit('sighting:new', deshler);

  expect(await screen.findByText('Deshler, OH')).toBeOnTheScreen();
});

test('a new sighting is added to a list whose reload is in flight', async () => {
  const app = await renderList();
  const tiffin = createSighting({ id: 'c', locality: 'Tiffin, OH' });
  const staleResponse = Promise.withResolvers();
  app.api.handlers.listSightings = () => staleResponse.promise;
  await app.emit('sighting:new', deshler);
  app.api.handlers.listSightings = () =>
    createPage([tiffin, deshler, fostoria]);

  await app.emit('sighting:new', tiffin);
  staleResponse.resolve(createPage([deshler, fostoria]));

  expect(await screen.findByText('Tiffin, OH')).toBeOnTheScreen();
});

test('a new sighting is added to a list whose first load is in flight', async () => {
  const staleResponse = Promise.withResolvers();
  const app = await renderListScreen(() => staleResponse.promise);
  await app.advanceTime(100);
  app.api.handlers.listSightings = () => createPage([deshler, fostoria]);

  await app.emit('sighting:new', deshler);
  staleResponse.resolve(createPage([fostoria]));

  expect(await screen.findByText('Deshler, OH')).toBeOnTheScreen();
});

test('an edit of the time reorders the list', async () => {
  const app = await renderScreen(LocalityScreen, {
    Background: SightingSync,
    api: { listSightings: () => createPage([deshler, fostoria]) },
  });
  await screen.findByText('Deshler, OH > Fostoria, OH');
  const edited = createEditedSighting(deshler, {
    observedAt: '2020-01-01T12:00:00.000Z',
  });
  app.api.handlers.listSightings = () => createPage([fostoria, edited]);

  await app.emit('sighting:update', edited);

  expect(
    await screen.findByText('Fostoria, OH > Deshler, OH')
  ).toBeOnTheScreen();
});

describe.each(['first load', 'reload'])('during the %s of a list', (phase) => {
  /** Emits `change` before a response that lists Deshler and Fostoria. */
  async function emitBeforeStaleResponse(change, listSightings = neverRespond) {
    const staleResponse = Promise.withResolvers();
    const isReload = phase === 'reload';
    const app = await renderScreen(LocalityScreen, {
      Background: SightingSync,
      api: {
        listSightings: () =>
          isReload ? createPage([fostoria]) : staleResponse.promise,
      },
    });
    await app.advanceTime(100);
    if (isReload) {
      app.api.handlers.listSightings = () => staleResponse.promise;
      await app.emit('sighting:new', deshler);
      await app.advanceTime(100);
    }
    app.api.handlers.listSightings = listSightings;

    await app.emit('sighting:update', change);
    staleResponse.resolve(createPage([deshler, fostoria]));
    await app.advanceTime(100);
  }

  test('an edit changes the row', async () => {
    await emitBeforeStaleResponse(
      createEditedSighting(fostoria, { locality: 'Tiffin, OH' })
    );

    expect(screen.getByText('Deshler, OH > Tiffin, OH')).toBeOnTheScreen();
  });

  test('a hidden sighting has its row removed', async () => {
    await emitBeforeStaleResponse({ id: 'a', status: 'hidden' });

    expect(screen.getByText('Deshler, OH')).toBeOnTheScreen();
  });

  test('an edit of the time reorders the list', async () => {
    const edited = createEditedSighting(deshler, {
      observedAt: '2020-01-01T12:00:00.000Z',
    });

    await emitBeforeStaleResponse(edited, () => createPage([fostoria, edited]));

    expect(
      await screen.findByText('Fostoria, OH > Deshler, OH')
    ).toBeOnTheScreen();
  });
});

test('a reopened list has the sighting that arrived while it was closed', async () => {
  const app = await renderScreen(ListScreen, {
    route: 'list',
    url: '/list',
    api: { listSightings: () => createPage([fostoria]) },
  });
  await screen.findByText('Fostoria, OH');
  await act(() => router.dismissTo('/'));
  app.api.handlers.listSightings = () => createPage([deshler, fostoria]);

  await act(() => router.push('/list'));

  expect(await screen.findByText('Deshler, OH')).toBeOnTheScreen();
});

test("another author's sighting causes no request", async () => {
  const app = await renderList();

  await app.emit('sighting:new', { ...deshler, userId: 'other' });

  expect(app.api.getInputs('listSightings')).toHaveLength(1);
});

async function receiveListAfterDelete() {
  const listResponse = Promise.withResolvers();
  const app = await renderListScreen(() => listResponse.promise);
  await app.advanceTime(100);
  await app.emit('sighting:update', deletion);
  await act(async () => listResponse.resolve(createPage([fostoria, deshler])));
  await screen.findByText('Deshler, OH');
  return app;
}

test('a slow list response does not undo a delete', async () => {
  await receiveListAfterDelete();

  expect(screen.queryByText('Fostoria, OH')).toBeNull();
});

test('a slow list response does not undo a delete after a restart', async () => {
  const app = await receiveListAfterDelete();
  await app.advanceTime(5000);
  await app.unmount();

  await renderListScreen(neverRespond, app.services);

  expect(await screen.findByText('Deshler, OH')).toBeOnTheScreen();
  expect(screen.queryByText('Fostoria, OH')).toBeNull();
});
