import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { BLOCK_HEIGHTS } from '../../components/profile-skeleton';
import { EditProfileForm } from './_edit-profile-form';

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock
        width={BLOCK_HEIGHTS.avatar}
        height={BLOCK_HEIGHTS.avatar}
        radius="full"
      />
      <SkeletonBlock height={SIZES.control} radius="field" />
      <SkeletonBlock height={2 * SIZES.control} radius="field" />
    </Skeleton>
  );
}

function ProfileEditor(): ReactNode {
  const currentUser = useCurrentUser();
  if (currentUser.data) return <EditProfileForm user={currentUser.data} />;
  return (
    <ScrollScreen title={strings.edit.title}>
      <QueryFallback query={currentUser} skeleton={<FormSkeleton />} />
    </ScrollScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <SignInGuard title={strings.edit.title} message={strings.edit.guestMessage}>
      <ProfileEditor />
    </SignInGuard>
  );
}
