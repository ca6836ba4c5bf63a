import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { AvatarSkeletonBlock } from '../../components/profile-skeleton';
import { EditProfileForm } from './_edit-profile-form';

const FIELD_HEIGHTS = [SIZES.control, 2 * SIZES.control];

function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <AvatarSkeletonBlock />
      {FIELD_HEIGHTS.map((height) => (
        <Column key={height} gap="sm">
          <SkeletonBlock width="25%" height={SPACING.md} />
          <SkeletonBlock height={height} radius="field" />
        </Column>
      ))}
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
