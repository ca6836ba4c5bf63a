import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { STAT_CARD_HEIGHT } from '@/core/components/stat-card';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { AVATAR_SIZES } from '@/features/photos/presentation/components/avatar';

export const BLOCK_HEIGHTS = {
  avatar: AVATAR_SIZES.lg.diameter,
  stats: STAT_CARD_HEIGHT,
  badges: 136,
  links: 180,
};

interface ProfileSkeletonProps {
  /** Adds a block for the full-width button below the counts. */
  readonly hasButton?: boolean;
}

/** The counts and the badges, for use within a {@link Skeleton}. */
export function SummarySkeletonBlocks({
  hasButton,
}: ProfileSkeletonProps): ReactNode {
  return (
    <>
      <SkeletonBlock height={BLOCK_HEIGHTS.stats} radius="card" />
      {hasButton && <SkeletonBlock height={SIZES.control} radius="field" />}
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={BLOCK_HEIGHTS.badges} radius="card" />
    </>
  );
}

export function ProfileSkeleton({
  hasButton,
}: ProfileSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock
          width={BLOCK_HEIGHTS.avatar}
          height={BLOCK_HEIGHTS.avatar}
          radius="full"
        />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="55%" height={SPACING.xl} />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
      <SummarySkeletonBlocks hasButton={hasButton} />
      <SkeletonBlock height={BLOCK_HEIGHTS.links} radius="card" />
    </Skeleton>
  );
}
