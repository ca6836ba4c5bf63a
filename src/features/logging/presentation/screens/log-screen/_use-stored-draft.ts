import { useEffect, useRef } from 'react';

import { useServices } from '@/core/services/services-context';
import { useStoreApi } from '@/core/stores/use-store';
import type { TypedLocomotive } from '@/features/railroads/domain/parse-locomotives';

import { draftStore, recordSubmission } from '../../../data/draft-store';
import { removePhotoFiles } from '../../../data/photo-files';
import { useOutboxActions } from '../../../data/use-outbox';
import { type Draft, hasContent, type ValidDraft } from '../../../domain/draft';
import { useSaveErrorHandler } from '../../hooks/use-save-error-handler';
import type { SightingForm } from './_use-sighting-form';

interface StoredDraft {
  /** Moves the draft to the outbox. It rejects only if the draft is not queued. */
  readonly submitDraft: (draft: ValidDraft) => Promise<void>;
  /** Stores the draft again. It rejects if the write fails. */
  readonly saveDraft: () => Promise<void>;
  readonly discardDraft: () => Promise<void>;
}

/** Stores each change of `form` until its draft is submitted or discarded. */
export function useStoredDraft(
  form: SightingForm,
  initialDraft: Draft,
  prefilledUnits: readonly TypedLocomotive[]
): StoredDraft {
  const { files, reportError } = useServices();
  const { enqueueDraft } = useOutboxActions();
  const handleSaveError = useSaveErrorHandler();
  const store = useStoreApi(draftStore);
  // Null until the draft is submitted or discarded. A closing form still
  // changes: its input commits its text on blur, and a photo import can end.
  const finalPhotos = useRef<Draft['photos'] | null>(null);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (finalPhotos.current) return;
          const draft = hasContent(values, prefilledUnits) ? values : null;
          store.saveState(() => ({ draft })).catch(reportError);
        },
      }),
    [form, prefilledUnits, store, reportError]
  );

  useEffect(
    () => () => {
      const photos = form.getValues('photos');
      void removePhotoFiles(
        files,
        [...initialDraft.photos, ...photos],
        finalPhotos.current ?? photos
      );
    },
    [files, form, initialDraft]
  );

  return {
    async submitDraft(draft) {
      await enqueueDraft(draft, 'create');
      finalPhotos.current = draft.photos;
      await recordSubmission(store, draft).catch(reportError);
    },
    saveDraft: () => store.saveState(() => ({ draft: form.getValues() })),
    async discardDraft() {
      finalPhotos.current = [];
      await store.saveState(() => ({ draft: null })).catch(handleSaveError);
    },
  };
}
