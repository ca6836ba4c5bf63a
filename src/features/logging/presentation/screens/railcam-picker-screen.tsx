import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/form/search-field';
import { ListRow } from '@/core/components/list-row';
import { ListScreen } from '@/core/components/screen/list-screen';
import { strings as trackStrings } from '@/features/tracks/strings';

import { useRailcamsQuery } from '../../data/use-railcams';
import { searchRailcams } from '../../domain/search-railcams';
import { strings } from '../../strings';
import { railcamPicker } from '../pickers';

export function RailcamPickerScreen(): ReactNode {
  const request = railcamPicker.useRequest();
  const query = useRailcamsQuery();
  const [searchText, setSearchText] = useState('');
  if (!request) return null;

  const typedName = searchText.trim();
  const railcams = query.data && searchRailcams(query.data.items, typedName);
  const otherRailcamRow = typedName !== '' && (
    <ListRow
      icon={MapPinPlus}
      tone="neutral"
      title={strings.railcam.useOther(typedName)}
      subtitle={strings.railcam.otherHelp}
      trailing={null}
      onPress={() =>
        request.submitResult({ railcamName: typedName, position: null })
      }
    />
  );

  return (
    <ListScreen
      kind="modal"
      title={strings.railcam.label}
      toolbar={
        <SearchField
          placeholder={strings.railcam.search}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      query={query}
      items={railcams}
      getKey={(railcam) => railcam.name}
      renderItem={({ name, town, state, lat, lng }) => (
        <ListRow
          icon={Video}
          title={name}
          subtitle={trackStrings.town(town, state)}
          trailing={null}
          onPress={() =>
            request.submitResult({ railcamName: name, position: { lat, lng } })
          }
        />
      )}
      header={!railcams?.length && otherRailcamRow}
      listProps={{
        ListFooterComponent: (
          <>{Boolean(railcams?.length) && otherRailcamRow}</>
        ),
      }}
      skeletonLeading="icon"
      empty={
        <EmptyState
          icon={Video}
          isAnnounced
          title={strings.railcam.emptyTitle}
          message={strings.railcam.emptyMessage}
        />
      }
    />
  );
}
