import type { PhotoSize } from './schemas.ts';

/** The key of one size of a photo in `PhotoStorage`. */
export function getFileKey(storageKey: string, size: PhotoSize): string {
  return `${storageKey}.${size}.jpg`;
}
