import { Camera, CameraView } from 'expo-camera';
import { err, ok } from 'neverthrow';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type {
  CameraPreviewProps,
  CameraService,
  CameraZoom,
} from '@/core/services/photos';

/**
 * The magnification is `maxZoom ** value` on iOS, and `maxZoom * value` but at
 * least 1 on Android, whose `maxZoom` can be as low as 4.
 */
const ZOOM_VALUES: Record<CameraZoom, number> =
  Platform.OS === 'ios'
    ? { wide: 0, medium: 0.15, tele: 0.35 }
    : { wide: 0, medium: 0.3, tele: 0.6 };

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
      zoom={ZOOM_VALUES[zoom]}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  requestPermission: async () => {
    // On Android, requesting a granted permission still pauses the activity.
    if ((await Camera.getCameraPermissionsAsync()).granted) return true;
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
  Preview: CameraPreview,
};
