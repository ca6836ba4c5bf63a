import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { err, ok } from 'neverthrow';
import { createRef } from 'react';

import { camera } from './camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: ({ ref }) => {
    ref.current = { takePictureAsync: mockTakePicture };
    return null;
  },
}));

async function takePicture() {
  const ref = createRef();
  await render(
    <camera.Preview
      ref={ref}
      zoom={0}
      onReady={jest.fn()}
      onError={jest.fn()}
    />
  );
  return ref.current.takePicture();
}

test('returns the captured image', async () => {
  const image = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024 };
  mockTakePicture.mockResolvedValue({ ...image, format: 'jpg' });

  expect(await takePicture()).toEqual(ok(image));
});

test('is unavailable when the capture fails', async () => {
  mockTakePicture.mockRejectedValue(new Error('The camera is not ready'));

  expect(await takePicture()).toEqual(err('unavailable'));
});

test('reports a denied permission', async () => {
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});
