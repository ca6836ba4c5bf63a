import { type ReactNode, useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Text } from '@/core/components/text';
import { useTheme } from '@/core/theme/theme';
import { SPACING } from '@/core/theme/tokens';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import { getRailroadColor } from '@/features/railroads/presentation/railroad-color';

import { strings } from '../../../strings';
import { LogbookBar } from './_logbook-bar';

const COLLAPSED_BAR_COUNT = 5;

const GROUP_OPTIONS = [
  { value: 'railroad', label: strings.chart.byRailroad },
  { value: 'model', label: strings.chart.byModel },
] as const;

interface LogbookChartProps {
  readonly summary: Schemas['LogbookSummary'];
}

export function LogbookChart({ summary }: LogbookChartProps): ReactNode {
  const { colors } = useTheme();
  const railroads = useRailroads();
  const [group, setGroup] = useState<'railroad' | 'model'>('railroad');
  const [isExpanded, setIsExpanded] = useState(false);

  const railroadBars = summary.railroadTotals.map(
    ({ railroadId, reportingMark, unitCount }) => ({
      label: reportingMark,
      unitCount,
      color: getRailroadColor(railroads.find(({ id }) => id === railroadId)),
    })
  );
  const modelBars = summary.modelTotals.map(({ model, unitCount }) => ({
    label: model,
    unitCount,
    color: colors.primary,
  }));
  const bars = group === 'railroad' ? railroadBars : modelBars;
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);
  const maxUnitCount = Math.max(...bars.map((bar) => bar.unitCount));

  return (
    <Card gap="md" padding="lg">
      <SegmentedControl
        accessibilityLabel={strings.chart.title}
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
      />
      {visibleBars.map((bar, index) => (
        <LogbookBar key={index} {...bar} maxUnitCount={maxUnitCount} />
      ))}
      {bars.length === 0 && (
        <Text variant="callout" color="textSecondary" isCentered>
          {strings.chart.noModels}
        </Text>
      )}
      {bars.length > COLLAPSED_BAR_COUNT && (
        <Column style={{ marginVertical: -SPACING.sm }}>
          <Button
            label={
              isExpanded
                ? strings.chart.showFewer
                : strings.chart.showAll(bars.length)
            }
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Column>
      )}
    </Card>
  );
}
