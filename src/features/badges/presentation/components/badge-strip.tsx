import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { SPACING } from '@/core/theme/tokens';

import type { Badge } from '../../data/use-badges';
import { strings } from '../../strings';
import { BadgeMedal } from './badge-medal';

/** A profile lists only earned badges, which need no progress. */
type StripBadge = Badge | Pick<Badge, 'code' | 'name' | 'earnedAt'>;

interface BadgeStripProps {
  readonly badges: readonly StripBadge[];
}

export function BadgeStrip({ badges }: BadgeStripProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card paddingX="xs" paddingY="lg">
      <Row
        align="stretch"
        justify="center"
        isWrapping
        style={{ rowGap: SPACING.lg }}
      >
        {badges.map((badge) => (
          <Column
            key={badge.code}
            accessible
            align="center"
            gap="sm"
            style={{ width: hasLargeText ? '50%' : '25%' }}
          >
            <BadgeMedal badge={badge} />
            <Column gap="xxs" justify="space-between" style={{ flexGrow: 1 }}>
              <Text variant="micro" isCentered>
                {badge.name}
              </Text>
              <Text variant="micro" color="textSecondary" isCentered>
                {'progress' in badge && badge.earnedAt === null
                  ? strings.progress(badge.progress, badge.threshold)
                  : strings.earned}
              </Text>
            </Column>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
