import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@/test/press';
import { renderApp } from '@/test/render-screen';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const USER = createCurrentUser();
const SIGHTING = createSighting({ userId: USER.id });
const SIGHTING_PATH = `/sighting/${SIGHTING.id}`;
const EDIT_PATH = `/log?sightingId=${SIGHTING.id}`;

async function launchApp(url, api = {}) {
  const app = await renderApp({
    url,
    user: USER,
    api: { getSighting: () => SIGHTING, ...api },
  });
  await app.advanceTime(100);
  return app;
}

async function openLink(app, href) {
  await act(() => router.navigate(href));
  await app.advanceTime(100);
}

test('a report link without a target opens no second map', async () => {
  await launchApp('/report');

  expect(router.canGoBack()).toBe(false);
});

test.each(['/camera', '/report'])(
  'a link to %s without its input returns to the open form',
  async (href) => {
    const app = await launchApp('/edit-profile');
    await fireEvent.changeText(screen.getByLabelText('Bio'), 'Railfan');

    await openLink(app, href);

    expect(app.getPathname()).toBe('/edit-profile');
  }
);

test('a link to an unknown legal page opens no second settings screen', async () => {
  const app = await launchApp('/settings');
  await openLink(app, '/legal/unknown');

  await act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('a viewer without photos opens no second sighting page', async () => {
  const app = await launchApp(SIGHTING_PATH);
  await openLink(app, `${SIGHTING_PATH}/photos`);

  await act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('an edit link for another user’s sighting opens its page', async () => {
  const app = await launchApp(EDIT_PATH, {
    getSighting: () => createSighting(),
  });

  expect(app.getPathname()).toBe(SIGHTING_PATH);
});

test('a link to the log form keeps an open edit', async () => {
  const app = await launchApp(EDIT_PATH);
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Running late');

  await openLink(app, '/log');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Running late');
});

test.each([
  ['/report?userId=a', '/report?sightingId=b', 'Report user'],
  [
    '/edits/new?targetType=symbol',
    '/edits/new?targetType=locomotive',
    'New symbol',
  ],
])('the form at %s keeps its target after a link', async (url, href, title) => {
  const app = await launchApp(url);

  await openLink(app, href);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('a save that ends after a link opened another screen', () => {
  async function saveBelowLink(url, pressSave) {
    const response = Promise.withResolvers();
    const user = createCurrentUser({ homeLat: 40, homeLng: -90 });
    const app = await launchApp(url, {
      getCurrentUser: () => user,
      updateCurrentUser: () => response.promise,
    });
    await pressSave();
    await openLink(app, SIGHTING_PATH);
    response.resolve(user);
    await app.advanceTime(100);
    return app;
  }

  async function saveProfile() {
    await fireEvent.changeText(screen.getByLabelText('Bio'), 'Railfan');
    await pressButton(/^Save/);
  }

  test.each([
    ['/edit-profile', saveProfile],
    ['/settings/home', () => pressButton('Save home location')],
  ])('leaves that screen open above %s', async (url, pressSave) => {
    const app = await saveBelowLink(url, pressSave);

    expect(app.getPathname()).toBe(SIGHTING_PATH);
  });

  test('closes the saved form when the user returns to it', async () => {
    const app = await saveBelowLink('/edit-profile', saveProfile);

    await act(() => router.back());

    expect(app.getPathname()).toBe('/');
  });
});
