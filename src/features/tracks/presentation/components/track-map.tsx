import { isEqual } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';

import type {
  MapPolyline,
  MapViewport,
  MapViewProps,
} from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { useTheme } from '@/core/theme/theme';
import { useRailroads } from '@/features/railroads/data/use-railroads';

import { useTrackLines } from '../../data/use-track-lines';
import { type GridViewport, snapToGrid } from '../../domain/grid-viewport';
import { toTrackPolylines } from '../track-polylines';

const NO_RAILROAD_IDS: readonly number[] = [];
const NO_POLYLINES: readonly MapPolyline[] = [];

interface TrackMapProps extends Omit<MapViewProps, 'polylines'> {
  /** Drawn above the track. */
  readonly polylines?: readonly MapPolyline[];
  /** Their track, and their subsidiaries', takes the railroad's colour. */
  readonly highlightedRailroadIds?: readonly number[];
}

/** The device's map with the track overlay. It fills its parent. */
export function TrackMap({
  highlightedRailroadIds = NO_RAILROAD_IDS,
  polylines = NO_POLYLINES,
  onViewportChange,
  ...props
}: TrackMapProps): ReactNode {
  const { MapView } = useServices();
  const theme = useTheme();
  const railroads = useRailroads();
  const [request, setRequest] = useState<GridViewport>();
  const lines = useTrackLines(request);
  const zoom = request?.zoom ?? 0;
  const trackPolylines = useMemo(
    () =>
      toTrackPolylines(lines, {
        ...theme,
        zoom,
        railroads,
        highlightedRailroadIds,
      }),
    [lines, theme, zoom, railroads, highlightedRailroadIds]
  );
  const allPolylines = useMemo(
    () => [...trackPolylines, ...polylines],
    [trackPolylines, polylines]
  );

  function handleViewportChange(viewport: MapViewport): void {
    const nextRequest = snapToGrid(viewport);
    if (!isEqual(nextRequest, request)) setRequest(nextRequest);
    onViewportChange?.(viewport);
  }

  return (
    <MapView
      {...props}
      polylines={allPolylines}
      onViewportChange={handleViewportChange}
    />
  );
}
