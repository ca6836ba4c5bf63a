import { lineString } from '@turf/helpers';
import { simplify } from '@turf/simplify';
import { range, sumBy } from 'es-toolkit';

import type {
  NewTrackLine,
  TrackSegmentRow,
} from '../../../db/schema/geography.ts';
import type { Coordinates } from '../distance.ts';
import type { ChainLink } from './chain-segments.ts';
import { DETAIL_LEVELS } from './detail-levels.ts';
import { decodePolyline, encodeGeometry } from './polyline.ts';

/** Bounds a response, and keeps distant parts of a long chain out of it. */
const MAX_LINE_EDGE_COUNT = 250;

/** A major line outranks a minor one unless that is over 3 times as long. */
const PRIORITY_PER_MILE = { major: 30, minor: 10, industrial: 1 };

function simplifyLine(line: Coordinates[], tolerance: number): Coordinates[] {
  const { geometry } = simplify(lineString(line), { tolerance });
  return geometry.coordinates.map(([lng = 0, lat = 0]) => [lng, lat]);
}

/** Consecutive parts share a position, so that they leave no gap. */
function splitLine(line: Coordinates[]): Coordinates[][] {
  return range(0, line.length - 1, MAX_LINE_EDGE_COUNT).map((startIndex) =>
    line.slice(startIndex, startIndex + MAX_LINE_EDGE_COUNT + 1)
  );
}

/** Returns the rows that draw `chain` at each detail level that has its kind. */
export function buildLines(
  chain: readonly ChainLink<TrackSegmentRow>[],
  track: Pick<NewTrackLine, 'railroadId' | 'kind'>
): NewTrackLine[] {
  let line = chain.flatMap(({ segment, isReversed }) => {
    const positions = decodePolyline(segment.polyline);
    return isReversed ? positions.reverse() : positions;
  });
  const lengthMi = sumBy(chain, ({ segment }) => segment.lengthMi);
  const priority = lengthMi * PRIORITY_PER_MILE[track.kind];

  const rows: NewTrackLine[] = [];
  // From the finest level to the coarsest, so that each has less to simplify.
  for (const level of DETAIL_LEVELS.toReversed()) {
    if (track.kind === 'industrial' && !level.hasIndustrialTrack) break;
    line = simplifyLine(line, level.toleranceDegrees);
    for (const part of splitLine(line)) {
      rows.push({
        ...track,
        ...encodeGeometry(part),
        minZoom: level.minZoom,
        priority,
      });
    }
  }
  return rows;
}
