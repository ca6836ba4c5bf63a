import type { ReactNode } from 'react';

import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { SPACING } from '@/core/theme/tokens';

import { MINI_MAP_HEIGHT } from '../../components/sighting-mini-map';

const HEIGHTS = { hero: 180, locomotives: 140, author: 70 };

export function SightingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={HEIGHTS.hero} radius="card" />
      <Column gap="sm">
        <SkeletonBlock width="55%" height={SPACING.md} />
        <SkeletonBlock width="70%" height={SPACING.xl} />
        <SkeletonBlock width="85%" />
      </Column>
      <SkeletonBlock height={HEIGHTS.locomotives} radius="card" />
      <SkeletonBlock height={HEIGHTS.author} radius="card" />
      <SkeletonBlock height={MINI_MAP_HEIGHT} radius="card" />
    </Skeleton>
  );
}
