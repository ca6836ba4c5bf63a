import type { Result } from 'neverthrow';
import type { ComponentType, Ref } from 'react';

import type { DeviceError } from './permission';

export interface LocalImage {
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

export interface LibraryImage extends LocalImage {
  /** Tags by their EXIF names, such as `DateTimeOriginal` and `GPSLatitude`. */
  readonly exif: Readonly<Record<string, unknown>>;
}

export type LibrarySelection = Result<LibraryImage[], DeviceError>;

export interface PhotoLibraryService {
  /** Resolves to at most `maxCount` images, and to none when the user cancels. */
  readonly pickImages: (maxCount: number) => Promise<LibrarySelection>;
  /** The selection of a picker during which Android killed the process. */
  readonly getInterruptedSelection: () => Promise<LibrarySelection>;
}

export interface CameraHandle {
  readonly takePicture: () => Promise<Result<LocalImage, DeviceError>>;
}

export type CameraZoom = 'wide' | 'medium' | 'tele';

export interface CameraPreviewProps {
  readonly ref: Ref<CameraHandle>;
  readonly zoom: CameraZoom;
  /** `takePicture` works only after this. */
  readonly onReady: () => void;
  readonly onError: () => void;
}

export interface CameraService {
  /** Prompts if needed. */
  readonly requestPermission: () => Promise<boolean>;
  /** Fills its parent. */
  readonly Preview: ComponentType<CameraPreviewProps>;
}

export interface JpegOptions {
  /** The longer side of the upright image is reduced to this, never enlarged. */
  readonly maxSidePx: number;
  /** From 0 to 1. */
  readonly quality: number;
}

export interface EncodedImage extends LocalImage {
  readonly byteCount: number;
}

/** Writes an upright JPEG without metadata to a temporary file. */
export type JpegEncoder = (
  uri: string,
  options: JpegOptions
) => Promise<Result<EncodedImage, DeviceError>>;
