/** The width of the world at zoom 0. Each zoom level doubles it. */
export const TILE_SIZE_PT = 256;

/** The degrees of longitude that one screen point covers at `zoom`. */
export function getLngDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE_PT * 2 ** zoom);
}
