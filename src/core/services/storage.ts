import type { Result } from 'neverthrow';

import type { DeviceError } from './permission';

/** Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}

/**
 * Files in the document directory, which the system never clears. Callers
 * store the `name`, because the directory's path changes between app versions.
 */
export interface FileStorage {
  readonly importFile: (
    sourceUri: string,
    name: string
  ) => Promise<Result<void, DeviceError>>;
  /** Resolves to null when the file does not exist. */
  readonly getUri: (name: string) => Promise<string | null>;
  /** Succeeds when the file does not exist. */
  readonly remove: (name: string) => Promise<void>;
  /** A multipart body whose field `file` is the JPEG at `uri`. */
  readonly createUploadBody: (uri: string) => Promise<FormData>;
}
