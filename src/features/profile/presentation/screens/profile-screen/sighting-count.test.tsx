import { screen } from '@testing-library/react-native';

import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createPage } from '@/test/fake-api';
import { createProfile } from '@/test/profiles';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { ProfileScreen } from '.';

test.each(['deleted', 'hidden'])(
  'reloads the sighting count when a sighting is %s',
  async (status) => {
    const app = await renderScreen(ProfileScreen, {
      user: createCurrentUser(),
      Background: SightingSync,
      api: {
        getProfile: () => createProfile({ sightingCount: 3 }),
        listBadges: () => createPage([]),
      },
    });
    await screen.findByLabelText('3 Sightings');
    app.api.handlers.getProfile = () => createProfile({ sightingCount: 2 });

    await app.emit('sighting:update', { id: 'a', status });

    expect(await screen.findByLabelText('2 Sightings')).toBeOnTheScreen();
  }
);
