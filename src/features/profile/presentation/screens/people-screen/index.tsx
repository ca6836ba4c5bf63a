import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';

import { useSearchList } from '@/core/api/use-search-list';
import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/form/search-field';
import { ListScreen } from '@/core/components/screen/list-screen';
import { SectionHeader } from '@/core/components/section-header';
import { useDebouncedValue } from '@/core/hooks/use-debounced-value';
import { FollowButton } from '@/features/follows/presentation/components/follow-button';
import { UserRow } from '@/features/follows/presentation/components/user-row';
import { useChangeFollow } from '@/features/follows/presentation/hooks/use-change-follow';

import { strings } from '../../../strings';

const { people } = strings;

export function PeopleScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const changeFollow = useChangeFollow();
  const isSearching = q !== '';
  const { query, items } = useSearchList('searchUsers', { query: { q } });

  return (
    <ListScreen
      title={people.title}
      toolbar={
        <SearchField
          placeholder={people.search}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      header={
        !isSearching &&
        (query.isLoading || Boolean(items?.length)) && (
          <SectionHeader title={people.recent} />
        )
      }
      query={query}
      items={items}
      getKey={(user) => user.id}
      renderItem={(user) => (
        <UserRow user={user} subtitle={user.bio}>
          <FollowButton user={user} onChange={changeFollow} />
        </UserRow>
      )}
      empty={
        <EmptyState
          icon={UserSearch}
          isAnnounced={isSearching}
          title={isSearching ? people.emptyTitle : people.noRecentTitle}
          message={isSearching ? people.emptyMessage : people.noRecentMessage}
        />
      }
    />
  );
}
