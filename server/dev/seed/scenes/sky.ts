import {
  type Canvas,
  drawGradient,
  HEIGHT,
  HORIZON_Y,
  positionShape,
  repeatShape,
  WIDTH,
} from './canvas.ts';

const CLOUD =
  '<path d="M0 0a22 22 0 0 1 26-26a38 38 0 0 1 68-18a30 30 0 0 1 50 16a22 22 0 0 1 34 28z"/>';
const CLOUD_BAND =
  '<rect width="230" height="13" rx="6.5"/><rect x="70" y="-13" width="120" height="13" rx="6.5"/>';

function drawDots({ random }: Canvas, bottom: number, radius: number): string {
  return repeatShape(
    110,
    () =>
      `<circle cx="${random.getNumber(0, WIDTH)}" cy="${random.getNumber(0, bottom)}" r="${random.getNumber(0.3, 1) * radius}" fill="#FFF" fill-opacity="${random.getNumber(0.4, 0.95)}"/>`
  );
}

function drawSun({ random, palette: { sun } }: Canvas): string {
  if (!sun) return '';
  return positionShape(
    `<radialGradient id="sunGlow"><stop stop-color="${sun.color}" stop-opacity=".6"/><stop offset="1" stop-color="${sun.color}" stop-opacity="0"/></radialGradient>
    <circle r="230" fill="url(#sunGlow)"/><circle r="44" fill="${sun.color}"/>`,
    { x: random.getNumber(160, WIDTH - 160), y: sun.y }
  );
}

function drawClouds({ random, palette }: Canvas): string {
  const shape = palette.darkness > 0 ? CLOUD_BAND : CLOUD;
  return repeatShape(4, (index) =>
    positionShape(
      `<g fill="${palette.cloud}" fill-opacity="${random.getNumber(0.45, 0.9)}">${shape}</g>`,
      {
        x: index * 320 + random.getNumber(-120, 80),
        y: random.getNumber(90, 290),
        scale: random.getNumber(0.6, 1.5),
      }
    )
  );
}

export function drawSky(canvas: Canvas): string {
  const { palette } = canvas;
  return [
    drawGradient('sky', palette.sky, { top: 0, bottom: HORIZON_Y }),
    palette.darkness === 1 ? drawDots(canvas, 340, 2.2) : '',
    drawSun(canvas),
    drawClouds(canvas),
  ].join('');
}

export function drawSnowfall(canvas: Canvas): string {
  return canvas.palette.isSnowing ? drawDots(canvas, HEIGHT, 5) : '';
}
