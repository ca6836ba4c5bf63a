import { type ReactNode, useEffect, useRef, useState } from 'react';

import { DismissTo } from '@/core/navigation/dismiss-to';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';
import { useServices } from '@/core/services/services-context';
import { useSession } from '@/core/session/session-context';
import { useStoreApi } from '@/core/stores/use-store';
import { useSighting } from '@/features/sightings/data/use-sighting';
import { SightingFallback } from '@/features/sightings/presentation/components/sighting-fallback';

import {
  findItem,
  outboxActivityStore,
  outboxStore,
} from '../../../data/outbox-store';
import { removePhotoFiles } from '../../../data/photo-files';
import { useOutboxActions } from '../../../data/use-outbox';
import {
  createDraftFromSighting,
  type Draft,
  type ValidDraft,
} from '../../../domain/draft';
import { getItemKind, isDiscarded } from '../../../domain/outbox-item';
import { strings } from '../../../strings';
import { FormSkeleton } from './_form-skeleton';
import { SightingFormScreen } from './_sighting-form';
import { useSightingForm } from './_use-sighting-form';

interface EditFormProps {
  readonly draft: Draft;
  readonly isPublished: boolean;
}

function EditForm({ draft, isPublished }: EditFormProps): ReactNode {
  const { files } = useServices();
  const { enqueueDraft } = useOutboxActions();
  const [originalDraft] = useState(draft);
  const form = useSightingForm(
    originalDraft,
    isPublished ? originalDraft.observedAt : undefined
  );
  const leaveForm = useDiscardGuard(form.formState.isDirty);
  const savedPhotos = useRef(originalDraft.photos);

  useEffect(
    () => () =>
      void removePhotoFiles(
        files,
        form.getValues('photos'),
        savedPhotos.current
      ),
    [files, form]
  );

  async function saveDraft(validDraft: ValidDraft): Promise<void> {
    // An id that has left the outbox is published.
    await enqueueDraft(validDraft, 'update');
    savedPhotos.current = validDraft.photos;
    leaveForm();
  }

  return <SightingFormScreen form={form} mode="edit" onSubmit={saveDraft} />;
}

function EditPublishedSighting({ id }: { readonly id: string }): ReactNode {
  const { accountId } = useSession();
  const result = useSighting(id);
  const sighting = result.query.data;

  if (!sighting || result.unavailability) {
    return (
      <SightingFallback
        {...result}
        kind="modal"
        title={strings.form.editTitle}
        skeleton={<FormSkeleton />}
      />
    );
  }
  if (sighting.userId !== accountId)
    return <DismissTo href={`/sighting/${id}`} />;
  return <EditForm draft={createDraftFromSighting(sighting)} isPublished />;
}

/** Edits the outbox's item `id`, or the published sighting if it is absent or discarded. */
export function EditSighting({ id }: { readonly id: string }): ReactNode {
  const outbox = useStoreApi(outboxStore);
  const activity = useStoreApi(outboxActivityStore);
  const [item] = useState(() => findItem(outbox.getState(), id));

  useEffect(() => {
    activity.setState(({ editingIds }) => ({
      editingIds: [...editingIds, id],
    }));
    return () =>
      activity.setState(({ editingIds }) => ({
        editingIds: editingIds.filter(
          (_id, index) => index !== editingIds.indexOf(id)
        ),
      }));
  }, [activity, id]);

  return item && !isDiscarded(item) ? (
    <EditForm draft={item.draft} isPublished={getItemKind(item) === 'edit'} />
  ) : (
    <EditPublishedSighting id={id} />
  );
}
