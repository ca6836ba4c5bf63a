import { err, type Result } from 'neverthrow';

import { LIMITS } from '@/core/api/generated/limits';
import type { DeviceError } from '@/core/services/permission';
import type { JpegEncoder, LocalImage } from '@/core/services/photos';

const { maxLongSidePx, maxBytes, jpegQualityPercent } = LIMITS.photos;

/** Tried in order. A detailed image can exceed `maxBytes` in the first step. */
const ENCODING_STEPS = [
  { maxSidePx: maxLongSidePx, quality: jpegQualityPercent / 100 },
  { maxSidePx: maxLongSidePx, quality: 0.65 },
  { maxSidePx: maxLongSidePx, quality: 0.5 },
  { maxSidePx: maxLongSidePx / 2, quality: 0.65 },
];

/** Encodes the image at `uri` as the best JPEG within the upload limits. */
export async function compressPhoto(
  uri: string,
  encodeJpeg: JpegEncoder
): Promise<Result<LocalImage, DeviceError>> {
  for (const step of ENCODING_STEPS) {
    const result = await encodeJpeg(uri, step);
    if (result.isErr() || result.value.byteCount <= maxBytes) return result;
  }
  return err('unavailable');
}
