import { createOutboxActions } from '@/features/logging/data/outbox-actions';
import { startOutboxRunner } from '@/features/logging/data/outbox-runner';
import {
  outboxActivityStore,
  outboxStore,
} from '@/features/logging/data/outbox-store';
import type { ValidDraft } from '@/features/logging/domain/draft';
import { createItem } from '@/features/logging/domain/outbox-item';

import { type ApiHandlers, createFakeApi } from './fake-api';
import { createFakeFileStorage } from './fake-services/storage';
import { createSighting } from './sightings';
import { createCurrentUser } from './users';

/** A server that accepts every upload and sighting. */
export function createAcceptingHandlers(): ApiHandlers {
  let uploadCount = 0;
  return {
    uploadPhoto: () => ({
      storageKey: `key-${++uploadCount}`,
      width: 2048,
      height: 1536,
    }),
    createSighting: ({ body }) => ({
      ...createSighting({ id: body.id }),
      firstSeenLocomotives: [],
    }),
    updateSighting: ({ path }) => createSighting({ id: path.id }),
    deleteSighting: () => undefined,
  };
}

/** One account's outbox, as one launch of the app loads it. */
export async function openOutbox(
  handlers: ApiHandlers = {},
  files = createFakeFileStorage()
) {
  const scope = { keyPrefix: 'account' };
  const outbox = outboxStore.getStore(scope);
  const activity = outboxActivityStore.getStore(scope);
  const api = createFakeApi({ ...createAcceptingHandlers(), ...handlers });
  const actions = createOutboxActions(outbox, files);
  const onSent = jest.fn();
  await outbox.hydration;

  return {
    api,
    files,
    outbox,
    activity,
    actions,
    getSentIds: () => onSent.mock.calls.map(([result]) => result.id),
    async enqueueNewDraft(draft: ValidDraft) {
      for (const { fileName } of draft.photos) {
        if (fileName)
          await files.importFile('file:///cache/picked.jpg', fileName);
      }
      await actions.enqueueDraft(draft, 'create');
    },
    startRunner: () =>
      startOutboxRunner({
        api,
        files,
        outbox,
        activity,
        onSent,
        onRefused: jest.fn(),
        reportError: jest.fn(),
      }),
  };
}

/** Stores a queued item per draft, for the next render to load. */
export function storeOutboxItems(
  drafts: ValidDraft[],
  {
    userId = createCurrentUser().id,
    operation = 'create',
  }: { userId?: string; operation?: 'create' | 'update' } = {}
) {
  const items = drafts.map((draft) => createItem(draft, operation, 0));
  return outboxStore
    .getStore({ keyPrefix: userId })
    .saveState(() => ({ items }));
}
