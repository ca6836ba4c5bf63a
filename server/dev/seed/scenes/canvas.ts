import type { Random } from '../random.ts';
import type { Palette } from './palettes.ts';

export const WIDTH = 1200;
export const HEIGHT = 800;
export const HORIZON_Y = 500;
export const RAIL_Y = 590;

export type Terrain = 'farmland' | 'forest' | 'desert' | 'mountains';

/** What every layer of one scene shares. */
export interface Canvas {
  readonly random: Random;
  readonly palette: Palette;
  readonly terrain: Terrain;
}

// Shapes use fill-opacity, which renders twice as fast as opacity.

export function repeatShape(
  shapeCount: number,
  drawShape: (index: number) => string
): string {
  return Array.from({ length: shapeCount }, (_, index) =>
    drawShape(index)
  ).join('');
}

export function positionShape(
  shape: string,
  { x, y, scale = 1 }: { x: number; y: number; scale?: number }
): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

/** A rectangle of the scene's width with a vertical gradient. */
export function drawGradient(
  id: string,
  colors: readonly string[],
  { top, bottom }: { top: number; bottom: number }
): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect y="${top}" width="${WIDTH}" height="${bottom - top}" fill="url(#${id})"/>`;
}
