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
  const context = ImageManipulator.manipulate(sourceUri);
  // Only the decoded image has the dimensions after EXIF orientation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > maxSidePx) {
      const original = image;
      image = await context
        .resize(width >= height ? { width: maxSidePx } : { height: maxSidePx })
        .renderAsync();
      original.release();
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return {
      uri: saved.uri,
      width: saved.width,
      height: saved.height,
      byteCount: new File(saved.uri).size,
    };
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory.
    image.release();
    context.release();
  }
}

export const encodeJpeg: JpegEncoder = async (uri, options) =>
  ResultAsync.fromPromise(
    writeJpeg(uri, options),
    () => 'unavailable' as const
  );
