import { isEqual } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';

import type { MapViewport, MapViewProps } from '@/core/services/map-view';
import { useServices } from '@/core/services/services-context';
import { useTheme } from '@/core/theme/theme';
import { useRailroads } from '@/features/railroads/data/use-railroads';

import { useTrackLines } from '../../data/use-track-lines';
import { toTrackRequest, type TrackRequest } from '../../domain/track-request';
import { toTrackPolylines } from '../track-polylines';

const NO_RAILROAD_IDS: readonly number[] = [];

interface TrackMapProps extends Omit<MapViewProps, 'polylines'> {
  /** Their track, and their subsidiaries', takes the railroad's colour. */
  readonly highlightedRailroadIds?: readonly number[];
}

/** The device's map with the track overlay. It fills its parent. */
export function TrackMap({
  highlightedRailroadIds = NO_RAILROAD_IDS,
  onViewportChange,
  ...props
}: TrackMapProps): ReactNode {
  const { MapView } = useServices();
  const theme = useTheme();
  const railroads = useRailroads();
  const [request, setRequest] = useState<TrackRequest>();
  const lines = useTrackLines(request);
  const zoom = request?.zoom ?? 0;
  const polylines = useMemo(
    () =>
      toTrackPolylines(lines, {
        ...theme,
        zoom,
        railroads,
        highlightedRailroadIds,
      }),
    [lines, theme, zoom, railroads, highlightedRailroadIds]
  );

  function handleViewportChange(viewport: MapViewport): void {
    const nextRequest = toTrackRequest(viewport);
    if (!isEqual(nextRequest, request)) setRequest(nextRequest);
    onViewportChange?.(viewport);
  }

  return (
    <MapView
      {...props}
      polylines={polylines}
      onViewportChange={handleViewportChange}
    />
  );
}
