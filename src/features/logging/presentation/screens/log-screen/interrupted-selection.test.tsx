import { screen } from '@testing-library/react-native';

import { neverRespond } from '@/test/fake-api';
import { LIBRARY_IMAGE } from '@/test/fake-services';
import { renderLogging } from '@/test/log-form';
import { openPhotoSourceMenu } from '@/test/photos';
import { pressButton } from '@/test/press';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

/** Ends the app while the picker is open, then opens the form for a new sighting. */
async function restartDuringSelection({ services, unmount, advanceTime }) {
  services.photoLibrary.pickImages.mockImplementation(neverRespond);
  await pressButton('Choose from library');
  await advanceTime(100);
  await unmount();
  services.photoLibrary.getInterruptedSelection.mockResolvedValueOnce([
    LIBRARY_IMAGE,
  ]);
  await renderLogging({ services });
}

test('a new sighting recovers the photo that was selected for it', async () => {
  await restartDuringSelection(await renderLogging());

  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('a new sighting ignores a photo that was selected for an edit', async () => {
  const sighting = createSighting({ userId: createCurrentUser().id });
  const app = await renderLogging({
    url: `/log?sightingId=${sighting.id}`,
    api: { getSighting: () => sighting },
  });

  await restartDuringSelection(app);

  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
});

test('a new sighting ignores a photo that was selected on another screen', async () => {
  const app = await openPhotoSourceMenu({ user: createCurrentUser() });

  await restartDuringSelection(app);

  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
});
