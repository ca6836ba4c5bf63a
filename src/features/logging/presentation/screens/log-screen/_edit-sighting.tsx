import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SkeletonCards } from '@/core/components/skeleton';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';
import { useServices } from '@/core/services/services-context';
import { useStoreApi } from '@/core/stores/use-store';
import { SIZES } from '@/core/theme/tokens';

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
import { strings } from '../../../strings';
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
  const isSaved = useRef(false);

  useEffect(
    () => () => {
      if (!isSaved.current)
        void removePhotoFiles(
          files,
          form.getValues('photos'),
          originalDraft.photos
        );
    },
    [files, form, originalDraft]
  );

  async function saveDraft(validDraft: ValidDraft): Promise<void> {
    // An id that has left the outbox is published.
    await enqueueDraft(validDraft, 'update');
    isSaved.current = true;
    leaveForm();
  }

  return <SightingFormScreen form={form} mode="edit" onSubmit={saveDraft} />;
}

/** Edits the outbox's item `id` if there is one, else the published sighting. */
export function EditSighting({ id }: { readonly id: string }): ReactNode {
  const outbox = useStoreApi(outboxStore);
  const activity = useStoreApi(outboxActivityStore);
  const [item] = useState(() => findItem(outbox.getState(), id));
  const query = useApiQuery(
    'getSighting',
    { path: { id } },
    { enabled: !item }
  );

  useEffect(() => {
    activity.setState({ editingId: id });
    return () => activity.setState({ editingId: null });
  }, [activity, id]);

  if (item)
    return (
      <EditForm draft={item.draft} isPublished={item.operation === 'update'} />
    );
  if (query.data)
    return <EditForm draft={createDraftFromSighting(query.data)} isPublished />;
  return (
    <ScrollScreen kind="modal" title={strings.form.editTitle}>
      <QueryFallback
        query={query}
        skeleton={<SkeletonCards height={2 * SIZES.control} />}
      />
    </ScrollScreen>
  );
}
