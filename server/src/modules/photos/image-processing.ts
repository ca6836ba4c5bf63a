import sharp, { type Sharp } from 'sharp';

import { photoErrors } from './errors.ts';
import { PHOTO_LIMITS } from './limits.ts';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY_STEP_PERCENT = 15;

export interface ProcessedImage {
  readonly full: Buffer;
  readonly thumbnail: Buffer;
  readonly width: number;
  readonly height: number;
}

function throwInvalidPhoto(): never {
  throw photoErrors.create('photo_invalid', 'file is not a complete JPEG');
}

async function validateImage(content: Buffer): Promise<void> {
  // sharp picks its decoder by content, and would also open SVG or TIFF.
  const signature = content.subarray(0, JPEG_SIGNATURE.length);
  if (!signature.equals(JPEG_SIGNATURE)) throwInvalidPhoto();
  const { width, height } = await sharp(content, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(throwInvalidPhoto);
  if (width * height <= PHOTO_LIMITS.maxUploadPixelCount) return;
  throw photoErrors.create(
    'photo_too_large',
    `${width}x${height} exceeds ${PHOTO_LIMITS.maxUploadPixelCount} pixels`
  );
}

async function encodeImageWithinByteLimit(
  image: Sharp,
  quality: number
): Promise<Omit<ProcessedImage, 'thumbnail'>> {
  const { data, info } = await image
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return data.length > PHOTO_LIMITS.maxBytes
    ? encodeImageWithinByteLimit(image, quality - QUALITY_STEP_PERCENT)
    : { full: data, width: info.width, height: info.height };
}

/**
 * Re-encodes a JPEG upright and without metadata, and makes its thumbnail.
 *
 * @throws HttpError `photo_invalid` or `photo_too_large`.
 */
export async function processImage(content: Buffer): Promise<ProcessedImage> {
  const { maxLongSidePx, thumbnailShortSidePx, jpegQualityPercent } =
    PHOTO_LIMITS;
  await validateImage(content);
  // Some cameras write JPEGs that decode whole, but with a warning.
  const scaledImage = sharp(content, { failOn: 'error' })
    .autoOrient()
    .resize(maxLongSidePx, maxLongSidePx, {
      fit: 'inside',
      withoutEnlargement: true,
    });
  const encoded = await encodeImageWithinByteLimit(
    scaledImage,
    jpegQualityPercent
  );
  const thumbnail = await sharp(encoded.full)
    .resize(thumbnailShortSidePx, thumbnailShortSidePx, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: jpegQualityPercent })
    .toBuffer();
  return { ...encoded, thumbnail };
}
