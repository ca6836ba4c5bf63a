import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  PutObjectCommand,
  type S3Client,
} from '@aws-sdk/client-s3';

import type { PhotoStorage } from './photo-storage.ts';

/** Covers the SDK's retries and the response body. Its default is unlimited. */
const S3_TIMEOUT_MS = 15_000;

function createSendOptions(): { abortSignal: AbortSignal } {
  return { abortSignal: AbortSignal.timeout(S3_TIMEOUT_MS) };
}

export function createS3PhotoStorage(
  client: S3Client,
  bucket: string
): PhotoStorage {
  return {
    async write(key, content) {
      await client.send(
        new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }),
        createSendOptions()
      );
    },
    async read(key) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key }),
          createSendOptions()
        );
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async remove(key) {
      await client.send(
        new DeleteObjectCommand({ Bucket: bucket, Key: key }),
        createSendOptions()
      );
    },
  };
}
