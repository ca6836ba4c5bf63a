import { ok } from 'neverthrow';

import type { FileStorage, SecureStorage } from '@/core/services/storage';

export interface FakeSecureStorage extends SecureStorage {
  readonly items: Map<string, string>;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export interface FakeFileStorage extends FileStorage {
  /** By file name. An imported file holds the URI of its source. */
  readonly contents: Map<string, string>;
}

export function createFakeFileStorage(
  directoryUri = 'file:///documents'
): FakeFileStorage {
  const contents = new Map<string, string>();
  return {
    contents,
    importFile: async (sourceUri, name) => {
      contents.set(name, sourceUri);
      return ok();
    },
    getUri: async (name) =>
      contents.has(name) ? `${directoryUri}/${name}` : null,
    remove: async (name) => void contents.delete(name),
    createUploadBody: async (uri) => {
      const body = new FormData();
      body.append('file', uri);
      return body;
    },
  };
}
