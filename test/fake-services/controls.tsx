import { ok } from 'neverthrow';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/core/services/app-services';
import type { CameraPreviewProps, LocalImage } from '@/core/services/photos';

export const CAMERA_IMAGE: LocalImage = {
  uri: 'file:///cache/camera.jpg',
  width: 4032,
  height: 3024,
};

export function FakeCameraPreview({
  ref,
  onReady,
}: CameraPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({
    takePicture: async () => ok(CAMERA_IMAGE),
  }));
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  return <View testID="camera-preview" />;
}

/** Takes a `change` event whose argument is the new `Date`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View accessible aria-disabled={props.isDisabled} {...props} />;
}

export function FakeAdSlot(): ReactElement {
  return <View testID="ad-slot" />;
}
