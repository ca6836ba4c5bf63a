import { randomUUID } from 'node:crypto';

import { photos } from '../../db/schema/photos.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  type PhotoStorage,
  throwStorageError,
} from '../../gateways/photo-storage/photo-storage.ts';
import { getFileKey } from './file-key.ts';
import { type ProcessedImage, processImage } from './image-processing.ts';
import { type Photo, photoSizeSchema } from './schemas.ts';

export async function writePhotoFiles(
  photoStorage: PhotoStorage,
  storageKey: string,
  image: ProcessedImage
): Promise<void> {
  await Promise.all(
    photoSizeSchema.options.map((size) =>
      photoStorage.write(getFileKey(storageKey, size), image[size])
    )
  );
}

/** Stores a JPEG as an upload that belongs to nothing yet. */
export async function storePhoto(
  {
    database,
    photoStorage,
    clock,
  }: Pick<Dependencies, 'database' | 'photoStorage' | 'clock'>,
  uploaderId: string,
  content: Buffer
): Promise<Photo> {
  const image = await processImage(content);
  const { width, height } = image;
  const photo = { storageKey: randomUUID(), width, height };
  // The row precedes the files, so that the purge finds those of a failed write.
  await database
    .insert(photos)
    .values({ ...photo, uploaderId, createdAt: clock.now() });
  await writePhotoFiles(photoStorage, photo.storageKey, image).catch(
    throwStorageError
  );
  return photo;
}
