import { decode } from '@googlemaps/polyline-codec';
import { sortBy } from 'es-toolkit';

import type { MapPolyline } from '@/core/services/map-view';
import { getLuminance } from '@/core/theme/contrast';
import type { Theme } from '@/core/theme/theme';
import {
  includeSubsidiaries,
  type Railroad,
} from '@/features/railroads/domain/railroad';
import { getRailroadColor } from '@/features/railroads/presentation/railroad-color';

import type { TrackLine } from '../data/use-track-lines';

const LINE_WIDTHS_PT = { major: 1.6, minor: 1.2, industrial: 1 };
const HIGHLIGHT_WIDTH_FACTOR = 1.8;
/** `LINE_WIDTHS_PT` applies at this zoom, and scales linearly above `MIN_WIDTH_ZOOM`. */
const NOMINAL_ZOOM = 8;
const MIN_WIDTH_ZOOM = 3;
/** A darker livery, such as black or navy, lacks contrast on the dark map. */
const MIN_DARK_MAP_LUMINANCE = 0.1;
const LIGHTENING_FRACTION = 0.5;

interface TrackStyle extends Theme {
  readonly zoom: number;
  readonly railroads: readonly Railroad[];
  readonly highlightedRailroadIds: readonly number[];
}

function lightenColor(hexColor: string): string {
  return hexColor.replace(/[0-9a-f]{2}/gi, (hexChannel) => {
    const channel = parseInt(hexChannel, 16);
    return Math.round(channel + (255 - channel) * LIGHTENING_FRACTION).toString(
      16
    );
  });
}

/** Colours by railroad id. A subsidiary has the colour of its highlighted parent. */
function getHighlightColors({
  scheme,
  railroads,
  highlightedRailroadIds,
}: TrackStyle): Map<number | null, string> {
  return new Map(
    highlightedRailroadIds.flatMap((railroadId) => {
      const color = getRailroadColor(
        railroads.find(({ id }) => id === railroadId)
      );
      const isTooDark =
        scheme === 'dark' && getLuminance(color) < MIN_DARK_MAP_LUMINANCE;
      const visibleColor = isTooDark ? lightenColor(color) : color;
      return [...includeSubsidiaries(railroads, [railroadId])].map(
        (id) => [id, visibleColor] as const
      );
    })
  );
}

/** Returns the polylines in drawing order: the widest last, and so on top. */
export function toTrackPolylines(
  lines: readonly TrackLine[],
  style: TrackStyle
): MapPolyline[] {
  const { colors, zoom } = style;
  const highlightColors = getHighlightColors(style);
  const polylines = lines.map(({ id, railroadId, kind, polyline }) => {
    const highlightColor = highlightColors.get(railroadId);
    const isProminent = kind === 'major' && highlightColors.size === 0;
    const width =
      (LINE_WIDTHS_PT[kind] * Math.max(zoom, MIN_WIDTH_ZOOM)) / NOMINAL_ZOOM;
    return {
      id: String(id),
      positions: decode(polyline).map(([lat, lng]) => ({ lat, lng })),
      color:
        highlightColor ?? (isProminent ? colors.trackMain : colors.trackOther),
      width: highlightColor ? width * HIGHLIGHT_WIDTH_FACTOR : width,
    };
  });
  return sortBy(polylines, ['width']);
}
