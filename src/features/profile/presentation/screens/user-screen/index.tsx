import { useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { keepGuestRecord } from '@/core/api/keep-guest-record';
import { EmptyState } from '@/core/components/empty-state';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { strings as coreStrings } from '@/core/i18n/strings';
import { goBack } from '@/core/navigation/go-back';
import { useSession } from '@/core/session/session-context';
import { useProfile } from '@/features/follows/data/use-profile';
import {
  useRefetchOnChanges,
  useRefetchOnRemovals,
} from '@/features/sightings/data/use-refetch-on-changes';
import { SightingListScreen } from '@/features/sightings/presentation/components/sighting-list-screen';

import { strings } from '../../../strings';
import { UserSkeleton } from '../../components/profile-skeleton';
import { UserHeader } from './_user-header';
import { UserMenuButton } from './_user-menu-button';

export function UserScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isViewer = useSession().session?.userId === id;
  const query = useProfile(id, {
    refetchOnMount: 'always',
    placeholderData: keepGuestRecord(id),
  });
  const formatHandle = useFormatHandle();
  const profile = query.data;
  useRefetchOnChanges(query, ({ userId }) => userId === id);
  useRefetchOnRemovals(query);

  // A refusal overrides a cached profile, which may predate a block.
  if (query.error?.isTransient === false) {
    return (
      <ScrollScreen>
        <EmptyState
          isAnnounced
          {...strings.unavailable}
          icon={UserX}
          action={{ label: coreStrings.goBack, onPress: goBack }}
        />
      </ScrollScreen>
    );
  }
  if (!profile) {
    return (
      <ScrollScreen>
        <QueryFallback query={query} skeleton={<UserSkeleton />} />
      </ScrollScreen>
    );
  }

  const { title, message, followedMessage } = strings.otherEmpty;
  const otherEmptyText = {
    title,
    message: profile.isFollowed ? followedMessage : message,
  };
  return (
    <SightingListScreen
      title={formatHandle(profile.handle)}
      hidesLargeTitle
      actions={!isViewer && <UserMenuButton profile={profile} />}
      query={{ userId: id }}
      onRefresh={query.refetch}
      header={<UserHeader profile={profile} isViewer={isViewer} />}
      empty={
        isViewer ? (
          <EmptyState
            title={strings.ownEmpty.title}
            message={strings.ownEmpty.message}
          />
        ) : (
          <EmptyState {...otherEmptyText} />
        )
      }
    />
  );
}
