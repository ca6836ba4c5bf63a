import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.ts';
import { type PhotoRow, photos } from '../../db/schema/photos.ts';
import { commonErrors } from '../../http/errors.ts';
import { photoErrors } from './errors.ts';

export interface Attachment {
  readonly storageKey: string;
  readonly uploaderId: string;
  readonly purpose: NonNullable<PhotoRow['purpose']>;
  readonly sightingId?: string;
  readonly order?: number;
}

/**
 * Makes an upload belong to a sighting, an avatar or a message. Call it in the
 * transaction that stores the reference. Repeating it changes only `order`.
 *
 * @throws HttpError `photo_missing` when the upload was released or purged,
 * `forbidden` when another user uploaded it, and `photo_in_use` when it is
 * attached with another `purpose` or `sightingId`. Messages can share a photo.
 */
export async function attachPhoto(
  transaction: Database,
  { storageKey, uploaderId, purpose, sightingId, order = 0 }: Attachment
): Promise<void> {
  const [photo] = await transaction
    .select()
    .from(photos)
    .where(eq(photos.storageKey, storageKey))
    .for('update');
  if (!photo?.uploaderId) {
    throw photoErrors.create('photo_missing', `No photo has key ${storageKey}`);
  }
  if (photo.uploaderId !== uploaderId) {
    throw commonErrors.create(
      'forbidden',
      `Photo ${storageKey} belongs to another user`
    );
  }
  const hasSameTarget =
    photo.purpose === purpose && photo.sightingId === (sightingId ?? null);
  if (photo.purpose !== null && !hasSameTarget) {
    throw photoErrors.create(
      'photo_in_use',
      `Photo ${storageKey} is already attached`
    );
  }
  await transaction
    .update(photos)
    .set({ purpose, sightingId, order })
    .where(eq(photos.id, photo.id));
}

/**
 * Makes photos unreadable at once. The next purge removes their files.
 *
 * @param condition - Selects rows of `photos`.
 */
export async function releasePhotos(
  database: Database,
  condition: SQL
): Promise<void> {
  await database
    .update(photos)
    .set({ purpose: null, sightingId: null, uploaderId: null })
    .where(condition);
}
