import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

const CARD_HEIGHT = 300;

export function EntrySkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={SIZES.thumbnail} radius="card" />
      <SkeletonBlock width="40%" height={SPACING.xl} />
      <SkeletonBlock height={CARD_HEIGHT} radius="card" />
    </Skeleton>
  );
}
