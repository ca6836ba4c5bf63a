import Ban from 'lucide-react-native/icons/ban';

import { useApiMutation } from '@/core/api/use-api-mutation';
import {
  type MenuItem,
  useOverlays,
} from '@/core/components/overlays/use-overlays';
import { useGoBackIfFocused } from '@/core/navigation/go-back';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';

import type { NamedUser } from '../../data/use-profile';
import { VISIBILITY_OPERATIONS } from '../../data/visibility-operations';
import { strings } from '../../strings';

interface BlockOptions {
  /** For a screen whose content the block hides. */
  readonly closesScreen?: boolean;
}

/** A menu item that blocks `user` after a confirmation. */
export function useBlockMenuItem(
  user: NamedUser,
  { closesScreen = false }: BlockOptions = {}
): MenuItem {
  const goBackIfFocused = useGoBackIfFocused();
  const { showConfirmation, showApiError, showToast } = useOverlays();
  const { mutate } = useApiMutation('blockUser', {
    invalidates: VISIBILITY_OPERATIONS,
    onSuccess() {
      showToast(strings.block.done(user.handle));
      if (closesScreen) goBackIfFocused();
    },
    onError: (error) => showApiError(error, strings.errors),
  });
  const confirmBlock = useRequireSignIn(() =>
    showConfirmation({
      ...strings.block,
      title: strings.block.title(user.handle),
      isDestructive: true,
      onConfirm: () => mutate({ body: { blockedId: user.id } }),
    })
  );
  return {
    label: strings.block.action,
    icon: Ban,
    isDestructive: true,
    requiresNetwork: true,
    onPress: confirmBlock,
  };
}
