import { err, ResultAsync } from 'neverthrow';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type { CameraPreviewProps, CameraService } from '@/core/services/photos';

import { queryPermission } from './permissions';
import { drawJpeg } from './photos';

const FULL_FRAME = { maxSidePx: Infinity, quality: 1 };

/** Shows the webcam, and ignores `zoom`. */
function WebcamPreview({
  ref,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices
      .getUserMedia({ video: true })
      .then(
        (stream) => {
          if (videoRef.current) videoRef.current.srcObject = stream;
          return stream;
        },
        () => reportFailure()
      );
    return () => {
      void streamPromise.then((stream) =>
        stream?.getTracks().forEach((track) => track.stop())
      );
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePicture: async () =>
      videoRef.current
        ? ResultAsync.fromPromise(
            drawJpeg(videoRef.current, FULL_FRAME),
            () => 'unavailable' as const
          )
        : err('unavailable'),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
}

export const camera: CameraService = {
  // The browser prompts when the preview opens the webcam.
  requestPermission: async () => (await queryPermission('camera')) !== 'denied',
  Preview: WebcamPreview,
};
