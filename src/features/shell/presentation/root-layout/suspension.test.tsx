import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/render-screen';
import { createChangePage } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const SUSPENSION_TITLE = 'Your account is suspended';
const activeUser = createCurrentUser();
const suspendedUser = createCurrentUser({
  suspendedAt: '2027-01-10T12:00:00.000Z',
});

async function renderOutdatedAccount(cachedUser, currentUser) {
  const app = await renderApp({
    user: cachedUser,
    api: { listSightingChanges: () => createChangePage() },
  });
  await app.advanceTime(100);
  app.api.handlers.getCurrentUser = () => currentUser;
  return app;
}

test('shows a suspension as soon as visibility:changed arrives', async () => {
  const app = await renderOutdatedAccount(activeUser, suspendedUser);

  await app.emit('visibility:changed', { userId: activeUser.id });

  expect(await screen.findByText(SUSPENSION_TITLE)).toBeOnTheScreen();
});

test('shows a missed suspension on reconnect', async () => {
  const app = await renderOutdatedAccount(activeUser, suspendedUser);
  app.api.handlers.listSightingChanges = () =>
    createChangePage({ isVisibilityChanged: true });

  await act(() => app.socket.connect());

  expect(await screen.findByText(SUSPENSION_TITLE)).toBeOnTheScreen();
});

test('closes the suspension notice after a reinstatement', async () => {
  const app = await renderOutdatedAccount(suspendedUser, activeUser);
  await screen.findByText(SUSPENSION_TITLE);

  await app.emit('visibility:changed', { userId: activeUser.id });
  await app.advanceTime(100);

  expect(screen.queryByText(SUSPENSION_TITLE)).toBeNull();
});
