import { intersectionBy } from 'es-toolkit';

import type { ApiClient } from '@/core/api/api-client';
import { ApiError } from '@/core/api/api-error';
import type { Schemas } from '@/core/api/types';
import type { FileStorage } from '@/core/services/storage';
import type { Store } from '@/core/stores/persisted-store';
import { uploadPhoto } from '@/features/photos/data/upload-photo';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';

import { type DraftPhoto, toRequestFields } from '../domain/draft';
import { type OutboxItem, recordUpload } from '../domain/outbox-item';
import { type OutboxState, updateItem } from './outbox-store';

export interface SendContext {
  readonly api: ApiClient;
  readonly files: FileStorage;
  readonly outbox: Store<OutboxState>;
  readonly signal: AbortSignal;
}

export type SendResult = Schemas['CreatedSighting'] | Schemas['SightingChange'];

/** Returns the `storageKey`, which it records so that a retry skips the upload. */
async function ensurePhotoUploaded(
  id: string,
  photo: DraftPhoto,
  context: SendContext
): Promise<string> {
  const { api, files, outbox, signal } = context;
  const { fileName } = photo;
  if (photo.storageKey) return photo.storageKey;
  const uri = fileName && (await files.getUri(fileName));
  if (!fileName || !uri) throw new ApiError('photo_invalid', 400);
  const storageKey = await uploadPhoto(api, files, uri, signal);
  await updateItem(outbox, id, (item) =>
    recordUpload(item, fileName, storageKey)
  );
  return storageKey;
}

async function deleteIfPublished(
  id: string,
  { api, signal }: SendContext
): Promise<SendResult> {
  await api
    .call('deleteSighting', { path: { id } }, { signal })
    .catch((error: ApiError) => {
      if (error.status !== 404) throw error;
    });
  return { id, status: 'deleted' };
}

/**
 * Uploads the item's photos, then performs its operation. It is idempotent.
 *
 * @throws ApiError
 */
export async function sendItem(
  { draft, operation }: OutboxItem,
  context: SendContext
): Promise<SendResult> {
  const { api, outbox, signal } = context;
  const { id } = draft;
  if (operation === 'delete') return deleteIfPublished(id, context);

  const photoKeys = [];
  for (const photo of draft.photos)
    photoKeys.push(await ensurePhotoUploaded(id, photo, context));
  const body = toRequestFields(draft, photoKeys);

  const updateSighting = (): Promise<Schemas['Sighting']> =>
    api.call('updateSighting', { path: { id }, body }, { signal });
  if (operation === 'update') return updateSighting();

  await updateItem(outbox, id, (item) => ({ ...item, wasPostAttempted: true }));
  if (signal.aborted) throw new Error('signal aborted before the POST');
  // Not cancellable: the server may commit an aborted POST after the DELETE
  // that a discard sends next.
  const createdSighting = await api.call('createSighting', {
    body: { ...body, id },
  });
  if (operation === 'create') return createdSighting;

  const sighting = await updateSighting();
  const firstSeenLocomotives = intersectionBy(
    sighting.locomotives,
    createdSighting.firstSeenLocomotives,
    getLocomotiveKey
  );
  return { ...sighting, firstSeenLocomotives };
}
