import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { memo, type ReactNode, useCallback, useMemo } from 'react';

import { useApi } from '@/core/api/api-provider';
import { Column, Divider } from '@/core/components/layout';
import { ListSkeleton } from '@/core/components/skeleton';
import { Tag } from '@/core/components/tag';
import { VirtualList } from '@/core/components/virtual-list';
import { SPACING } from '@/core/theme/tokens';
import { PendingSightingRows } from '@/features/logging/presentation/components/pending-sighting-rows';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { SightingRow } from '@/features/sightings/presentation/components/sighting-row';

import {
  createSightingLoader,
  type SightingLoader,
} from '../../../../data/sighting-loader';
import { usePinSighting } from '../../../../data/use-pin-sighting';
import type { Pin } from '../../../../domain/pins';
import { strings } from '../../../../strings';

interface PinRowProps extends Pin {
  readonly loadSighting: SightingLoader;
}

/** Takes the pin's fields singly, so that an equal pin does not re-render it. */
const PinRow = memo(function PinRow({
  loadSighting,
  ...pin
}: PinRowProps): ReactNode {
  const { data: sighting, isFetching } = usePinSighting(pin.id, loadSighting);
  const railroad = useRailroad(pin.railroadId);
  if (sighting) return <SightingRow sighting={sighting} />;
  if (isFetching) return <ListSkeleton leading="thumbnail" count={1} />;
  return (
    <SightingRow
      sighting={{
        ...pin,
        observedAt: new Date(pin.observedAtMs).toISOString(),
        locality: strings.sheet.detailsMissing,
        locomotives: [],
      }}
      tag={railroad && <Tag label={railroad.reportingMark} />}
    />
  );
});

interface PinListProps {
  readonly pins: readonly Pin[];
  /** Shown when `pins` is empty. */
  readonly fallback: ReactNode;
}

export function PinList({ pins, fallback }: PinListProps): ReactNode {
  const api = useApi();
  const loadSighting = useMemo(() => createSightingLoader(api), [api]);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const renderItem = useCallback(
    ({ item }: { readonly item: Pin }) => (
      <PinRow {...item} loadSighting={loadSighting} />
    ),
    [loadSighting]
  );

  return (
    <Column isFlexible>
      <Column paddingX="lg">
        <Divider />
      </Column>
      <VirtualList
        data={pins}
        keyExtractor={(pin) => pin.id}
        renderItem={renderItem}
        renderScrollComponent={SheetScrollView}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={PendingSightingRows}
        ListEmptyComponent={<>{fallback}</>}
        // Otherwise a live row is inserted above the top edge, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: SPACING.xl,
        }}
      />
    </Column>
  );
}
