import { Camera, CameraView } from 'expo-camera';
import { err, ok } from 'neverthrow';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '@/core/services/photos';

function CameraPreview({
  ref,
  zoom,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      const picture = await cameraRef.current
        ?.takePictureAsync()
        .catch(() => undefined);
      return picture
        ? ok({ uri: picture.uri, width: picture.width, height: picture.height })
        : err('unavailable');
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={zoom}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  requestPermission: async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  Preview: CameraPreview,
};
