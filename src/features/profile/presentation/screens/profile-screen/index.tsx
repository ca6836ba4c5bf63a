import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useSession } from '@/core/session/session-context';
import {
  useCurrentUser,
  useIsSuspended,
  useMember,
} from '@/features/auth/data/use-current-user';
import { SuspensionNotice } from '@/features/auth/presentation/components/suspension-notice';
import { AVATAR_SIZES } from '@/features/photos/presentation/components/avatar';

import { strings } from '../../../strings';
import { ProfileSkeleton } from '../../components/profile-skeleton';
import { GuestProfile } from './_guest-profile';
import { OutboxBanner } from './_outbox-banner';
import { OwnProfile } from './_own-profile';
import { SettingsButton } from './_settings-button';

/** Has no title bar, like {@link OwnProfile}. */
function LoadingProfile(): ReactNode {
  return (
    <ScrollScreen kind="tab">
      <Column>
        <ProfileSkeleton />
        <Row
          style={{
            position: 'absolute',
            right: 0,
            height: AVATAR_SIZES.lg.diameter,
          }}
        >
          <SettingsButton />
        </Row>
      </Column>
    </ScrollScreen>
  );
}

export function ProfileScreen(): ReactNode {
  const { session } = useSession();
  const currentUser = useCurrentUser();
  const member = useMember();
  const isSuspended = useIsSuspended();
  if (member) return <OwnProfile user={member} />;
  if (currentUser.isLoading) return <LoadingProfile />;

  return (
    <ScrollScreen
      kind="tab"
      title={strings.title}
      actions={<SettingsButton />}
      onRefresh={isSuspended ? currentUser.refetch : undefined}
    >
      {!session && <GuestProfile />}
      {isSuspended && (
        <>
          <OutboxBanner />
          <SuspensionNotice />
        </>
      )}
      {session && !isSuspended && (
        <QueryFallback query={currentUser} skeleton={<ProfileSkeleton />} />
      )}
    </ScrollScreen>
  );
}
