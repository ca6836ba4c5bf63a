export interface PhotoStorage {
  /** Resolves when `content` is durable. */
  readonly write: (key: string, content: Buffer) => Promise<void>;
  /** Resolves to null when nothing is stored under `key`. */
  readonly read: (key: string) => Promise<Buffer | null>;
  /** Succeeds when nothing is stored under `key`. */
  readonly remove: (key: string) => Promise<void>;
}
