import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { SelectionIcon } from '@/core/components/selection-icon';
import { Touchable } from '@/core/components/touchable';
import { joinDetails } from '@/core/format/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { RADII, SIZES } from '@/core/theme/tokens';

import { useRailroads } from '../../../data/use-railroads';
import type { Railroad } from '../../../domain/railroad';
import { strings } from '../../../strings';
import { ReportingMark } from '../../components/reporting-mark';

const MARK_STYLE = {
  minWidth: SIZES.reportingMarkWidth,
  minHeight: SIZES.reportingMarkHeight,
  borderRadius: RADII.chip,
};

interface RailroadOptionProps {
  readonly railroad: Railroad;
  readonly isMultiple: boolean;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function RailroadOption({
  railroad,
  isMultiple,
  isSelected,
  onPress,
}: RailroadOptionProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const subsidiaryMarks = useRailroads()
    .filter(({ parentId }) => parentId === railroad.id)
    .map(({ reportingMark }) => reportingMark)
    .join(', ');
  const details = joinDetails([
    strings.categories[railroad.category],
    isMultiple && subsidiaryMarks && strings.picker.includes(subsidiaryMarks),
  ]);
  const detailsWithMark = joinDetails([railroad.reportingMark, details]);
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={railroad.name}
      accessibilityHint={detailsWithMark}
      onPress={onPress}
    >
      <ListRow
        leading={
          !hasLargeText && (
            <ReportingMark railroad={railroad} style={MARK_STYLE} />
          )
        }
        title={railroad.name}
        subtitle={hasLargeText ? detailsWithMark : details}
        trailing={
          (isSelected || isMultiple) && (
            <SelectionIcon isSelected={isSelected} />
          )
        }
      />
    </Touchable>
  );
}
