import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Text } from '@/core/components/text';
import { useSession } from '@/core/session/session-context';

import {
  getMissingSightingCount,
  type Giveaway,
} from '../../../domain/giveaway';
import { strings } from '../../../strings';

export function Eligibility({
  giveaway,
}: {
  readonly giveaway: Giveaway;
}): ReactNode {
  const { minSightings, viewerSightingCount } = giveaway;
  const hasProgress = useSession().session !== null && minSightings > 0;
  const isEligible = getMissingSightingCount(giveaway) === 0;
  const requirement = strings.entry.requirement(minSightings);
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="captionStrong">{requirement}</Text>
        {hasProgress && (
          <Text
            variant="captionStrong"
            color={isEligible ? 'primary' : 'textSecondary'}
          >
            {isEligible
              ? strings.entry.qualified
              : strings.entry.progress(viewerSightingCount, minSightings)}
          </Text>
        )}
      </Row>
      {hasProgress && (
        <ProgressBar
          value={viewerSightingCount}
          max={minSightings}
          accessibilityLabel={requirement}
        />
      )}
    </Column>
  );
}
