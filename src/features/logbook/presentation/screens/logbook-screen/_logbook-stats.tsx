import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import type { Schemas } from '@/core/api/types';
import { Card } from '@/core/components/card';
import { IconCircle } from '@/core/components/icon';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { StatCard } from '@/core/components/stat-card';
import { Text } from '@/core/components/text';

import { strings } from '../../../strings';

interface LogbookStatsProps {
  readonly summary: Schemas['LogbookSummary'];
}

export function LogbookStats({ summary }: LogbookStatsProps): ReactNode {
  const { unitCount, heritageUnitCount, rosterHeritageUnitCount } = summary;
  const railroadCount = summary.railroadTotals.length;
  const modelCount = summary.modelTotals.length;
  return (
    <Column gap="lg">
      <StatCard
        stats={[
          { label: strings.stats.getUnitLabel(unitCount), count: unitCount },
          {
            label: strings.stats.getRailroadLabel(railroadCount),
            count: railroadCount,
          },
          { label: strings.stats.getModelLabel(modelCount), count: modelCount },
        ]}
      />
      {rosterHeritageUnitCount > 0 && (
        <Card padding="lg">
          <Row gap="md">
            <IconCircle icon={Star} size="md" tone="warning" />
            <Column gap="sm" isFlexible>
              <Row gap="sm" justify="space-between" isWrapping>
                <Text variant="bodyStrong">{strings.heritage.title}</Text>
                <Text variant="callout" color="textSecondary">
                  {strings.heritage.progress(
                    heritageUnitCount,
                    rosterHeritageUnitCount
                  )}
                </Text>
              </Row>
              <ProgressBar
                value={heritageUnitCount}
                max={rosterHeritageUnitCount}
                accessibilityLabel={strings.heritage.title}
              />
            </Column>
          </Row>
        </Card>
      )}
    </Column>
  );
}
