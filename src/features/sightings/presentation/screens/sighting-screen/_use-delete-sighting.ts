import { useApiMutation } from '@/core/api/use-api-mutation';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useGoBackIfFocused } from '@/core/navigation/go-back';

import {
  OWN_SIGHTING_OPERATIONS,
  useApplySightingChanges,
} from '../../../data/sighting-changes';
import { strings } from '../../../strings';

interface SightingDeletion {
  readonly confirmDelete: () => void;
  /** True from the confirmation on, unless the request fails. */
  readonly isDeleting: boolean;
}

export function useDeleteSighting(id: string): SightingDeletion {
  const goBackIfFocused = useGoBackIfFocused();
  const applyChanges = useApplySightingChanges();
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const { mutate, isPending, isSuccess } = useApiMutation('deleteSighting', {
    invalidates: OWN_SIGHTING_OPERATIONS,
    onSuccess() {
      applyChanges([{ id, status: 'deleted' }]);
      showToast(strings.actions.deleted);
      goBackIfFocused();
    },
    onError: (error) => showApiError(error),
  });
  return {
    confirmDelete: () =>
      showConfirmation({
        ...strings.actions.deleteConfirmation,
        isDestructive: true,
        onConfirm: () => mutate({ path: { id } }),
      }),
    isDeleting: isPending || isSuccess,
  };
}
