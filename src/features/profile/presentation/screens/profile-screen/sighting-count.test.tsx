import { screen } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createBadge } from '@/test/badges';
import { createPage } from '@/test/fake-api';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ProfileScreen } from '.';

function createHandlers(count) {
  return {
    getProfile: () => createProfile({ sightingCount: count }),
    listBadges: () => createPage([createBadge({ progress: count })]),
    getLogbookSummary: () => ({ unitCount: count }),
  };
}

async function renderProfile() {
  const app = await renderScreen(ProfileScreen, {
    user: createCurrentUser(),
    Background: SightingSync,
    api: createHandlers(3),
  });
  await screen.findByLabelText('3 Sightings');
  return app;
}

async function removeOwnSighting(status) {
  const app = await renderProfile();
  Object.assign(app.api.handlers, createHandlers(2));
  await app.emit('sighting:update', { id: 'a', status });
}

test.each(['deleted', 'hidden'])(
  'reloads the sighting count when a sighting is %s',
  async (status) => {
    await removeOwnSighting(status);

    expect(await screen.findByLabelText('2 Sightings')).toBeOnTheScreen();
  }
);

test.each([
  ['badge progress', '2 of 100'],
  ['logbook total', '2 units'],
])('reloads the %s when an own sighting is hidden', async (_name, text) => {
  await removeOwnSighting('hidden');

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("does not reload the logbook total for another author's removal", async () => {
  const app = await renderProfile();

  await app.emit('sighting:update', { id: 'a', status: 'hidden' });
  await app.advanceTime(1000);

  expect(app.api.getInputs('getLogbookSummary')).toHaveLength(1);
});
