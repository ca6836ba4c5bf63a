import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SIZES, SPACING } from '../theme/tokens';
import { Card } from './card';
import { Column, Row } from './layout';
import { Skeleton, SkeletonBlock } from './skeleton';

/** For a list of cards that have a heading, text and an action. */
export function CardListSkeleton(): ReactNode {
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
