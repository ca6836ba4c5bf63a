import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect } from 'react';

import { Chip } from '@/core/components/chip';
import { Field } from '@/core/components/form/field';
import { Row } from '@/core/components/layout';
import { useStoreState } from '@/core/stores/use-store';
import { SPACING } from '@/core/theme/tokens';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import { railroadPicker } from '@/features/railroads/presentation/railroad-picker';
import { useLocality } from '@/features/tracks/data/use-locality';

import { draftStore } from '../../../../data/draft-store';
import { suggestRailroads } from '../../../../domain/railroad-suggestions';
import { strings } from '../../../../strings';
import { useDraftField } from '../_use-sighting-form';

export function RailroadField(): ReactNode {
  const { value: selectedId, onChange, error } = useDraftField('railroadId');
  const trackOwnerId =
    useLocality(useDraftField('position').value)?.trackRailroadId ?? null;
  const recentIds = useStoreState(
    draftStore,
    (state) => state.recentRailroadIds
  );
  const suggestions = suggestRailroads(useRailroads(), {
    selectedId,
    trackOwnerId,
    recentIds,
  });
  const openPicker = railroadPicker.useOpen();

  useEffect(() => {
    if (selectedId === null && trackOwnerId !== null) onChange(trackOwnerId);
  }, [selectedId, trackOwnerId, onChange]);

  return (
    <Field label={strings.form.railroad} error={error}>
      <Row isWrapping style={{ columnGap: SPACING.sm }}>
        {suggestions.map(({ id, reportingMark }) => (
          <Chip
            key={id}
            label={reportingMark}
            isSelected={id === selectedId}
            isExclusive
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          icon={Search}
          label={strings.form.moreRailroads}
          onPress={() =>
            openPicker(
              {
                selectedIds: selectedId === null ? [] : [selectedId],
                isMultiple: false,
              },
              ([id = null]) => onChange(id)
            )
          }
        />
      </Row>
    </Field>
  );
}
