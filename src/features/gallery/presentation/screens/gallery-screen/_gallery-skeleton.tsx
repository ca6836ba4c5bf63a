import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/core/components/layout';
import { Skeleton, SkeletonBlock } from '@/core/components/skeleton';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { SPACING } from '@/core/theme/tokens';

import { PHOTO_ASPECT_RATIO } from './_gallery-tile';
import { useColumnCount } from './_use-column-count';

const ROW_COUNT = 4;

export function GallerySkeleton(): ReactNode {
  const columnCount = useColumnCount();
  const isNarrow = useIsNarrowLayout();
  const totalGapWidth = (columnCount - 1) * SPACING.sm;
  const tileWidth =
    (useWindowDimensions().width - 2 * SPACING.lg - totalGapWidth) /
    columnCount;
  return (
    <Skeleton>
      <Column gap="md">
        {range(ROW_COUNT).map((rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {range(columnCount).map((columnIndex) => (
              <Column key={columnIndex} gap="sm" isFlexible>
                <SkeletonBlock
                  height={tileWidth / PHOTO_ASPECT_RATIO}
                  radius="field"
                />
                <SkeletonBlock width="70%" height={SPACING.xl} />
                {isNarrow && <SkeletonBlock width="45%" height={SPACING.md} />}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Skeleton>
  );
}
