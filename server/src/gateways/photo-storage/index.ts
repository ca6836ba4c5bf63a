import { S3Client } from '@aws-sdk/client-s3';

import type { ServerSettings } from '../../config.ts';
import { OperatorError } from '../../operator-error.ts';
import { createDiskPhotoStorage } from './disk.ts';
import type { PhotoStorage } from './photo-storage.ts';
import { createS3PhotoStorage } from './s3.ts';

/** The S3 client reads its credentials from the standard `AWS_*` variables. */
export function createPhotoStorage(settings: ServerSettings): PhotoStorage {
  const { PHOTO_DIRECTORY, S3_BUCKET, S3_ENDPOINT, S3_REGION } = settings;
  if (PHOTO_DIRECTORY && !S3_BUCKET) {
    return createDiskPhotoStorage(PHOTO_DIRECTORY);
  }
  if (S3_BUCKET && !PHOTO_DIRECTORY) {
    const client = new S3Client({
      region: S3_REGION,
      endpoint: S3_ENDPOINT,
      forcePathStyle: S3_ENDPOINT !== undefined,
    });
    return createS3PhotoStorage(client, S3_BUCKET);
  }
  throw new OperatorError(
    'Invalid configuration: set exactly one of PHOTO_DIRECTORY and S3_BUCKET'
  );
}
