import { getLngDegreesPerPoint } from '@/core/geography/web-mercator';

import type { Pin } from './pins';

const CELL_SIZE_PT = 22;

export interface PinCell {
  readonly oldestPin: Pin;
  newestPin: Pin;
  readonly pins: Pin[];
}

/**
 * Groups `pins`, which are sorted newest first, on a grid whose cells are
 * smaller than a marker at `zoom`. The cell with the oldest pin comes first.
 */
export function groupIntoCells(pins: readonly Pin[], zoom: number): PinCell[] {
  const cellDegrees = CELL_SIZE_PT * getLngDegreesPerPoint(zoom);
  const columnCount = Math.ceil(360 / cellDegrees) + 1;
  const cellsByKey = new Map<number, PinCell>();
  for (const pin of [...pins].reverse()) {
    const key =
      Math.floor(pin.lat / cellDegrees) * columnCount +
      Math.floor(pin.lng / cellDegrees);
    const cell = cellsByKey.get(key);
    if (cell) {
      cell.pins.push(pin);
      cell.newestPin = pin;
    } else {
      cellsByKey.set(key, { oldestPin: pin, newestPin: pin, pins: [pin] });
    }
  }
  return [...cellsByKey.values()];
}
