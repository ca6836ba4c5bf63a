import { act, screen } from '@testing-library/react-native';

import { emitAppState } from '@/test/app-state';
import { createPage, neverRespond } from '@/test/fake-api';
import { deletion, deshler, renderList } from '@/test/sighting-list';
import { createChangePage } from '@/test/sightings';

async function returnToForeground() {
  await emitAppState('background');
  await emitAppState('active');
}

test.each([
  ['on reconnect', (app) => act(() => app.socket.connect())],
  ['after a minute', (app) => app.advanceTime(60_000)],
  ['on foreground', returnToForeground],
])('a missed delete takes effect %s', async (_name, triggerCatchUp) => {
  const app = await renderList();
  app.api.handlers.listSightings = neverRespond;
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ items: [deletion] });

  await triggerCatchUp(app);

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

test("catch-up continues from the server's last time", async () => {
  const app = await renderList();

  await app.advanceTime(60_000);

  expect(app.api.getInputs('listSightingChanges').at(-1)).toMatchObject({
    query: { since: createChangePage().nextSince },
  });
});

test('more than a page of missed changes reloads the list', async () => {
  const app = await renderList();
  app.api.handlers.listSightings = () => createPage([deshler]);
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ nextCursor: 'cursor' });

  await act(() => app.socket.connect());

  expect(await screen.findByText('Deshler, OH')).toBeOnTheScreen();
});

test('a missed block reloads the list', async () => {
  const app = await renderList();
  app.api.handlers.listSightings = () => createPage([]);
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ isVisibilityChanged: true });

  await act(() => app.socket.connect());

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});
