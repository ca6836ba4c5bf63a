import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { STAT_CARD_HEIGHT } from '@/core/components/stat-card';
import { SIZES } from '@/core/theme/tokens';

const BAR_WIDTHS = ['100%', '80%', '45%', '30%', '20%'] as const;

export function LogbookSkeleton(): ReactNode {
  return (
    <Column paddingY="sm">
      <Skeleton>
        <SkeletonBlock height={STAT_CARD_HEIGHT} radius="card" />
        <SkeletonBlock height={STAT_CARD_HEIGHT} radius="card" />
        <Card gap="lg" padding="lg">
          <SkeletonBlock height={SIZES.touchTarget} radius="field" />
          {BAR_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} radius="full" />
          ))}
        </Card>
      </Skeleton>
    </Column>
  );
}
