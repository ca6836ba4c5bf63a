import { screen, waitFor } from '@testing-library/react-native';

import { throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderSighting } from '@/test/sighting-screen';
import { createSighting } from '@/test/sightings';
import {
  completeSignIn,
  SIGN_IN_HANDLERS,
  SIGN_IN_ROUTES,
} from '@/test/sign-in';
import { createCurrentUser } from '@/test/users';

// The real function reads the scheme from the build's manifest.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `rollby://${path}`,
}));

const sighting = createSighting({ id: 'a' });
const author = createCurrentUser({ id: sighting.userId });

async function openMenu(user, api) {
  const app = await renderSighting(sighting, { user, api });
  await pressButton('More options');
  return app;
}

test('shares the train, its units and a link', async () => {
  const app = await renderSighting(sighting);
  await screen.findByText('NS eastbound');

  await pressButton('Share');

  expect(app.services.share.shareText).toHaveBeenCalledWith(
    'NS eastbound · Fostoria, OH\nNS 8099\nSee it on Rollby: rollby://sighting/a'
  );
});

test.each([
  ['Edit sighting', '/log', author],
  ['Report sighting', '/report', createCurrentUser()],
])('"%s" opens %s for the sighting', async (label, pathname, user) => {
  const app = await openMenu(user);

  await pressButton(label);

  expect(app.getPathname()).toBe(pathname);
  expect(app.getSearchParams()).toMatchObject({ sightingId: 'a' });
});

test('asks a guest to sign in before a report', async () => {
  const app = await openMenu();

  await pressButton('Report sighting');

  expect(app.getPathname()).toBe('/sign-in');
});

test('opens the report once the guest has signed in', async () => {
  const app = await renderSighting(sighting, {
    routes: SIGN_IN_ROUTES,
    api: SIGN_IN_HANDLERS,
  });
  await pressButton('More options');
  await pressButton('Report sighting');

  await completeSignIn();

  await waitFor(() => expect(app.getPathname()).toBe('/report'));
});

test.each(['Delete sighting', 'Hide for everyone'])(
  'does not offer "%s" to another user',
  async (label) => {
    await openMenu(createCurrentUser());

    await screen.findByText('Report sighting');

    expect(screen.queryByText(label)).toBeNull();
  }
);

test("hides the sighting after a moderator's confirmation", async () => {
  const app = await openMenu(createCurrentUser({ role: 'moderator' }), {
    hideSighting: () => undefined,
  });

  await pressButton('Hide for everyone');
  await pressButton('Hide sighting');

  await screen.findByText('Sighting hidden');
  expect(app.api.getInputs('hideSighting')).toEqual([{ path: { id: 'a' } }]);
});

test('deletes after a confirmation', async () => {
  await openMenu(author, { deleteSighting: () => undefined });

  await pressButton('Delete sighting');
  await pressButton('Delete');

  expect(await screen.findByText('Sighting deleted')).toBeOnTheScreen();
});

test('leaves the screen after a delete', async () => {
  const app = await openMenu(author, { deleteSighting: () => undefined });

  await pressButton('Delete sighting');
  await pressButton('Delete');

  await screen.findByText('Sighting deleted');
  expect(app.getPathname()).toBe('/');
});

test('sends nothing when the confirmation is cancelled', async () => {
  const app = await openMenu(author);

  await pressButton('Delete sighting');
  await pressButton('Cancel');

  expect(app.api.getInputs('deleteSighting')).toEqual([]);
});

test('shows the error of a failed delete', async () => {
  await openMenu(author, {
    deleteSighting: () => throwApiError(null, 'timeout'),
  });

  await pressButton('Delete sighting');
  await pressButton('Delete');

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

test('keeps the sighting when the delete fails', async () => {
  await openMenu(author, {
    deleteSighting: () => throwApiError(null, 'timeout'),
  });

  await pressButton('Delete sighting');
  await pressButton('Delete');

  await screen.findByText(/took too long/);
  expect(screen.getByText('NS eastbound')).toBeOnTheScreen();
});

test('disables the delete while offline', async () => {
  const app = await openMenu(author);

  await app.setOnline(false);

  expect(
    screen.getByRole('button', { name: 'Delete sighting' })
  ).toBeDisabled();
});

test('offers the edit while offline', async () => {
  const app = await openMenu(author);

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Edit sighting' })).toBeEnabled();
});

test('leaves the screen after blocking the author', async () => {
  const app = await openMenu(createCurrentUser(), {
    blockUser: () => undefined,
  });

  await pressButton('Block @iron_triangle');
  await pressButton('Block');

  await screen.findByText('Blocked @iron_triangle');
  expect(app.getPathname()).toBe('/');
});
