import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { ResultAsync } from 'neverthrow';

import type {
  EncodedImage,
  JpegEncoder,
  JpegOptions,
} from '@/core/services/photos';

async function writeJpeg(
  sourceUri: string,
  { maxSidePx, quality }: JpegOptions
): Promise<EncodedImage> {
  // Downsamples while decoding: a 50-megapixel bitmap would take 200 MB.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return { uri, width, height, byteCount: new File(uri).size };
}

export const encodeJpeg: JpegEncoder = async (uri, options) =>
  ResultAsync.fromPromise(
    writeJpeg(uri, options),
    () => 'unavailable' as const
  );
