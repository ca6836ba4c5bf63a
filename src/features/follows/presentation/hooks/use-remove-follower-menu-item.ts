import UserMinus from 'lucide-react-native/icons/user-minus';

import { useApiMutation } from '@/core/api/use-api-mutation';
import {
  type MenuItem,
  useOverlays,
} from '@/core/components/overlays/use-overlays';

import type { NamedUser } from '../../data/use-profile';
import { VISIBILITY_OPERATIONS } from '../../data/visibility-operations';
import { strings } from '../../strings';

/** A menu item that ends `follower`'s follow after a confirmation. */
export function useRemoveFollowerMenuItem(follower: NamedUser): MenuItem {
  const { showConfirmation, showApiError, showToast } = useOverlays();
  const { mutate } = useApiMutation('removeFollower', {
    invalidates: VISIBILITY_OPERATIONS,
    onSuccess: () => showToast(strings.removeFollower.done(follower.handle)),
    onError: (error) => showApiError(error, strings.errors),
  });
  return {
    label: strings.removeFollower.action,
    icon: UserMinus,
    requiresNetwork: true,
    onPress: () =>
      showConfirmation({
        ...strings.removeFollower,
        title: strings.removeFollower.title(follower.handle),
        isDestructive: true,
        onConfirm: () => mutate({ path: { id: follower.id } }),
      }),
  };
}
