import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/core/components/chip';
import { RailroadFilterChip } from '@/features/railroads/presentation/components/railroad-filter-chip';

import { useMapFilters } from '../../../../data/use-map-filters';
import type { MapFilters } from '../../../../domain/filters';
import { strings } from '../../../../strings';

interface FilterChipsProps {
  readonly onOpen: () => void;
  readonly onChange: (changes: Partial<MapFilters>) => void;
}

export function FilterChips({ onOpen, onChange }: FilterChipsProps): ReactNode {
  const { windowHours, railroadIds, distanceMi } = useMapFilters().filters;
  const windowLabel = strings.filters.window(windowHours);
  const distanceLabel = distanceMi
    ? strings.filters.miles(distanceMi)
    : strings.filters.anyDistance;
  return (
    <ChipRow>
      <Chip
        icon={Clock}
        label={windowLabel}
        accessibilityLabel={strings.filters.timeChip(windowLabel)}
        isFloating
        onPress={onOpen}
      />
      <RailroadFilterChip
        railroadIds={railroadIds}
        isFloating
        onChange={(ids) => onChange({ railroadIds: ids })}
      />
      <Chip
        icon={House}
        label={distanceLabel}
        accessibilityLabel={strings.filters.distanceChip(distanceLabel)}
        isFloating
        onPress={onOpen}
      />
    </ChipRow>
  );
}
