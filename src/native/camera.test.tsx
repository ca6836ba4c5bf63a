import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { err, ok } from 'neverthrow';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { CameraHandle } from '@/core/services/photos';
import { PERMISSIONS } from '@/test/permissions';

import { camera } from './camera';

const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const getPermission = jest.spyOn(Camera, 'getCameraPermissionsAsync');
const requestPermission = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

async function takePicture() {
  const ref = createRef<CameraHandle>();
  await render(
    <camera.Preview
      ref={ref}
      zoom="wide"
      onReady={jest.fn()}
      onError={jest.fn()}
    />
  );
  return ref.current?.takePicture();
}

test('returns the captured image', async () => {
  const image = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024 };
  takePictureAsync.mockResolvedValue({ ...image, format: 'jpg' });

  expect(await takePicture()).toEqual(ok(image));
});

test('is unavailable when the capture fails', async () => {
  takePictureAsync.mockRejectedValue(new Error('The camera is not ready'));

  expect(await takePicture()).toEqual(err('unavailable'));
});

test('converts the zoom to the scale of the platform', async () => {
  await render(
    <camera.Preview
      ref={null}
      zoom="medium"
      onReady={jest.fn()}
      onError={jest.fn()}
    />
  );

  expect(screen.root).toHaveProp(
    'zoom',
    Platform.select({ ios: 0.15, android: 0.3 })
  );
});

test.each([
  ['granted', true],
  ['denied', false],
] as const)('reports a prompt that is %s', async (status, expected) => {
  getPermission.mockResolvedValue(PERMISSIONS.undetermined);
  requestPermission.mockResolvedValue(PERMISSIONS[status]);

  expect(await camera.requestPermission()).toBe(expected);
});

test('does not request a granted permission', async () => {
  getPermission.mockResolvedValue(PERMISSIONS.granted);

  expect(await camera.requestPermission()).toBe(true);
  expect(requestPermission).not.toHaveBeenCalled();
});
