import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { err, ok } from 'neverthrow';
import { useImperativeHandle } from 'react';

import { Button } from '@/core/components/button';
import { createFakeServices } from '@/test/fake-services';
import { CAMERA_IMAGE, FakeCameraPreview } from '@/test/fake-services/controls';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { CameraScreen } from './screens/camera-screen';
import { usePhotoPicker } from './use-photo-picker';

/** @returns The mock that receives each picked photo. */
async function pickPhoto(source, services = createFakeServices()) {
  const onPhoto = jest.fn();
  function PickerScreen() {
    const { showSourceMenu } = usePhotoPicker(onPhoto);
    return <Button label="Add" onPress={showSourceMenu} />;
  }
  await renderScreen(PickerScreen, {
    services,
    routes: { camera: CameraScreen },
  });
  await pressButton('Add');
  await pressButton(source);
  return onPhoto;
}

test('returns the compressed picture from the camera', async () => {
  const onPhoto = await pickPhoto('Take a photo');

  await pressButton('Take picture');

  expect(onPhoto.mock.calls).toMatchObject([
    [{ uri: 'file:///cache/camera.jpg.encoded.jpg', width: 2048 }],
  ]);
});

test('unmounts the camera preview when its screen loses focus', async () => {
  await pickPhoto('Take a photo');
  const preview = await screen.findByTestId('camera-preview');

  await act(() => router.push('/alerts'));

  expect(preview).not.toBeOnTheScreen();
});

test('takes a picture after the camera screen regains focus', async () => {
  const onPhoto = await pickPhoto('Take a photo');
  await act(() => router.push('/alerts'));
  await act(() => router.back());

  await pressButton('Take picture');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('disables the shutter until a remounted preview is ready', async () => {
  const Preview = jest.fn(() => null);
  const camera = { requestPermission: async () => true, Preview };
  await pickPhoto('Take a photo', createFakeServices({ camera }));
  await act(() => Preview.mock.lastCall[0].onReady());

  await act(() => router.push('/alerts'));
  await act(() => router.back());

  expect(screen.getByRole('button', { name: 'Take picture' })).toBeDisabled();
});

test('takes another picture after a failed one', async () => {
  const takePicture = jest
    .fn()
    .mockResolvedValueOnce(err('unavailable'))
    .mockResolvedValue(ok(CAMERA_IMAGE));
  function Preview({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePicture }));
    return <FakeCameraPreview {...props} />;
  }
  const camera = { requestPermission: async () => true, Preview };
  const onPhoto = await pickPhoto(
    'Take a photo',
    createFakeServices({ camera })
  );
  await pressButton('Take picture');
  await screen.findByText('The picture wasn’t taken. Try again.');

  await pressButton('Take picture');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('links to the system settings when the library is denied', async () => {
  const services = createFakeServices();
  services.photoLibrary.pickImages.mockResolvedValue(err('permission_denied'));
  await pickPhoto('Choose from library', services);

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('reports a photo that cannot be decoded', async () => {
  const services = createFakeServices();
  services.encodeJpeg.mockResolvedValue(err('unavailable'));

  await pickPhoto('Choose from library', services);

  expect(await screen.findByText(/photo can’t be read/)).toBeOnTheScreen();
});
