import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { RowGroup } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { useSignOut } from '@/features/auth/data/use-sign-out';
import { useOutboxItems } from '@/features/logging/data/use-outbox';

import { strings } from '../../../strings';

export function SessionRows(): ReactNode {
  const text = strings.signOut;
  const { showConfirmation, showGuestToast } = useOverlays();
  const signOut = useSignOut();
  const pendingCount = useOutboxItems().length;

  async function completeSignOut(): Promise<void> {
    await signOut();
    router.dismissTo('/');
    showGuestToast(text.done);
  }

  function confirmSignOut(): void {
    const confirmation =
      pendingCount > 0
        ? {
            title: text.pendingTitle(pendingCount),
            message: text.pendingMessage,
            confirmLabel: text.pendingConfirm,
            isDestructive: true,
          }
        : {
            title: text.title,
            message: text.message,
            confirmLabel: text.confirm,
          };
    showConfirmation({
      ...confirmation,
      onConfirm: () => void completeSignOut(),
    });
  }

  return (
    <RowGroup>
      <ListRow
        title={text.label}
        icon={LogOut}
        tone="neutral"
        trailing={null}
        onPress={confirmSignOut}
      />
      <ListRow
        title={strings.deletion.title}
        icon={Trash}
        tone="error"
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </RowGroup>
  );
}
