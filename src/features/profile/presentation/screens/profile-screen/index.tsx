import type { ReactNode } from 'react';

import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';
import { useCurrentUser } from '@/features/auth/data/use-current-user';

import { strings } from '../../../strings';
import { ProfileSkeleton } from '../../components/profile-skeleton';
import { GuestProfile } from './_guest-profile';
import { OwnProfile } from './_own-profile';
import { SettingsButton } from './_settings-button';

export function ProfileScreen(): ReactNode {
  const { session } = useSession();
  const currentUser = useCurrentUser();
  if (session && currentUser.data?.handle)
    return <OwnProfile user={currentUser.data} />;

  return (
    <ScrollScreen kind="tab" title={strings.title} actions={<SettingsButton />}>
      {session ? (
        <QueryFallback query={currentUser} skeleton={<ProfileSkeleton />} />
      ) : (
        <GuestProfile />
      )}
    </ScrollScreen>
  );
}
