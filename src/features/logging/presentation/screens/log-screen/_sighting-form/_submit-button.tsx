import { type ReactNode, useState } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';

import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { getDistanceMi } from '@/core/geography/position';
import { useHomePosition } from '@/features/auth/data/use-current-user';

import type { Draft, ValidDraft } from '../../../../domain/draft';
import { VALIDATED_FIELDS } from '../../../../domain/draft-schema';
import { strings } from '../../../../strings';
import { useSaveErrorHandler } from '../../../hooks/use-save-error-handler';
import { useSightingFormContext } from '../_use-sighting-form';

const HOME_RADIUS_MI = 0.25;

interface SubmitButtonProps {
  readonly label: string;
  readonly isDisabled: boolean;
  readonly onSubmit: (draft: ValidDraft) => Promise<void>;
}

function findTopmostInvalidField(
  errors: FieldErrors<Draft>
): keyof Draft | undefined {
  return VALIDATED_FIELDS.find((name) => errors[name]);
}

/** Repeats the error of the topmost invalid field, which may be scrolled out of view. */
export function SubmitButton({
  label,
  isDisabled,
  onSubmit,
}: SubmitButtonProps): ReactNode {
  const { handleSubmit, setFocus } = useSightingFormContext();
  const { errors, isSubmitted, submitCount } = useFormState<Draft>();
  const { showConfirmation, showToast } = useOverlays();
  const handleSaveError = useSaveErrorHandler();
  const isOnline = useIsOnline();
  const home = useHomePosition();
  const [isSaving, setIsSaving] = useState(false);
  const topmostField = findTopmostInvalidField(errors);
  const topmostError = topmostField && errors[topmostField]?.message;

  // `setFocus` ignores a field that has no text input.
  function focusInvalidField(submitErrors: FieldErrors<Draft>): void {
    const name = findTopmostInvalidField(submitErrors);
    if (name) setFocus(name);
  }

  async function saveDraft(draft: ValidDraft): Promise<void> {
    setIsSaving(true);
    try {
      await onSubmit(draft);
      if (!isOnline) showToast(strings.outbox.savedOffline);
    } catch (error) {
      handleSaveError(error);
      setIsSaving(false);
    }
  }

  async function confirmPosition(draft: ValidDraft): Promise<void> {
    const isNearHome =
      home && getDistanceMi(home, draft.position) <= HOME_RADIUS_MI;
    if (isNearHome)
      showConfirmation({
        ...strings.location.nearHome,
        onConfirm: () => saveDraft(draft),
      });
    else await saveDraft(draft);
  }

  return (
    <>
      {isSubmitted && topmostError && (
        <Banner key={submitCount} message={topmostError} />
      )}
      <Button
        label={label}
        isDisabled={isDisabled}
        isLoading={isSaving}
        onPress={handleSubmit(confirmPosition, focusInvalidField)}
      />
    </>
  );
}
