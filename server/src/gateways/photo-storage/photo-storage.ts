export interface PhotoStorage {
  /** Resolves when `content` is durable. */
  readonly write: (key: string, content: Buffer) => Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  readonly read: (key: string) => Promise<Buffer | null>;
  /** Succeeds when nothing is stored under `key`. */
  readonly remove: (key: string) => Promise<void>;
}

export class PhotoStorageError extends Error {}

/** Marks the failure of a `PhotoStorage` call, so that a request answers 503. */
export function throwStorageError(cause: unknown): never {
  throw new PhotoStorageError('The photo storage is unavailable', { cause });
}
