import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { goBack } from '@/core/navigation/go-back';
import { SIZES } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';
import { HomeLocationEditor } from '@/features/auth/presentation/components/home-location-editor';

import { strings } from '../../strings';
import { AccountFallback } from '../components/account-fallback';

const MAP_SKELETON_HEIGHT = 300;

function EditorSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" />
      <SkeletonBlock height={MAP_SKELETON_HEIGHT} radius="card" />
      <SkeletonBlock height={SIZES.control} radius="field" />
    </Skeleton>
  );
}

export function HomeLocationScreen(): ReactNode {
  const { data: user } = useCurrentUser();
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const userUpdate = useUpdateCurrentUser();

  function removeHome(): void {
    userUpdate.mutate(
      { body: { homeLat: null, homeLng: null } },
      { onSuccess: goBack, onError: (error) => showApiError(error) }
    );
  }

  if (!user) {
    return (
      <ScrollScreen title={strings.account.home}>
        <AccountFallback skeleton={<EditorSkeleton />} />
      </ScrollScreen>
    );
  }
  return (
    <HomeLocationEditor
      actions={
        user.homeLat !== null && (
          <Button
            label={strings.removeHome.label}
            variant="plain"
            isCompact
            isLoading={userUpdate.isPending}
            requiresNetwork
            onPress={() =>
              showConfirmation({
                ...strings.removeHome,
                isDestructive: true,
                onConfirm: removeHome,
              })
            }
          />
        )
      }
      onSaved={() => {
        goBack();
        showToast(strings.homeSaved);
      }}
    />
  );
}
