import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

export function GiveawaySkeleton(): ReactNode {
  return (
    <Skeleton>
      {range(3).map((index) => (
        <Card key={index} padding="lg" gap="md">
          <Row gap="md">
            <SkeletonBlock
              width={SIZES.touchTarget}
              height={SIZES.touchTarget}
              radius="full"
            />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="70%" />
              <SkeletonBlock width="45%" height={SPACING.md} />
            </Column>
          </Row>
          <SkeletonBlock height={SPACING.md} />
          <SkeletonBlock width="80%" height={SPACING.md} />
          <SkeletonBlock height={SIZES.control} radius="field" />
        </Card>
      ))}
    </Skeleton>
  );
}
