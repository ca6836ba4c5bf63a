import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { err, ok } from 'neverthrow';
import { useImperativeHandle } from 'react';

import { createFakeServices } from '@/test/fake-services';
import { CAMERA_IMAGE, FakeCameraPreview } from '@/test/fake-services/controls';
import { openPhotoSourceMenu } from '@/test/photos';
import { pressButton } from '@/test/press';

/** @returns The mock that receives each picture. */
async function openCamera(services = createFakeServices()) {
  const { onPhoto } = await openPhotoSourceMenu({ services });
  await pressButton('Take a photo');
  return onPhoto;
}

test('unmounts the camera preview when its screen loses focus', async () => {
  await openCamera();
  const preview = await screen.findByTestId('camera-preview');

  await act(() => router.push('/alerts'));

  expect(preview).not.toBeOnTheScreen();
});

test('takes a picture after the camera screen regains focus', async () => {
  const onPhoto = await openCamera();
  await act(() => router.push('/alerts'));
  await act(() => router.back());

  await pressButton('Take picture');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('disables the shutter until a remounted preview is ready', async () => {
  const Preview = jest.fn(() => null);
  const camera = { requestPermission: async () => true, Preview };
  await openCamera(createFakeServices({ camera }));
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
  const onPhoto = await openCamera(createFakeServices({ camera }));
  await pressButton('Take picture');
  await screen.findByText('The picture wasn’t taken. Try again.');

  await pressButton('Take picture');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('takes a picture after retrying an unavailable camera', async () => {
  const Preview = jest.fn((props) => <FakeCameraPreview {...props} />);
  const camera = { requestPermission: async () => true, Preview };
  const onPhoto = await openCamera(createFakeServices({ camera }));
  await act(() => Preview.mock.lastCall[0].onError());

  await pressButton('Try again');
  await pressButton('Take picture');

  expect(onPhoto).toHaveBeenCalledTimes(1);
});

test('offers a retry when a ready event follows a mount error', async () => {
  const Preview = jest.fn(() => null);
  const camera = { requestPermission: async () => true, Preview };
  await openCamera(createFakeServices({ camera }));
  const [{ onError, onReady }] = Preview.mock.lastCall;

  await act(() => {
    onError();
    onReady();
  });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
