import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SPACING } from '@/core/theme/tokens';

import { MEDAL_DIAMETER } from '../../components/badge-medal';

const CARD_COUNT = 4;

export function BadgeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" />
      {range(CARD_COUNT).map((index) => (
        <Card key={index} padding="lg">
          <Row gap="lg">
            <SkeletonBlock
              width={MEDAL_DIAMETER}
              height={MEDAL_DIAMETER}
              radius="full"
            />
            <Column gap="md" isFlexible>
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="80%" height={SPACING.md} />
              <SkeletonBlock height={SPACING.sm} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
