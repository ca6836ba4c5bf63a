import { screen } from '@testing-library/react-native';
import { err, ok } from 'neverthrow';

import { neverRespond } from '@/test/fake-api';
import { LIBRARY_IMAGE } from '@/test/fake-services';
import { renderLogging } from '@/test/log-form';
import { openPhotoSourceMenu } from '@/test/photos';
import { pressButton } from '@/test/press';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

/** Simulates process death while the picker is open, then opens the form for a new sighting. */
async function restartDuringSelection(
  { services, unmount, advanceTime },
  result = ok([LIBRARY_IMAGE])
) {
  services.photoLibrary.pickImages.mockImplementation(neverRespond);
  await pressButton('Choose from library');
  await advanceTime(100);
  await unmount();
  services.photoLibrary.getInterruptedSelection.mockResolvedValueOnce(result);
  await renderLogging({ services });
}

test('a new sighting recovers the photo that was selected for it', async () => {
  await restartDuringSelection(await renderLogging());

  expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('Post waits for a recovered photo that is still loading', async () => {
  await restartDuringSelection(await renderLogging(), neverRespond());

  expect(screen.getByRole('button', { name: 'Post sighting' })).toBeDisabled();
});

test('an unreadable recovered photo shows an error', async () => {
  await restartDuringSelection(await renderLogging(), err('unavailable'));

  expect(
    screen.getByText('That photo can’t be read. Try another one.')
  ).toBeOnTheScreen();
});

test('a completed selection is not resumed', async () => {
  const { services, unmount, advanceTime } = await renderLogging();
  await pressButton('Choose from library');
  await advanceTime(100);
  await unmount();

  await renderLogging({ services });

  expect(services.photoLibrary.getInterruptedSelection).not.toHaveBeenCalled();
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
