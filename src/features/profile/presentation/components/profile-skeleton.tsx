import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { STAT_CARD_HEIGHT } from '@/core/components/stat-card';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { AVATAR_SIZES } from '@/features/photos/presentation/components/avatar';

const BADGE_STRIP_HEIGHT = 136;
const LINK_GROUP_HEIGHT = 180;

export function AvatarSkeletonBlock(): ReactNode {
  const { diameter } = AVATAR_SIZES.lg;
  return <SkeletonBlock width={diameter} height={diameter} radius="full" />;
}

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
      <SkeletonBlock height={STAT_CARD_HEIGHT} radius="card" />
      {hasButton && <SkeletonBlock height={SIZES.control} radius="field" />}
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={BADGE_STRIP_HEIGHT} radius="card" />
    </>
  );
}

export function ProfileSkeleton({
  hasButton,
}: ProfileSkeletonProps): ReactNode {
  return (
    <Skeleton>
      <Row gap="lg">
        <AvatarSkeletonBlock />
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="55%" height={SPACING.xl} />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
      <SummarySkeletonBlocks hasButton={hasButton} />
      <SkeletonBlock height={LINK_GROUP_HEIGHT} radius="card" />
    </Skeleton>
  );
}
