import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/core/api/error-message';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useNow } from '@/core/hooks/use-now';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';

import { GIVEAWAY_OPERATIONS } from '../../../data/giveaway-operations';
import type { Giveaway } from '../../../domain/giveaway';
import {
  createFormValues,
  giveawayFormSchema,
} from '../../../domain/giveaway-form';
import { strings } from '../../../strings';
import { GiveawayFields } from './_giveaway-fields';

export function GiveawayForm({
  draft,
}: {
  readonly draft?: Giveaway;
}): ReactNode {
  const { showToast } = useOverlays();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(giveawayFormSchema),
    defaultValues: createFormValues(draft, useNow()),
  });
  const leaveForm = useDiscardGuard(formState.isDirty);

  const options = { invalidates: GIVEAWAY_OPERATIONS };
  const creation = useApiMutation('createGiveaway', options);
  const update = useApiMutation('updateGiveaway', options);
  const { error, isPending } = draft ? update : creation;

  // As a callback of `mutate`, it does not run once the form is unmounted.
  function onSuccess(): void {
    showToast(strings.form.saved);
    leaveForm();
  }
  const saveDraft = handleSubmit((body) =>
    draft
      ? update.mutate({ path: { id: draft.id }, body }, { onSuccess })
      : creation.mutate({ body }, { onSuccess })
  );

  // A failed submit scrolls to a text field by focusing it, but not to a picker.
  const footerMessage =
    formState.errors.endsAt?.message ??
    (error && getErrorMessage(error, strings.errors));

  return (
    <ScrollScreen
      title={draft ? strings.form.editTitle : strings.form.createTitle}
      offlineMessage={strings.form.offline}
      footer={
        <>
          {footerMessage && (
            <Banner key={formState.submitCount} message={footerMessage} />
          )}
          <Button
            label={strings.form.save}
            requiresNetwork
            isLoading={isPending}
            onPress={saveDraft}
          />
        </>
      }
    >
      <GiveawayFields control={control} />
    </ScrollScreen>
  );
}
