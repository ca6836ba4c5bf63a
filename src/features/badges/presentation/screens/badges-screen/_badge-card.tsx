import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { ProgressBar } from '@/core/components/progress-bar';
import { Tag } from '@/core/components/tag';
import { Text } from '@/core/components/text';
import { formatDate } from '@/core/format/time';

import type { Badge } from '../../../data/use-badges';
import { strings } from '../../../strings';
import { BadgeMedal } from '../../components/badge-medal';

export function BadgeCard({ badge }: { readonly badge: Badge }): ReactNode {
  return (
    <Card padding="lg">
      <Row gap="lg">
        <BadgeMedal badge={badge} />
        <Column gap="sm" isFlexible>
          <Column>
            <Text variant="button">{badge.name}</Text>
            <Text variant="callout" color="textSecondary">
              {badge.criteria}
            </Text>
          </Column>
          {badge.earnedAt ? (
            <Row>
              <Tag
                tone="primary"
                icon={Check}
                label={strings.earnedOn(formatDate(badge.earnedAt))}
              />
            </Row>
          ) : (
            <Row gap="md">
              <Column isFlexible>
                <ProgressBar
                  value={badge.progress}
                  max={badge.threshold}
                  accessibilityLabel={strings.progressLabel(badge.name)}
                />
              </Column>
              <Text variant="captionStrong" color="textSecondary">
                {strings.progress(badge.progress, badge.threshold)}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}
