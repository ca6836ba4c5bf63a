import EyeOff from 'lucide-react-native/icons/eye-off';

import { useApiMutation } from '@/core/api/use-api-mutation';
import {
  type MenuItem,
  useOverlays,
} from '@/core/components/overlays/use-overlays';
import { useGoBackIfFocused } from '@/core/navigation/go-back';
import { MODERATION_OPERATIONS } from '@/features/follows/data/visibility-operations';

import { strings } from '../../../strings';

/** A moderator's menu item that hides sighting `id` and closes the screen. */
export function useHideMenuItem(id: string): MenuItem {
  const goBackIfFocused = useGoBackIfFocused();
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const { mutate } = useApiMutation('hideSighting', {
    invalidates: MODERATION_OPERATIONS,
    onSuccess() {
      showToast(strings.actions.hidden);
      goBackIfFocused();
    },
    onError: (error) => showApiError(error),
  });

  return {
    label: strings.actions.hide,
    icon: EyeOff,
    isDestructive: true,
    requiresNetwork: true,
    onPress: () =>
      showConfirmation({
        ...strings.actions.hideConfirmation,
        isDestructive: true,
        onConfirm: () => mutate({ path: { id } }),
      }),
  };
}
