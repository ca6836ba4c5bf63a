import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { emitAppState } from '@/test/app-state';
import { createBadge } from '@/test/badges';
import { createPage, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { ToastScreen } from '@/test/toast-screen';
import { createCurrentUser } from '@/test/users';

import { BadgeCelebration } from '.';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const newBadge = createBadge({ earnedAt: '2027-01-10T12:00:00Z', isNew: true });

async function renderCelebration(badges, api = {}) {
  const app = await renderScreen(ToastScreen, {
    user: createCurrentUser(),
    Background: BadgeCelebration,
    api: { listBadges: () => createPage(badges), ...api },
  });
  await screen.findByText('Badge earned');
  return app;
}

test('plays a success haptic for a new badge', async () => {
  await renderCelebration([newBadge]);

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('marks the badge as seen after 5 seconds', async () => {
  const app = await renderCelebration([newBadge]);

  await app.advanceTime(5000);

  expect(app.api.getInputs('markBadgeSeen')).toEqual([
    { path: { code: 'century' } },
  ]);
});

test('is still shown after a toast interrupts it', async () => {
  const app = await renderCelebration([newBadge]);
  await app.advanceTime(3000);
  await pressButton('Save');

  await app.advanceTime(4000);

  expect(screen.getByText('Badge earned')).toBeOnTheScreen();
});

test('shows only for its remaining time after a toast', async () => {
  const app = await renderCelebration([newBadge]);
  await app.advanceTime(3000);
  await pressButton('Save');
  await app.advanceTime(4000);

  await app.advanceTime(2000);

  expect(app.api.getInputs('markBadgeSeen')).toHaveLength(1);
});

test('is still shown after the app returns from the background', async () => {
  const app = await renderCelebration([newBadge]);
  await emitAppState('background');
  await app.advanceTime(6000);

  await emitAppState('active');

  expect(screen.getByText('Badge earned')).toBeOnTheScreen();
});

test('is postponed while the app is offline', async () => {
  const app = await renderCelebration([newBadge]);
  await app.setOnline(false);
  await app.advanceTime(6000);

  await app.setOnline(true);

  expect(screen.getByText('Badge earned')).toBeOnTheScreen();
});

test('does not repeat when marking the badge fails', async () => {
  const app = await renderCelebration([newBadge], {
    markBadgeSeen: () => throwApiError(500, 'internal_error'),
  });

  await pressButton('Close');
  await app.advanceTime(1000);

  expect(screen.queryByText('Badge earned')).toBeNull();
});

test('shows the next new badge after the first', async () => {
  await renderCelebration([
    newBadge,
    { ...newBadge, code: 'editor', name: 'Editor' },
  ]);

  await pressButton('Close');

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

async function renderWithoutNewBadge() {
  const app = await renderScreen(() => null, {
    user: createCurrentUser(),
    Background: BadgeCelebration,
    api: { listBadges: () => createPage([createBadge()]) },
  });
  await app.advanceTime(1000);
  return app;
}

test('shows a badge as soon as badge:earned arrives', async () => {
  const app = await renderWithoutNewBadge();
  app.api.handlers.listBadges = () => createPage([newBadge]);

  await app.emit('badge:earned', { code: 'century' });

  expect(await screen.findByText('Badge earned')).toBeOnTheScreen();
});

test('shows a badge that was earned while the socket was disconnected', async () => {
  const app = await renderWithoutNewBadge();

  app.api.handlers.listBadges = () => createPage([newBadge]);
  await act(() => app.socket.connect());

  expect(await screen.findByText('Badge earned')).toBeOnTheScreen();
});
