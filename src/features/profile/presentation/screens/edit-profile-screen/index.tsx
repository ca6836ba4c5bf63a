import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { FieldSkeletonBlocks, Skeleton } from '@/core/components/skeleton';
import { SIZES } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { AvatarSkeletonBlock } from '../../components/profile-skeleton';
import { EditProfileForm } from './_edit-profile-form';

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <AvatarSkeletonBlock />
      <FieldSkeletonBlocks />
      <FieldSkeletonBlocks height={2 * SIZES.control} />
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
