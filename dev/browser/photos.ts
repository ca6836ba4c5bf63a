import { ok, ResultAsync } from 'neverthrow';

import type {
  EncodedImage,
  JpegEncoder,
  JpegOptions,
  LibraryImage,
  PhotoLibraryService,
} from '@/core/services/photos';

import { fetchBlob } from './storage';

function chooseFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = allowsMultiple;
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The browser preview reads no EXIF tags. */
async function readImage(file: File): Promise<LibraryImage> {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height, exif: {} };
}

export const photoLibrary: PhotoLibraryService = {
  pickImages: async (maxCount) => {
    const chosenFiles = await chooseFiles(maxCount > 1);
    return ResultAsync.fromPromise(
      Promise.all(chosenFiles.slice(0, maxCount).map(readImage)),
      () => 'unavailable' as const
    );
  },
  getInterruptedSelection: async () => ok([]),
};

export async function drawJpeg(
  source: ImageBitmapSource,
  { maxSidePx, quality }: JpegOptions
): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return {
    uri: URL.createObjectURL(blob),
    width,
    height,
    byteCount: blob.size,
  };
}

export const encodeJpeg: JpegEncoder = async (uri, options) =>
  ResultAsync.fromPromise(
    fetchBlob(uri).then((blob) => drawJpeg(blob, options)),
    () => 'unavailable' as const
  );
