import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '@/core/components/skeleton';
import { STAT_CARD_HEIGHT } from '@/core/components/stat-card';
import { SIZES, SPACING } from '@/core/theme/tokens';
import { AVATAR_SIZES } from '@/features/photos/presentation/components/avatar';

const BADGE_STRIP_HEIGHT = 136;
const LINK_GROUP_HEIGHT = 180;

export function AvatarSkeletonBlock(): ReactNode {
  const { diameter } = AVATAR_SIZES.lg;
  return <SkeletonBlock width={diameter} height={diameter} radius="full" />;
}

interface SummarySkeletonBlocksProps {
  /** Adds a block for the full-width button below the counts. */
  readonly hasButton?: boolean;
}

/** The counts and the badges, for use within a {@link Skeleton}. */
export function SummarySkeletonBlocks({
  hasButton,
}: SummarySkeletonBlocksProps): ReactNode {
  return (
    <>
      <SkeletonBlock height={STAT_CARD_HEIGHT} radius="card" />
      {hasButton && <SkeletonBlock height={SIZES.control} radius="field" />}
      <SkeletonBlock width="25%" />
      <SkeletonBlock height={BADGE_STRIP_HEIGHT} radius="card" />
    </>
  );
}

function HeaderSkeletonBlocks(): ReactNode {
  return (
    <Row gap="lg">
      <AvatarSkeletonBlock />
      <Column gap="sm" isFlexible>
        <SkeletonBlock width="55%" height={SPACING.xl} />
        <SkeletonBlock width="70%" />
      </Column>
    </Row>
  );
}

export function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <HeaderSkeletonBlocks />
      <SummarySkeletonBlocks />
      <SkeletonBlock height={LINK_GROUP_HEIGHT} radius="card" />
    </Skeleton>
  );
}

export function UserSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <Skeleton>
        <HeaderSkeletonBlocks />
        <SummarySkeletonBlocks hasButton />
        <SkeletonBlock width="25%" />
      </Skeleton>
      <SkeletonRows count={3} leading="thumbnail" />
    </Column>
  );
}
