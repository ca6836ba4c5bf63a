import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

const CARD_HEIGHT = 300;
const ILLUSTRATION_HEIGHT = 84;

interface EntrySkeletonProps {
  readonly hasIllustration?: boolean;
  readonly factsHeight?: number;
}

export function EntrySkeleton({
  hasIllustration,
  factsHeight = SIZES.thumbnail,
}: EntrySkeletonProps): ReactNode {
  return (
    <Skeleton>
      {hasIllustration && (
        <Column paddingX="lg">
          <SkeletonBlock height={ILLUSTRATION_HEIGHT} radius="card" />
        </Column>
      )}
      <Column gap="sm">
        <SkeletonBlock width="40%" height={SPACING.xxl} />
        <SkeletonBlock width="55%" />
      </Column>
      <SkeletonBlock height={factsHeight} radius="card" />
      <SkeletonBlock width="40%" height={SPACING.xl} />
      <SkeletonBlock height={CARD_HEIGHT} radius="card" />
    </Skeleton>
  );
}
