import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { VisibilityListener } from '@/features/follows/presentation/components/visibility-listener';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage, throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createEditedSighting, createSighting } from '@/test/sightings';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';
import { createCurrentUser } from '@/test/users';

import { UserScreen } from '.';

const profile = createProfile();

function renderUser(api = {}, options = {}) {
  return renderScreen(UserScreen, {
    route: 'user/[id]',
    url: `/user/${profile.id}`,
    user: createCurrentUser(),
    Background: VisibilityListener,
    api: {
      getProfile: () => profile,
      listSightings: () => createPage([]),
      ...api,
    },
    ...options,
  });
}

async function pressMenuItem(label) {
  await pressButton('More options');
  await pressButton(label);
}

test("shows the user's bio", async () => {
  await renderUser();

  expect(
    await screen.findByText('Trackside in Fostoria most weekends.')
  ).toBeOnTheScreen();
});

test("shows the user's earned badges", async () => {
  const badges = [
    { code: 'century', name: 'Century', earnedAt: '2026-09-01T12:00:00.000Z' },
  ];

  await renderUser({ getProfile: () => ({ ...profile, badges }) });

  expect(await screen.findByText('Century')).toBeOnTheScreen();
});

test('counts a new follower before the server responds', async () => {
  await renderUser();

  await pressButton('Follow @iron_triangle');

  expect(
    await screen.findByRole('button', { name: '87 Followers' })
  ).toBeOnTheScreen();
});

test.each(['1 Sighting', '1 Follower'])(
  'labels %s in the singular',
  async (label) => {
    await renderUser({
      getProfile: () => ({ ...profile, sightingCount: 1, followerCount: 1 }),
    });

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
);

test('shows followers-only sightings after a follow', async () => {
  const app = await renderUser({ followUser: () => undefined });
  await screen.findByText('No sightings to show');
  app.api.handlers.listSightings = () =>
    createPage([createSighting({ visibility: 'followers' })]);

  await pressButton('Follow @iron_triangle');

  expect(await screen.findByText('Fostoria, OH')).toBeOnTheScreen();
});

test('blocks the user after a confirmation', async () => {
  const app = await renderUser();

  await pressMenuItem('Block');
  await screen.findByText('Block @iron_triangle?');
  await pressButton('Block');

  expect(app.api.getInputs('blockUser')).toEqual([
    { body: { blockedId: profile.id } },
  ]);
});

test('opens the report form for the user', async () => {
  const app = await renderUser();

  await pressMenuItem('Report');

  expect(app.getSearchParams()).toMatchObject({ userId: profile.id });
});

test('hides an open profile once its user blocks the viewer', async () => {
  const app = await renderUser();
  await screen.findByText(profile.bio);
  app.api.handlers.getProfile = () => throwApiError(404, 'not_found');

  await app.emit('visibility:changed', { userId: profile.id });

  expect(
    await screen.findByText('This profile isn’t available')
  ).toBeOnTheScreen();
});

test("offers Edit profile on the viewer's own profile", async () => {
  await renderUser({}, { user: createCurrentUser({ id: profile.id }) });

  expect(
    await screen.findByRole('button', { name: 'Edit profile' })
  ).toBeOnTheScreen();
});

describe('the sighting count', () => {
  async function renderOutdatedCount(options) {
    const app = await renderUser({}, options);
    await screen.findByText('No sightings to show');
    app.api.handlers.getProfile = () => ({ ...profile, sightingCount: 999 });
    return app;
  }

  test('is reloaded when the screen opens again', async () => {
    await renderOutdatedCount();
    await act(() => router.replace('/'));

    await act(() => router.push(`/user/${profile.id}`));

    expect(await screen.findByLabelText('999 Sightings')).toBeOnTheScreen();
  });

  test('is reloaded when a sighting is deleted', async () => {
    const app = await renderOutdatedCount({ Background: SightingSync });

    await app.emit('sighting:update', { id: 'a', status: 'deleted' });

    expect(await screen.findByLabelText('999 Sightings')).toBeOnTheScreen();
  });

  test('is reloaded at most once per 30 s for removals', async () => {
    const app = await renderOutdatedCount({ Background: SightingSync });

    for (const id of ['a', 'b', 'c']) {
      await app.emit('sighting:update', { id, status: 'deleted' });
      await app.advanceTime(9000);
    }

    // The initial request, and one for the first removal.
    expect(app.api.getInputs('getProfile')).toHaveLength(2);
  });

  test('is reloaded within 30 s of a throttled removal', async () => {
    const app = await renderUser({}, { Background: SightingSync });
    await screen.findByText('No sightings to show');
    await app.emit('sighting:update', { id: 'a', status: 'deleted' });
    await app.advanceTime(100);
    app.api.handlers.getProfile = () => ({ ...profile, sightingCount: 999 });

    await app.emit('sighting:update', { id: 'b', status: 'deleted' });
    await app.advanceTime(30_000);

    expect(await screen.findByLabelText('999 Sightings')).toBeOnTheScreen();
  });

  test("is not reloaded for another author's edit", async () => {
    const app = await renderOutdatedCount({ Background: SightingSync });
    const sighting = createSighting({ userId: 'other' });

    await app.emit('sighting:update', createEditedSighting(sighting, {}));

    expect(app.api.getInputs('getProfile')).toHaveLength(1);
  });

  test('is reloaded when the user posts', async () => {
    const app = await renderOutdatedCount({ Background: SightingSync });

    await app.emit('sighting:new', createSighting({ userId: profile.id }));

    expect(await screen.findByLabelText('999 Sightings')).toBeOnTheScreen();
  });
});

test("completes a guest's follow after the sign-in", async () => {
  const { api } = await renderUser(SIGN_IN_HANDLERS, {
    user: undefined,
    routes: SIGN_IN_ROUTES,
  });
  await pressButton('Follow @iron_triangle');

  await completeSignIn();

  await waitFor(() =>
    expect(api.getInputs('followUser')).toEqual([
      { body: { followeeId: profile.id } },
    ])
  );
});

test("asks to confirm a guest's block after the sign-in", async () => {
  await renderUser(SIGN_IN_HANDLERS, {
    user: undefined,
    routes: SIGN_IN_ROUTES,
  });
  await pressMenuItem('Block');

  await completeSignIn();

  expect(await screen.findByText('Block @iron_triangle?')).toBeOnTheScreen();
});
