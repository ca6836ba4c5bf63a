import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

const CARD_HEIGHT = 300;
const ILLUSTRATION_HEIGHT = 84;

interface EntrySkeletonProps {
  readonly hasIllustration?: boolean;
}

export function EntrySkeleton({
  hasIllustration,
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
      <SkeletonBlock height={SIZES.thumbnail} radius="card" />
      <SkeletonBlock width="40%" height={SPACING.xl} />
      <SkeletonBlock height={CARD_HEIGHT} radius="card" />
    </Skeleton>
  );
}
