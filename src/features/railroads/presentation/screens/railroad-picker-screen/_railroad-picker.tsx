import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { SearchField } from '@/core/components/form/search-field';
import { ListScreen } from '@/core/components/screen/list-screen';

import { useRailroadsQuery } from '../../../data/use-railroads';
import { searchRailroads } from '../../../domain/railroad';
import { strings } from '../../../strings';
import type { RailroadPickerInput } from '../../railroad-picker';
import { useRailroadFilterLabel } from '../../use-railroad-filter-label';
import { RailroadOption } from './_railroad-option';

interface RailroadPickerProps {
  readonly input: RailroadPickerInput;
  readonly submitResult: (railroadIds: readonly number[]) => void;
}

export function RailroadPicker({
  input,
  submitResult,
}: RailroadPickerProps): ReactNode {
  const { isMultiple } = input;
  const query = useRailroadsQuery();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState(input.selectedIds);
  const selectionLabel = useRailroadFilterLabel(selectedIds);
  const hasSelection = selectedIds.length > 0;

  return (
    <ListScreen
      kind="modal"
      title={
        isMultiple ? strings.picker.multipleTitle : strings.picker.singleTitle
      }
      actions={
        isMultiple &&
        hasSelection && (
          <Button
            variant="plain"
            isCompact
            label={strings.picker.clear}
            onPress={() => setSelectedIds([])}
          />
        )
      }
      toolbar={
        <SearchField
          placeholder={strings.picker.search}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      query={query}
      items={query.data && searchRailroads(query.data.items, searchText)}
      getKey={(railroad) => railroad.reportingMark}
      renderItem={(railroad) => (
        <RailroadOption
          railroad={railroad}
          isMultiple={isMultiple}
          isSelected={selectedIds.includes(railroad.id)}
          onPress={() =>
            isMultiple
              ? setSelectedIds(xor(selectedIds, [railroad.id]))
              : submitResult([railroad.id])
          }
        />
      )}
      skeletonLeading="mark"
      empty={
        <EmptyState
          isAnnounced
          title={strings.picker.emptyTitle}
          message={strings.picker.emptyMessage}
        />
      }
      footer={
        isMultiple && (
          <Button
            label={
              hasSelection
                ? strings.picker.apply(selectionLabel)
                : strings.picker.applyAll
            }
            onPress={() => submitResult(selectedIds)}
          />
        )
      }
    />
  );
}
