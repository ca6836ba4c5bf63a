import { ResultAsync } from 'neverthrow';

import type { FileStorage, SecureStorage } from '@/core/services/storage';

const CACHE_NAME = 'documents';

export const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function readFile(name: string): Promise<Response | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return cache.match(`/${name}`);
}

async function writeFile(name: string, content: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${name}`, new Response(content));
}

/** Files in the Cache API, which survive a reload. */
export const files: FileStorage = {
  importFile: async (sourceUri, name) =>
    ResultAsync.fromPromise(
      fetchBlob(sourceUri).then((blob) => writeFile(name, blob)),
      () => 'unavailable' as const
    ),
  getUri: async (name) => {
    const file = await readFile(name);
    return file ? URL.createObjectURL(await file.blob()) : null;
  },
  remove: async (name) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${name}`);
  },
  createUploadBody: async (uri) => {
    const body = new FormData();
    body.append('file', await fetchBlob(uri), 'photo.jpg');
    return body;
  },
};
