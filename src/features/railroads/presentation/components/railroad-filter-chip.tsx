import TrainTrack from 'lucide-react-native/icons/train-track';
import type { ReactNode } from 'react';

import { Chip } from '@/core/components/chip';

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
  return (
    <Chip
      icon={TrainTrack}
      label={useRailroadFilterLabel(railroadIds)}
      isFloating={isFloating}
      onPress={() =>
        openPicker({ selectedIds: railroadIds, isMultiple: true }, onChange)
      }
    />
  );
}
