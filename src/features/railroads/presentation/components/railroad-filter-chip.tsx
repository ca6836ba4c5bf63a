import TrainTrack from 'lucide-react-native/icons/train-track';
import type { ReactNode } from 'react';

import { Chip } from '@/core/components/chip';

import { strings } from '../../strings';
import { railroadPicker } from '../railroad-picker';
import { useRailroadFilterLabel } from '../use-railroad-filter-label';

interface RailroadFilterChipProps {
  readonly railroadIds: readonly number[];
  readonly onChange: (railroadIds: readonly number[]) => void;
  readonly isFloating?: boolean;
}

export function RailroadFilterChip({
  railroadIds,
  onChange,
  isFloating,
}: RailroadFilterChipProps): ReactNode {
  const openPicker = railroadPicker.useOpen();
  const label = useRailroadFilterLabel(railroadIds);
  return (
    <Chip
      icon={TrainTrack}
      label={label}
      accessibilityLabel={
        railroadIds.length > 0 ? strings.filterChip(label) : label
      }
      isFloating={isFloating}
      onPress={() =>
        openPicker({ selectedIds: railroadIds, isMultiple: true }, onChange)
      }
    />
  );
}
