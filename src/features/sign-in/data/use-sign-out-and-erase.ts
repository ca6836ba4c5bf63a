import { compact } from 'es-toolkit';

import { useRequiredContext } from '@/core/required-context';
import { useServices } from '@/core/services/services-context';
import { removeStoredState } from '@/core/stores/persisted-store';
import { AccountScopeContext, useStoreApi } from '@/core/stores/use-store';
import { useSignOut } from '@/features/auth/data/use-sign-out';
import { draftStore } from '@/features/logging/data/draft-store';
import { outboxStore } from '@/features/logging/data/outbox-store';
import { removePhotoFiles } from '@/features/logging/data/photo-files';

/** For an account deletion: also removes its stores and photo files. */
export function useSignOutAndErase(): () => Promise<void> {
  const { files, reportError } = useServices();
  const accountScope = useRequiredContext(AccountScopeContext);
  const signOut = useSignOut();
  const outbox = useStoreApi(outboxStore);
  const drafts = useStoreApi(draftStore);

  async function eraseAccountData(): Promise<void> {
    await Promise.all([outbox.hydration, drafts.hydration]);
    const photos = compact([
      drafts.getState().draft,
      ...outbox.getState().items.map(({ draft }) => draft),
    ]).flatMap((draft) => draft.photos);
    await removePhotoFiles(files, photos);
    await removeStoredState(accountScope);
  }

  return async () => {
    // Signing out stops the outbox, which would otherwise still send its items.
    await signOut();
    await eraseAccountData().catch(reportError);
  };
}
