import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { useApiCache } from '@/core/api/use-api-cache';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { formatDate } from '@/core/format/time';
import { useSignOut } from '@/features/auth/data/use-sign-out';
import { getPurgeDate } from '@/features/auth/domain/account';
import { VISIBILITY_OPERATIONS } from '@/features/follows/data/visibility-operations';

import { useSignOutAndErase } from '../../../data/use-sign-out-and-erase';
import { strings } from '../../../strings';
import { RequestError } from './_request-error';
import { useBackAction } from './_use-back-action';

export function DeletionPendingStep({
  requestedAt,
}: {
  readonly requestedAt: string;
}): ReactNode {
  const text = strings.deletionPending;
  const cache = useApiCache();
  const signOut = useSignOut();
  const signOutAndErase = useSignOutAndErase();
  const { showToast } = useOverlays();
  const cancellation = useApiMutation('cancelAccountDeletion', {
    invalidates: VISIBILITY_OPERATIONS,
    onSuccess(user) {
      cache.update('getCurrentUser', () => user);
      showToast(text.cancelled);
    },
  });
  useBackAction(signOut);

  return (
    <ScrollScreen
      offlineMessage={text.offline}
      onClose={() => void signOut()}
      footer={
        <>
          <RequestError error={cancellation.error} />
          <Button
            label={text.cancel}
            isLoading={cancellation.isPending}
            requiresNetwork
            onPress={() => cancellation.mutate({})}
          />
          <Button
            label={text.confirm}
            variant="neutral"
            onPress={() => void signOutAndErase()}
          />
        </>
      }
    >
      <EmptyState
        isAnnounced
        icon={CalendarClock}
        title={text.title}
        message={text.message(formatDate(getPurgeDate(requestedAt)))}
      />
    </ScrollScreen>
  );
}
