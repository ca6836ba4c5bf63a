import sharp from 'sharp';

import { createRandom } from '../random.ts';
import {
  type Canvas,
  HEIGHT,
  positionShape,
  RAIL_Y,
  type Terrain,
  WIDTH,
} from './canvas.ts';
import { drawLandscape } from './landscape.ts';
import { DESERT_PALETTES, TEMPERATE_PALETTES } from './palettes.ts';
import { drawSky, drawSnowfall } from './sky.ts';
import {
  drawEmbankment,
  drawPoleLine,
  drawSignal,
  drawViaduct,
} from './trackside.ts';
import { drawTrain, type Train, TRAIN_HEIGHT } from './train.ts';

export interface Scene extends Train {
  readonly seed: string;
  readonly lat: number;
  readonly lng: number;
  readonly isHeadingRight: boolean;
}

function getTerrains({ lat, lng }: Scene): readonly Terrain[] {
  if (lng < -104) return lat < 38 ? ['desert'] : ['mountains'];
  return lng < -82 ? ['farmland', 'farmland', 'forest'] : ['forest'];
}

function drawScene(scene: Scene): string {
  const random = createRandom(scene.seed);
  const terrain = random.pickItem(getTerrains(scene));
  const palette = random.pickItem(
    terrain === 'desert' ? DESERT_PALETTES : TEMPERATE_PALETTES
  );
  const canvas: Canvas = { random, palette, terrain };
  const isOnViaduct = terrain !== 'desert' && random.getBoolean(0.3);
  const scale = random.getNumber(1.9, 3.5);
  const frontX = random.getNumber(210, 290);

  const layers = [
    drawSky(canvas),
    drawLandscape(canvas),
    !isOnViaduct && random.getBoolean(0.4) ? drawPoleLine(canvas) : '',
    random.getBoolean(0.55) ? drawSignal(canvas, frontX - 110) : '',
    positionShape(drawTrain(canvas, scene), {
      x: frontX,
      y: RAIL_Y - TRAIN_HEIGHT * scale,
      scale,
    }),
    isOnViaduct ? drawViaduct(canvas) : drawEmbankment(canvas),
    drawSnowfall(canvas),
  ];
  const mirror = scene.isHeadingRight ? `matrix(-1 0 0 1 ${WIDTH} 0)` : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><g transform="${mirror}">${layers.join('')}</g></svg>`;
}

/** @returns A JPEG. The same scene always gives the same picture. */
export function renderScene(scene: Scene): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(scene)))
    .jpeg({ quality: 92, optimiseCoding: false })
    .toBuffer();
}
