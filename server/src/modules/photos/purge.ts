import { subHours } from 'date-fns';
import { and, inArray, isNull, lte, type SQL, sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.ts';
import { photos } from '../../db/schema/photos.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { releasePhotos } from './attachment.ts';
import { getFileKey } from './file-key.ts';
import { PHOTO_LIMITS } from './limits.ts';
import { photoSizeSchema } from './schemas.ts';

const BATCH_SIZE = 50;

type PurgeDependencies = Pick<
  Dependencies,
  'database' | 'photoStorage' | 'clock'
>;

function isExpiredUpload(now: Date): SQL {
  const cutoff = subHours(now, PHOTO_LIMITS.unattachedRetentionHours);
  return sql`${photos.purpose} is null and ${lte(photos.createdAt, cutoff)}`;
}

/** The sighting, user or message that the photo belonged to was deleted. */
function isOrphan(): SQL {
  return sql`${photos.purpose} is not null and ${photos.sightingId} is null
    and not exists (
      select from ${users} where ${users.avatarKey} = ${photos.storageKey}
    )
    and not exists (
      select from ${messages} where ${messages.photoKey} = ${photos.storageKey}
    )`;
}

async function removeReleasedPhotos(
  dependencies: PurgeDependencies
): Promise<void> {
  const { database, photoStorage } = dependencies;
  const rows = await database
    .select({ storageKey: photos.storageKey })
    .from(photos)
    .where(and(isNull(photos.purpose), isNull(photos.uploaderId)))
    .limit(BATCH_SIZE);
  if (rows.length === 0) return;

  const storageKeys = rows.map((row) => row.storageKey);
  const fileKeys = storageKeys.flatMap((storageKey) =>
    photoSizeSchema.options.map((size) => getFileKey(storageKey, size))
  );
  await Promise.all(fileKeys.map((fileKey) => photoStorage.remove(fileKey)));
  await database.delete(photos).where(inArray(photos.storageKey, storageKeys));
  return removeReleasedPhotos(dependencies);
}

/** Removes the files and rows of released photos, orphans and expired uploads. */
export async function purgePhotos(
  dependencies: PurgeDependencies
): Promise<void> {
  const { database, clock } = dependencies;
  // A released photo cannot be attached while its files are being removed.
  await releasePhotos(database, isExpiredUpload(clock.now()));
  await releasePhotos(database, isOrphan());
  await removeReleasedPhotos(dependencies);
}
