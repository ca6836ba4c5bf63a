import type { ReactNode } from 'react';

import { useSearchList } from '@/core/api/use-search-list';
import { Banner } from '@/core/components/banner';
import { Column } from '@/core/components/layout';
import { QueryList } from '@/core/components/screen/query-list';
import { SectionHeader } from '@/core/components/section-header';
import { SectionState } from '@/core/components/section-state';
import type { TargetType } from '@/features/proposals/domain/entry';
import { useSuggestEdit } from '@/features/proposals/presentation/hooks/use-suggest-edit';
import { strings as proposalStrings } from '@/features/proposals/strings';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import { formatParseError } from '@/features/railroads/domain/format-parse-error';

import { findMissingUnit } from '../../../domain/missing-unit';
import { createNewEntryTarget } from '../../../domain/new-entry';
import { findUnitError, isPunctuatedNumber } from '../../../domain/unit-error';
import { strings } from '../../../strings';
import { BrowseHeader } from './_browse-header';
import { LocomotiveRow } from './_locomotive-row';
import { MissingUnitRow } from './_missing-unit-row';
import { SymbolRow } from './_symbol-row';

const OPERATIONS = {
  locomotive: 'searchLocomotives',
  symbol: 'searchTrainSymbols',
} as const;

interface SearchResultsProps {
  readonly targetType: TargetType;
  /** Empty lists every symbol. */
  readonly searchText: string;
}

export function SearchResults({
  targetType,
  searchText,
}: SearchResultsProps): ReactNode {
  const railroads = useRailroads();
  const suggestEdit = useSuggestEdit();
  const { query, items } = useSearchList(OPERATIONS[targetType], {
    query: { q: searchText },
  });
  const isResultEmpty = items?.length === 0;
  const locomotives = items?.filter((entry) => 'number' in entry);
  const missingUnit =
    targetType === 'locomotive' && locomotives && !query.isPlaceholderData
      ? findMissingUnit(searchText, locomotives, railroads)
      : undefined;
  const unitError =
    targetType === 'locomotive'
      ? findUnitError(searchText, railroads)
      : undefined;
  const unitMessage = unitError && formatParseError(unitError);
  const bannerMessage =
    unitError && isPunctuatedNumber(unitError) && items?.length
      ? unitMessage
      : undefined;
  const suggestNew = {
    label: proposalStrings.suggestNew,
    onPress: () =>
      suggestEdit(
        createNewEntryTarget(
          targetType,
          { searchText, hasResults: !isResultEmpty },
          railroads
        )
      ),
  };
  return (
    <QueryList
      // A new search starts at the top.
      key={searchText}
      query={query}
      items={items}
      header={
        searchText === '' ? (
          <BrowseHeader title={strings.allSymbols} />
        ) : (
          <>
            {bannerMessage && (
              <Column paddingY="xs">
                <Banner tone="warning" isAnnounced message={bannerMessage} />
              </Column>
            )}
            {missingUnit && <MissingUnitRow {...missingUnit} />}
            {!isResultEmpty && (
              <SectionHeader title={strings.results} action={suggestNew} />
            )}
          </>
        )
      }
      getKey={({ id }) => String(id)}
      renderItem={(entry) =>
        'code' in entry ? (
          <SymbolRow symbol={entry} />
        ) : (
          <LocomotiveRow locomotive={entry} />
        )
      }
      skeletonLeading={targetType === 'locomotive' ? 'thumbnail' : 'none'}
      Message={SectionState}
      empty={
        <Column paddingY={missingUnit ? undefined : 'md'}>
          <SectionState
            isAnnounced
            title={strings.noResults}
            message={unitMessage ?? strings.noResultsMessages[targetType]}
            action={suggestNew}
          />
        </Column>
      }
    />
  );
}
