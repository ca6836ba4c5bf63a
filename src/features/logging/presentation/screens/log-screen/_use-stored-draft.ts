import { useEffect, useRef } from 'react';

import { useServices } from '@/core/services/services-context';
import { useStoreApi } from '@/core/stores/use-store';
import type { TypedLocomotive } from '@/features/railroads/domain/parse-locomotives';

import { draftStore, recordSubmission } from '../../../data/draft-store';
import { removePhotoFiles } from '../../../data/photo-files';
import { useOutboxActions } from '../../../data/use-outbox';
import { type Draft, hasContent, type ValidDraft } from '../../../domain/draft';
import type { SightingForm } from './_use-sighting-form';

interface StoredDraft {
  /** Moves the draft to the outbox. It rejects only if the draft is not queued. */
  readonly submitDraft: (draft: ValidDraft) => Promise<void>;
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
  const store = useStoreApi(draftStore);
  // A closing form still changes: its input loses focus and commits its text.
  const isFinished = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (isFinished.current) return;
          const draft = hasContent(values, prefilledUnits) ? values : null;
          store.saveState(() => ({ draft })).catch(reportError);
        },
      }),
    [form, prefilledUnits, store, reportError]
  );

  useEffect(
    () => () =>
      void removePhotoFiles(
        files,
        initialDraft.photos,
        form.getValues('photos')
      ),
    [files, form, initialDraft]
  );

  return {
    async submitDraft(draft) {
      await enqueueDraft(draft, 'create');
      isFinished.current = true;
      await recordSubmission(store, draft).catch(reportError);
    },
    async discardDraft() {
      isFinished.current = true;
      await store.saveState(() => ({ draft: null })).catch(reportError);
      void removePhotoFiles(files, form.getValues('photos'));
    },
  };
}
