import { screen } from '@testing-library/react-native';
import { err } from 'neverthrow';

import { createFakeServices } from '@/test/fake-services';
import { openPhotoSourceMenu } from '@/test/photos';
import { pressButton } from '@/test/press';

test('returns the compressed picture from the camera', async () => {
  const { onPhoto } = await openPhotoSourceMenu();
  await pressButton('Take a photo');

  await pressButton('Take picture');

  expect(onPhoto.mock.calls).toMatchObject([
    [{ uri: 'file:///cache/camera.jpg.encoded.jpg', width: 2048 }],
  ]);
});

test('links to the system settings when the library is denied', async () => {
  const services = createFakeServices();
  services.photoLibrary.pickImages.mockResolvedValue(err('permission_denied'));
  await openPhotoSourceMenu({ services });
  await pressButton('Choose from library');

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('reports a photo that cannot be decoded', async () => {
  const services = createFakeServices();
  services.encodeJpeg.mockResolvedValue(err('unavailable'));

  await openPhotoSourceMenu({ services });
  await pressButton('Choose from library');

  expect(await screen.findByText(/photo can’t be read/)).toBeOnTheScreen();
});
