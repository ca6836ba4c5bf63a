import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/core/api/error-message';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { RowGroup } from '@/core/components/card';
import { InfoRow } from '@/core/components/info-row';
import { ListRow } from '@/core/components/list-row';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { formatDate } from '@/core/format/time';
import { useNow } from '@/core/hooks/use-now';
import { useSession } from '@/core/session/session-context';
import { useMember } from '@/features/auth/data/use-current-user';
import { getPurgeDate } from '@/features/auth/domain/account';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';
import { useSignOutAndErase } from '@/features/sign-in/data/use-sign-out-and-erase';

import { strings } from '../../strings';

function DeletionRequest(): ReactNode {
  const text = strings.deletion;
  const { getLatestSession } = useSession();
  const signOutAndErase = useSignOutAndErase();
  const hasLogbook = useMember() !== undefined;
  const { showConfirmation, showGuestToast } = useOverlays();
  const purgeDate = formatDate(getPurgeDate(useNow()));
  const deletion = useApiMutation('requestAccountDeletion', {
    async onSuccess() {
      await signOutAndErase();
      // Another account can sign in while the request is in flight.
      if (getLatestSession()) return;
      router.dismissTo('/');
      showGuestToast(text.done);
    },
  });

  return (
    <ScrollScreen
      title={text.title}
      offlineMessage={text.offline}
      footer={
        <>
          {deletion.error && (
            <Banner message={getErrorMessage(deletion.error)} />
          )}
          <Button
            label={text.submit}
            variant="destructive"
            isLoading={deletion.isPending}
            requiresNetwork
            onPress={() =>
              showConfirmation({
                ...text.confirmation,
                isDestructive: true,
                onConfirm: () => deletion.mutate({}),
              })
            }
          />
        </>
      }
    >
      <RowGroup>
        <InfoRow {...text.hidden} icon={EyeOff} tone="warning" />
        <InfoRow
          title={text.erased.title}
          body={text.erased.getBody(purgeDate)}
          icon={CalendarClock}
          tone="error"
        />
        <InfoRow {...text.kept} icon={Pencil} />
      </RowGroup>
      {hasLogbook && (
        <RowGroup>
          <ListRow
            title={text.exportFirst}
            icon={BookOpen}
            tone="blue"
            onPress={() => router.navigate('/logbook')}
          />
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  return (
    <SignInGuard
      title={strings.deletion.title}
      message={strings.deletion.guestMessage}
      allowsSuspended
    >
      <DeletionRequest />
    </SignInGuard>
  );
}
