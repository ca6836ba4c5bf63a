import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { SkeletonRows } from '@/core/components/skeleton';
import { useCurrentUser } from '@/features/auth/data/use-current-user';
import { SignInGuard } from '@/features/auth/presentation/components/sign-in-guard';

import { strings } from '../../../strings';
import { EditProfileForm } from './_edit-profile-form';

function ProfileEditor(): ReactNode {
  const currentUser = useCurrentUser();
  if (currentUser.data) return <EditProfileForm user={currentUser.data} />;
  return (
    <ScrollScreen title={strings.edit.title}>
      <QueryFallback
        query={currentUser}
        skeleton={<SkeletonRows count={3} />}
      />
    </ScrollScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <SignInGuard title={strings.edit.title}>
      <ProfileEditor />
    </SignInGuard>
  );
}
