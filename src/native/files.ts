import { File, Paths } from 'expo-file-system';
import { ResultAsync } from 'neverthrow';

import type { FileStorage } from '@/core/services/storage';

declare global {
  /** React Native's XMLHttpRequest streams such a part from the disk. */
  interface FormData {
    append(
      name: string,
      file: { uri: string; name: string; type: string }
    ): void;
  }
}

function getFile(name: string): File {
  return new File(Paths.document, name);
}

async function copyFile(sourceUri: string, name: string): Promise<void> {
  await new File(sourceUri).copy(getFile(name), { overwrite: true });
}

export const files: FileStorage = {
  importFile: async (sourceUri, name) =>
    ResultAsync.fromPromise(
      copyFile(sourceUri, name),
      () => 'unavailable' as const
    ),
  getUri: async (name) => {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },
  remove: async (name) => {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  createUploadBody: async (uri) => {
    const body = new FormData();
    body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
