import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Column } from '@/core/components/layout';
import {
  type Bounds,
  getBounds,
  type Position,
} from '@/core/geography/position';
import { useNow } from '@/core/hooks/use-now';
import { fitCamera } from '@/features/sightings/domain/fit-camera';

import { useMapFilters } from '../../../data/use-map-filters';
import { getCircleCorners, ZOOMS } from '../../../domain/camera';
import type { Cluster } from '../../../domain/clusters';
import type { MapFilters } from '../../../domain/filters';
import { type FocusTarget, useFocusParams } from '../../hooks/use-focus-params';
import { useMapCamera } from '../../hooks/use-map-camera';
import { useMapPins } from '../../hooks/use-map-pins';
import { BottomControls } from './_bottom-controls';
import { FilterSheet } from './_filters/filter-sheet';
import { Search } from './_search';
import { SightingMap } from './_sighting-map';
import { SightingsSheet } from './_sightings-sheet';
import { TopControls } from './_top-controls';
import { SHEET_INDEXES, useMapLayout } from './_use-map-layout';

/** One highlighted sighting, or the bounds of a cluster that no zoom separates. */
interface Selection {
  readonly focusId?: string;
  readonly bounds?: Bounds;
}

export function MapScreen(): ReactNode {
  const now = useNow();
  const layout = useMapLayout();
  const camera = useMapCamera();
  const { home, saveFilters } = useMapFilters();
  const [selection, setSelection] = useState<Selection>({});
  const [openPanel, setOpenPanel] = useState<'search' | 'filters'>();
  const mapPins = useMapPins(camera.viewport, selection.focusId, now);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(useWindowDimensions().height);

  function showTarget({ id, lat, lng }: FocusTarget): void {
    setSelection({ focusId: id });
    setOpenPanel(undefined);
    if (layout.sheetIndex === SHEET_INDEXES.expanded)
      sheetRef.current?.snapToIndex(SHEET_INDEXES.half);
    camera.moveCamera({
      center: { lat, lng },
      zoom: id ? ZOOMS.sighting : ZOOMS.town,
    });
  }
  useFocusParams(showTarget);

  function showPositions(positions: readonly Position[]): void {
    camera.moveCamera(fitCamera(positions, layout.fitSize));
  }

  function openCluster(cluster: Cluster): void {
    const pins = cluster.getPins();
    const { center, zoom } = fitCamera(pins, layout.fitSize, Infinity);
    const nextZoom = Math.max(zoom, Math.floor(camera.viewport?.zoom ?? 0) + 1);
    const isInseparable = nextZoom > ZOOMS.maxSeparation;
    setSelection({ bounds: isInseparable ? getBounds(pins) : undefined });
    if (isInseparable) sheetRef.current?.snapToIndex(SHEET_INDEXES.expanded);
    else camera.moveCamera({ center, zoom: nextZoom });
  }

  function changeFilters(changes: Partial<MapFilters>): void {
    saveFilters(changes);
    setSelection({});
    if (home && changes.distanceMi)
      showPositions(getCircleCorners(home, changes.distanceMi));
  }

  return (
    <Column isFlexible style={{ overflow: 'hidden' }}>
      <Column
        isFlexible
        aria-hidden={openPanel !== undefined}
        // Flattening would otherwise remount the map's native view.
        collapsable={false}
      >
        <SightingMap
          camera={camera}
          mapPins={mapPins}
          focusId={selection.focusId}
          now={now}
          padding={layout.padding}
          onPress={() => setSelection({})}
          onClusterPress={openCluster}
        />
        <TopControls
          isSearchOpen={openPanel === 'search'}
          pinQuery={mapPins.query}
          onHeightChange={layout.setTopControlsHeight}
          onSearchPress={() => setOpenPanel('search')}
          onFiltersPress={() => setOpenPanel('filters')}
          onFiltersChange={changeFilters}
        />
        <BottomControls
          sheetTop={sheetTop}
          topInset={layout.padding.top}
          isCovered={layout.sheetIndex === SHEET_INDEXES.expanded}
          onLocate={(position) => {
            setSelection({});
            camera.showLocation(position);
          }}
        />
        <SightingsSheet
          ref={sheetRef}
          layout={layout}
          sheetTop={sheetTop}
          mapPins={mapPins}
          viewport={camera.viewport}
          selectedBounds={selection.bounds}
          onSelectionClear={() => setSelection({})}
          onShowPins={showPositions}
          onFiltersChange={changeFilters}
        />
      </Column>
      {openPanel === 'search' && (
        <Search onSelect={showTarget} onClose={() => setOpenPanel(undefined)} />
      )}
      {openPanel === 'filters' && (
        <FilterSheet
          onChange={changeFilters}
          onClose={() => setOpenPanel(undefined)}
        />
      )}
    </Column>
  );
}
