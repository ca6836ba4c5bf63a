import { and, eq, type SQL, sql } from 'drizzle-orm';

import { messages } from '../../db/schema/messages.ts';
import { photos } from '../../db/schema/photos.ts';
import { reports } from '../../db/schema/reports.ts';
import { sightings } from '../../db/schema/sightings.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { throwStorageError } from '../../gateways/photo-storage/photo-storage.ts';
import { hasModeratorAccess } from '../../http/access.ts';
import { commonErrors } from '../../http/errors.ts';
import type { Viewer } from '../../http/sessions.ts';
import { isUserVisible } from '../follows/user-visibility.ts';
import { isSightingVisible } from '../sightings/visibility.ts';
import { getFileKey } from './file-key.ts';
import type { PhotoSize } from './schemas.ts';

function isUnderModeration(): SQL {
  return sql`(${sightings.status} = 'hidden' or exists (
    select from ${reports}
    where ${reports.sightingId} = ${sightings.id} and ${reports.status} = 'open'
  ))`;
}

function isPhotoReadable(viewer: Viewer | null): SQL {
  const viewerId = viewer?.id ?? null;
  const isModerator = hasModeratorAccess(viewer);
  return sql`(
    (${photos.purpose} is null and ${photos.uploaderId} = ${viewerId})
    or exists (
      select from ${sightings}
      where ${sightings.id} = ${photos.sightingId}
        and (${isSightingVisible(viewerId)}
          or (${isModerator} and ${isUnderModeration()}))
    )
    or exists (
      select from ${users}
      where ${users.avatarKey} = ${photos.storageKey}
        and (${isModerator}
          or ${users.id} = ${viewerId}
          or ${isUserVisible(users.id, viewerId)})
    )
    or exists (
      select from ${messages}
      where ${messages.photoKey} = ${photos.storageKey}
        and (${isModerator} or ${messages.userId} = ${viewerId})
    )
  )`;
}

/** @throws HttpError `not_found`, also when the viewer may not see the photo. */
export async function readPhoto(
  { database, photoStorage }: Dependencies,
  viewer: Viewer | null,
  storageKey: string,
  size: PhotoSize
): Promise<Buffer> {
  const [photo] = await database
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.storageKey, storageKey), isPhotoReadable(viewer)));
  const content =
    photo &&
    (await photoStorage
      .read(getFileKey(storageKey, size))
      .catch(throwStorageError));
  if (content) return content;
  throw commonErrors.create('not_found', `No photo has key ${storageKey}`);
}
