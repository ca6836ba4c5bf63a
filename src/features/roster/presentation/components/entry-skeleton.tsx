import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SIZES, SPACING } from '@/core/theme/tokens';

const CARD_HEIGHT = 300;

interface EntrySkeletonProps {
  /** For a screen whose title loads with the entry. */
  readonly hasTitle?: boolean;
}

export function EntrySkeleton({ hasTitle }: EntrySkeletonProps): ReactNode {
  return (
    <Skeleton>
      {hasTitle && (
        <Column gap="sm">
          <SkeletonBlock width="40%" height={SPACING.xxl} />
          <SkeletonBlock width="55%" />
        </Column>
      )}
      <SkeletonBlock height={SIZES.thumbnail} radius="card" />
      <SkeletonBlock width="40%" height={SPACING.xl} />
      <SkeletonBlock height={CARD_HEIGHT} radius="card" />
    </Skeleton>
  );
}
