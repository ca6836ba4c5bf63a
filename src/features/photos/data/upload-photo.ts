import type { ApiClient } from '@/core/api/api-client';
import type { FileStorage } from '@/core/services/storage';

/** Enough for 1.5 MB at about 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * @returns The photo's `storageKey`.
 * @throws ApiError
 */
export async function uploadPhoto(
  api: ApiClient,
  files: FileStorage,
  uri: string,
  signal?: AbortSignal
): Promise<string> {
  const body = await files.createUploadBody(uri);
  const { storageKey } = await api.call(
    'uploadPhoto',
    { body },
    { signal, timeoutMs: UPLOAD_TIMEOUT_MS }
  );
  return storageKey;
}
