import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import TrainTrack from 'lucide-react-native/icons/train-track';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { RowGroup } from '@/core/components/card';
import { Field } from '@/core/components/form/field';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { SegmentedControl } from '@/core/components/segmented-control';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { railroadPicker } from '@/features/railroads/presentation/railroad-picker';
import { useRailroadFilterLabel } from '@/features/railroads/presentation/use-railroad-filter-label';

import { useMapFilters } from '../../../../data/use-map-filters';
import {
  DISTANCE_MI_OPTIONS,
  type MapFilters,
  WINDOW_HOURS_OPTIONS,
} from '../../../../domain/filters';
import { strings } from '../../../../strings';

const WINDOW_OPTIONS = WINDOW_HOURS_OPTIONS.map((value) => ({
  value,
  label: strings.filters.window(value),
}));
const DISTANCE_OPTIONS = DISTANCE_MI_OPTIONS.map((value) => ({
  value,
  label: value ? strings.filters.miles(value) : strings.filters.any,
}));

interface FilterFieldsProps {
  readonly onChange: (changes: Partial<MapFilters>) => void;
}

export function FilterFields({ onChange }: FilterFieldsProps): ReactNode {
  const { filters, home } = useMapFilters();
  const railroadLabel = useRailroadFilterLabel(filters.railroadIds);
  const openRailroadPicker = railroadPicker.useOpen();
  const openHomeSetup = useRequireSignIn(() => {
    // Signing in may already have set one.
    if (!home) router.navigate('/settings/home');
  });

  return (
    <>
      <Field label={strings.filters.time}>
        <SegmentedControl
          accessibilityLabel={strings.filters.time}
          options={WINDOW_OPTIONS}
          value={filters.windowHours}
          onChange={(windowHours) => onChange({ windowHours })}
        />
      </Field>
      <Field label={strings.filters.railroads}>
        <RowGroup>
          <ListRow
            icon={TrainTrack}
            title={railroadLabel}
            subtitle={
              filters.railroadIds.length > 0
                ? strings.filters.subsidiaries
                : undefined
            }
            onPress={() =>
              openRailroadPicker(
                { selectedIds: filters.railroadIds, isMultiple: true },
                (railroadIds) => onChange({ railroadIds })
              )
            }
          />
        </RowGroup>
      </Field>
      <Field label={strings.filters.distance}>
        <Column gap="sm">
          <SegmentedControl
            accessibilityLabel={strings.filters.distance}
            options={DISTANCE_OPTIONS}
            value={filters.distanceMi}
            isDisabled={!home}
            onChange={(distanceMi) => onChange({ distanceMi })}
          />
          {!home && (
            <Banner
              tone="primary"
              icon={House}
              message={strings.filters.homePrompt}
              action={{
                label: strings.filters.setHome,
                onPress: openHomeSetup,
              }}
            />
          )}
        </Column>
      </Field>
    </>
  );
}
