import { randomUUID } from 'node:crypto';

import { photos } from '../../db/schema/photos.ts';
import type { Dependencies } from '../../dependencies.ts';
import { throwStorageError } from '../../gateways/photo-storage/photo-storage.ts';
import { getFileKey } from './file-key.ts';
import { processImage } from './image-processing.ts';
import type { Photo } from './schemas.ts';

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
  const { full, thumbnail, width, height } = await processImage(content);
  const photo = { storageKey: randomUUID(), width, height };
  // The row precedes the files, so that the purge finds those of a failed write.
  await database
    .insert(photos)
    .values({ ...photo, uploaderId, createdAt: clock.now() });
  await Promise.all([
    photoStorage.write(getFileKey(photo.storageKey, 'full'), full),
    photoStorage.write(getFileKey(photo.storageKey, 'thumbnail'), thumbnail),
  ]).catch(throwStorageError);
  return photo;
}
