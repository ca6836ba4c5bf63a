import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useApiList } from '@/core/api/use-api-list';
import { EmptyState } from '@/core/components/empty-state';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useFormatHandle } from '@/core/hooks/use-format-handle';
import { useSession } from '@/core/session/session-context';

import { useProfile } from '../../../data/use-profile';
import { strings } from '../../../strings';
import { FollowButton } from '../../components/follow-button';
import { UserRow } from '../../components/user-row';
import { useChangeFollow } from '../../hooks/use-change-follow';
import { FollowerMenuButton } from './_follower-menu-button';

const LIST_OPERATIONS = {
  followers: 'listFollowers',
  following: 'listFollowing',
} as const;

const LIST_OPTIONS = [
  { value: 'followers', label: strings.lists.followers.title },
  { value: 'following', label: strings.lists.following.title },
];

export function FollowListScreen(): ReactNode {
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  const listName = list === 'following' ? 'following' : 'followers';
  const isOwnList = useSession().session?.userId === id;
  const formatHandle = useFormatHandle();
  const handle = useProfile(id).data?.handle;
  const users = useApiList(LIST_OPERATIONS[listName], { path: { id } });
  const changeFollow = useChangeFollow();
  const hasMenu = isOwnList && listName === 'followers';

  const text = strings.lists[listName];

  return (
    <ListScreen
      title={handle ? formatHandle(handle) : text.title}
      toolbar={
        <SegmentedControl
          accessibilityLabel={strings.lists.label}
          options={LIST_OPTIONS}
          value={listName}
          onChange={(value) => router.setParams({ list: value })}
        />
      }
      query={users}
      // A refusal overrides a cached list, which may predate a block.
      items={users.error?.isTransient === false ? undefined : users.data}
      getKey={(user) => user.id}
      renderItem={(user) => (
        <UserRow user={user} subtitle={user.bio}>
          <FollowButton user={user} onChange={changeFollow} />
          {hasMenu && <FollowerMenuButton key={user.id} follower={user} />}
        </UserRow>
      )}
      empty={
        <EmptyState
          icon={Users}
          title={text.emptyTitle}
          message={isOwnList ? text.ownEmptyMessage : text.emptyMessage}
          action={{
            label: strings.findPeople,
            onPress: () => router.push('/people'),
          }}
        />
      }
    />
  );
}
