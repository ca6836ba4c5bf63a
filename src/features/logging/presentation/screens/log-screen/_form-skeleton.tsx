import type { ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import {
  FieldSkeletonBlocks,
  Skeleton,
  SkeletonBlock,
} from '@/core/components/skeleton';
import { SIZES } from '@/core/theme/tokens';

const DIRECTION_PAD_SIZE = { width: 146, height: 140 };
const LOCATION_CARD_HEIGHT = 150;

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={SIZES.touchTarget} radius="field" />
      <FieldSkeletonBlocks height={SIZES.touchTarget} />
      <FieldSkeletonBlocks />
      <Row gap="md" align="stretch">
        <Column style={{ width: DIRECTION_PAD_SIZE.width }}>
          <FieldSkeletonBlocks height={DIRECTION_PAD_SIZE.height} />
        </Column>
        <Column justify="space-between" isFlexible>
          <FieldSkeletonBlocks />
          <FieldSkeletonBlocks />
        </Column>
      </Row>
      <FieldSkeletonBlocks height={LOCATION_CARD_HEIGHT} />
    </Skeleton>
  );
}
