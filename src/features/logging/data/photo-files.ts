import type { FileStorage } from '@/core/services/storage';

import type { DraftPhoto } from '../domain/draft';

/** Removes the files of `photos`, except those that `keptPhotos` still use. */
export async function removePhotoFiles(
  files: FileStorage,
  photos: readonly DraftPhoto[],
  keptPhotos: readonly DraftPhoto[] = []
): Promise<void> {
  for (const { fileName } of photos) {
    const isKept = keptPhotos.some((photo) => photo.fileName === fileName);
    if (fileName && !isKept) await files.remove(fileName);
  }
}
