import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createValidDraft } from '@/test/drafts';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';
import { createCurrentUser } from '@/test/users';

import { TabsLayout } from '.';

function renderTabs(user) {
  const tabs = ['index', 'gallery', 'roster', 'profile'].map((name) => [
    `(tabs)/${name}`,
    () => null,
  ]);
  return renderScreen(TabsLayout, {
    route: '(tabs)/_layout',
    url: '/gallery',
    user,
    routes: { ...Object.fromEntries(tabs), ...SIGN_IN_ROUTES },
    api: SIGN_IN_HANDLERS,
  });
}

test('a tab opens its screen', async () => {
  const app = await renderTabs();

  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', 'Roster');

  expect(app.getPathname()).toBe('/roster');
});

test('the Profile tab counts the pending sightings', async () => {
  await storeOutboxItems([createValidDraft()]);

  await renderTabs(createCurrentUser());

  expect(await screen.findByLabelText('Profile, 1 pending')).toBeOnTheScreen();
});

test('a guest who signs in from the Log button continues to the form', async () => {
  const app = await renderTabs();

  await pressButton('Log a sighting');
  await completeSignIn();
  await app.advanceTime(100);

  expect(app.getPathname()).toBe('/log');
});

test('a guest who does not sign in returns to their tab', async () => {
  const app = await renderTabs();

  await pressButton('Log a sighting');
  await pressButton('Look around first');
  await app.advanceTime(100);

  expect(app.getPathname()).toBe('/gallery');
});
