import type { ReactNode } from 'react';

import { useApiMutation } from '@/core/api/use-api-mutation';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { MODERATION_OPERATIONS } from '@/features/follows/data/visibility-operations';

import { strings } from '../../../strings';

const ACTION_VARIANTS = {
  dismissReport: 'neutral',
  hideSighting: 'destructive',
  restoreSighting: 'tinted',
  suspendUser: 'destructive',
  reinstateUser: 'tinted',
} as const;

interface ReportActionButtonProps {
  readonly action: keyof typeof ACTION_VARIANTS;
  /** The id of the report, sighting or user that `action` names. */
  readonly id: string;
}

export function ReportActionButton({
  action,
  id,
}: ReportActionButtonProps): ReactNode {
  const { label, successMessage, ...confirmation } = strings.actions[action];
  const variant = ACTION_VARIANTS[action];
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const { mutate, isPending } = useApiMutation(action, {
    invalidates: MODERATION_OPERATIONS,
    onSuccess: () => showToast(successMessage),
    onError: (error) => showApiError(error, strings.errors),
  });
  return (
    <Column style={{ flexGrow: 1 }}>
      <Button
        label={label}
        variant={variant}
        isCompact
        isDisabled={isPending}
        requiresNetwork
        onPress={() =>
          showConfirmation({
            ...confirmation,
            isDestructive: variant === 'destructive',
            onConfirm: () => mutate({ path: { id } }),
          })
        }
      />
    </Column>
  );
}
