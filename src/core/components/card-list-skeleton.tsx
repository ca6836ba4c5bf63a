import { range } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SIZES, SPACING } from '../theme/tokens';
import { Card } from './card';
import { Column, Row } from './layout';
import { Skeleton, SkeletonBlock } from './skeleton';

const HEADINGS = {
  icon: (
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
  ),
  chip: (
    <>
      <Row justify="space-between">
        <SkeletonBlock width="30%" height={SPACING.xl} />
        <SkeletonBlock width="20%" height={SPACING.md} />
      </Row>
      <SkeletonBlock width="60%" height={SPACING.xl} />
    </>
  ),
};

interface CardListSkeletonProps {
  readonly heading?: keyof typeof HEADINGS;
}

/** For a list of cards that have a heading, text and an action. */
export function CardListSkeleton({
  heading = 'icon',
}: CardListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <Column gap="md">
        {range(3).map((index) => (
          <Card key={index} padding="lg" gap="md">
            {HEADINGS[heading]}
            <SkeletonBlock height={SPACING.md} />
            <SkeletonBlock width="80%" height={SPACING.md} />
            <SkeletonBlock height={SIZES.control} radius="field" />
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}
