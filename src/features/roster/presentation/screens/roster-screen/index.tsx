import { type ReactNode, useState } from 'react';

import { SearchField } from '@/core/components/form/search-field';
import { Screen } from '@/core/components/screen/screen';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useDebouncedValue } from '@/core/hooks/use-debounced-value';
import { useServices } from '@/core/services/services-context';
import type { TargetType } from '@/features/proposals/domain/entry';
import { useRailroads } from '@/features/railroads/data/use-railroads';

import { getLocomotiveQuery } from '../../../domain/locomotive-query';
import { strings } from '../../../strings';
import { HeritageList } from './_heritage-list';
import { SearchResults } from './_search-results';

const SEGMENTS = [
  { value: 'locomotive', label: strings.segments.locomotive },
  { value: 'symbol', label: strings.segments.symbol },
] as const;

export function RosterScreen(): ReactNode {
  const { AdSlot } = useServices();
  const [targetType, setTargetType] = useState<TargetType>('locomotive');
  const [text, setText] = useState('');
  const debouncedText = useDebouncedValue(text.trim());
  const railroads = useRailroads();
  const searchText =
    targetType === 'locomotive'
      ? getLocomotiveQuery(debouncedText, railroads)
      : debouncedText;
  return (
    <Screen
      kind="tab"
      title={strings.title}
      toolbar={
        <>
          <SearchField
            placeholder={strings.searchPlaceholders[targetType]}
            value={text}
            onChangeText={setText}
          />
          <SegmentedControl<TargetType>
            accessibilityLabel={strings.title}
            options={SEGMENTS}
            value={targetType}
            onChange={setTargetType}
          />
        </>
      }
    >
      {targetType === 'locomotive' && searchText === '' ? (
        <HeritageList />
      ) : (
        <SearchResults
          key={targetType}
          targetType={targetType}
          searchText={searchText}
        />
      )}
      <AdSlot />
    </Screen>
  );
}
