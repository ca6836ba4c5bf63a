import type { Input } from '@/core/api/types';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import type { CurrentUser } from '@/features/auth/data/use-current-user';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';

type SettingsChange = Input<'updateCurrentUser'>['body'];

interface AlertSettingsEditor {
  /** Includes the change that is being saved, and drops it if that fails. */
  readonly settings: CurrentUser;
  readonly saveSettings: (change: SettingsChange) => void;
}

export function useAlertSettings(user: CurrentUser): AlertSettingsEditor {
  const { showApiError } = useOverlays();
  const { mutate, isPending, variables } = useUpdateCurrentUser((error) =>
    showApiError(error)
  );
  return {
    settings: isPending ? { ...user, ...variables.body } : user,
    saveSettings: (body) => mutate({ body }),
  };
}
