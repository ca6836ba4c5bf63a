import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { useApiQuery } from '@/core/api/use-api-query';
import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/form/search-field';
import { ListScreen } from '@/core/components/screen/list-screen';
import { ListSkeleton } from '@/core/components/skeleton';
import { useDebouncedValue } from '@/core/hooks/use-debounced-value';

import { strings } from '../../strings';
import { TownRow } from '../components/town-row';
import { townPicker } from '../town-picker';

const { title, search, offline, prompt, noResults } = strings.townPicker;

export function TownPickerScreen(): ReactNode {
  const request = townPicker.useRequest();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const isSearching = q !== '';
  const query = useApiQuery(
    'searchTowns',
    { query: { q } },
    { enabled: isSearching, meta: { isMemoryOnly: true } }
  );
  if (!request) return null;

  return (
    <ListScreen
      kind="modal"
      title={title}
      offlineMessage={offline}
      toolbar={
        <SearchField
          placeholder={search}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      query={query}
      items={isSearching ? query.data?.items : []}
      getKey={({ id }) => String(id)}
      renderItem={(town) => (
        <TownRow town={town} onSelect={request.submitResult} />
      )}
      skeleton={<ListSkeleton leading="icon" hasSubtitle={false} />}
      empty={
        <EmptyState
          icon={MapPin}
          isAnnounced={isSearching}
          {...(isSearching ? noResults : prompt)}
        />
      }
    />
  );
}
