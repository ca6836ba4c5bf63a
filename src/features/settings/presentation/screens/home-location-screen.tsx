import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { QueryFallback } from '@/core/components/query-fallback';
import { Screen } from '@/core/components/screen/screen';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SkeletonBlock, SkeletonRows } from '@/core/components/skeleton';
import { useGoBackIfFocused } from '@/core/navigation/go-back';
import { useTheme } from '@/core/theme/theme';
import { SIZES } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { useUpdateCurrentUser } from '@/features/auth/data/use-update-current-user';
import {
  HomeLocationEditor,
  HomeLocationPurpose,
} from '@/features/auth/presentation/components/home-location-editor';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';
import { strings as authStrings } from '@/features/auth/strings';

import { strings } from '../../strings';

function EditorSkeleton(): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen
      title={authStrings.home.title}
      toolbar={<HomeLocationPurpose />}
      footer={
        <>
          <SkeletonRows count={1} />
          <SkeletonBlock height={SIZES.control} radius="field" />
        </>
      }
    >
      <Column isFlexible style={{ backgroundColor: colors.border }} />
    </Screen>
  );
}

function HomeLocationSettings(): ReactNode {
  const userQuery = useCurrentUser();
  const { data: user } = userQuery;
  const { showConfirmation, showToast, showApiError } = useOverlays();
  const userUpdate = useUpdateCurrentUser((error) => showApiError(error));
  const goBackIfFocused = useGoBackIfFocused();

  function removeHome(): void {
    userUpdate.mutate(
      { body: { homeLat: null, homeLng: null } },
      { onSuccess: goBackIfFocused }
    );
  }

  if (userQuery.isLoading) return <EditorSkeleton />;
  if (!user) {
    return (
      <ScrollScreen
        title={authStrings.home.title}
        toolbar={<HomeLocationPurpose />}
      >
        <QueryFallback query={userQuery} skeleton={null} />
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
        goBackIfFocused();
        showToast(strings.homeSaved);
      }}
    />
  );
}

export function HomeLocationScreen(): ReactNode {
  return (
    <SignInGuard
      title={authStrings.home.title}
      message={strings.homeGuestMessage}
      allowsSuspended
    >
      <HomeLocationSettings />
    </SignInGuard>
  );
}
