import type BottomSheet from '@gorhom/bottom-sheet';
import { compact } from 'es-toolkit';
import { type ReactNode, type RefObject, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { joinDetails } from '@/core/format/text';
import { type Bounds, containsPosition } from '@/core/geography/position';
import type { MapViewport } from '@/core/services/map-view';

import { useMapFilters } from '../../../../data/use-map-filters';
import { extendViewport } from '../../../../domain/camera';
import type { MapFilters } from '../../../../domain/filters';
import type { Pin } from '../../../../domain/pins';
import { strings } from '../../../../strings';
import { MapSheet, SHEET_HANDLE_HEIGHT } from '../../../components/map-sheet';
import { useAndroidBack } from '../../../hooks/use-android-back';
import type { MapPins } from '../../../hooks/use-map-pins';
import {
  BOTTOM_CONTROLS_HEIGHT,
  type MapLayout,
  SHEET_INDEXES,
} from '../_use-map-layout';
import { PinList } from './_pin-list';
import { SheetFallback } from './_sheet-fallback';
import { SheetHeader } from './_sheet-header';

interface SightingsSheetProps {
  readonly ref: RefObject<BottomSheet | null>;
  readonly layout: MapLayout;
  readonly sheetTop: SharedValue<number>;
  readonly mapPins: MapPins;
  readonly viewport: MapViewport | undefined;
  /** Replaces the viewport as the area whose sightings are listed. */
  readonly selectedBounds: Bounds | undefined;
  readonly onSelectionClear: () => void;
  readonly onShowPins: (pins: readonly Pin[]) => void;
  readonly onFiltersChange: (changes: Partial<MapFilters>) => void;
}

export function SightingsSheet({
  ref,
  layout,
  sheetTop,
  mapPins: { query, pins, focusedPin, pendingPins },
  viewport,
  selectedBounds,
  onSelectionClear,
  onShowPins,
  onFiltersChange,
}: SightingsSheetProps): ReactNode {
  const { distanceMi } = useMapFilters().filters;
  const { collapsed, half } = layout.sheetHeights;
  const snapPoints = useMemo(
    () => [collapsed, half, '100%'],
    [collapsed, half]
  );

  const area =
    selectedBounds ??
    (viewport && extendViewport(viewport, { bottom: BOTTOM_CONTROLS_HEIGHT }));
  const allPins = compact([focusedPin, ...pins]);
  const listedPins = area
    ? allPins.filter((pin) => containsPosition(area, pin))
    : [];
  const isLoaded = query.data !== undefined && area !== undefined;
  const isLoadingOtherWindow = query.isPlaceholderData && query.isFetching;
  const isAllNearHome =
    distanceMi !== null && listedPins.length === pins.length && !focusedPin;
  const areaLabel = isAllNearHome
    ? strings.sheet.nearHome(distanceMi)
    : strings.sheet.inView;
  const isExpanded = layout.sheetIndex === SHEET_INDEXES.expanded;

  function returnToMap(): void {
    onSelectionClear();
    ref.current?.snapToIndex(SHEET_INDEXES.half);
  }
  useAndroidBack(returnToMap, isExpanded);

  return (
    <MapSheet
      ref={ref}
      index={SHEET_INDEXES.half}
      snapPoints={snapPoints}
      topInset={layout.sheetTopInset}
      animatedPosition={sheetTop}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={layout.setSheetIndex}
    >
      <SheetHeader
        title={
          isLoaded
            ? strings.sheet.count(listedPins.length)
            : strings.sheet.title
        }
        subtitle={joinDetails([
          selectedBounds ? strings.sheet.inSelection : areaLabel,
          pendingPins.length > 0 &&
            strings.sheet.pendingCount(pendingPins.length),
        ])}
        isLoading={isLoadingOtherWindow}
        isExpanded={isExpanded}
        onPress={() =>
          ref.current?.snapToIndex(
            isExpanded ? SHEET_INDEXES.collapsed : layout.sheetIndex + 1
          )
        }
        onClose={selectedBounds && returnToMap}
        onHeightChange={(height) =>
          layout.setSheetHeaderHeight(SHEET_HANDLE_HEIGHT + height)
        }
      />
      <PinList
        pins={listedPins}
        fallback={
          !(isLoaded && pendingPins.length > 0) && (
            <SheetFallback
              query={query}
              isLoaded={isLoaded && !isLoadingOtherWindow}
              offscreenPins={allPins}
              onShowPins={onShowPins}
              onFiltersChange={onFiltersChange}
            />
          )
        }
      />
    </MapSheet>
  );
}
