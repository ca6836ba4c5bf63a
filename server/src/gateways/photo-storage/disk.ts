import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStorage } from './photo-storage.ts';

function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export function createDiskPhotoStorage(directory: string): PhotoStorage {
  // A two-character subdirectory bounds the number of files per directory.
  const getFilePath = (key: string): string =>
    path.join(directory, key.slice(0, 2), key);

  return {
    async write(key, content) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content, { flush: true });
    },
    read: (key) =>
      readFile(getFilePath(key)).catch((error: unknown) => {
        if (isMissingFileError(error)) return null;
        throw error;
      }),
    remove: (key) => rm(getFilePath(key), { force: true }),
  };
}
