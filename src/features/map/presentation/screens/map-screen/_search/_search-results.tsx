import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { QueryFallback } from '@/core/components/query-fallback';
import { ListSkeleton } from '@/core/components/skeleton';
import { Text } from '@/core/components/text';
import { useIsOnline } from '@/core/connectivity/connectivity-store';
import { strings as coreStrings } from '@/core/i18n/strings';
import { formatParseError } from '@/features/railroads/domain/format-parse-error';
import { TownRow } from '@/features/tracks/presentation/components/town-row';

import type { MapSearch } from '../../../../data/use-map-search';
import { strings } from '../../../../strings';
import { CompactMessage } from '../../../components/compact-message';
import type { FocusTarget } from '../../../hooks/use-focus-params';
import { LocomotiveResults } from './_locomotive-results';

interface SearchResultsProps {
  readonly search: MapSearch;
  readonly onSelect: (target: FocusTarget) => void;
}

export function SearchResults({
  search,
  onSelect,
}: SearchResultsProps): ReactNode {
  const { text, towns, sightings, rosterEntries, parseError, error } = search;
  const isOnline = useIsOnline();

  if (towns.length > 0) {
    return towns.map((town) => (
      <TownRow key={town.id} town={town} onSelect={onSelect} />
    ));
  }
  const hasRosterResults =
    search.isCurrent && !error && rosterEntries.length > 0;
  if (sightings.length > 0 || hasRosterResults)
    return <LocomotiveResults search={search} onSelect={onSelect} />;
  if (!isOnline)
    return (
      <CompactMessage
        icon={WifiOff}
        isAnnounced
        title={coreStrings.offlineTitle}
        message={strings.search.offline}
      />
    );
  if (text === '') {
    return (
      <Column paddingY="lg">
        <Text variant="callout" color="textSecondary">
          {strings.search.hint}
        </Text>
      </Column>
    );
  }
  if (!search.isCurrent || error) {
    return (
      <QueryFallback
        query={{
          error,
          isPaused: false,
          isFetching: !search.isCurrent,
          refetch: search.retryFailedQueries,
        }}
        skeleton={<ListSkeleton count={2} leading="icon" hasSubtitle={false} />}
        Message={CompactMessage}
      />
    );
  }
  return (
    <CompactMessage
      icon={SearchX}
      isAnnounced
      title={strings.search.noResults(text)}
      message={parseError ? formatParseError(parseError) : strings.search.hint}
    />
  );
}
