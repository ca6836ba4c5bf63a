import {
  type Canvas,
  drawGradient,
  HEIGHT,
  HORIZON_Y,
  positionShape,
  repeatShape,
  type Terrain,
  WIDTH,
} from './canvas.ts';

// Each shape stands on its own origin.
const BROADLEAF =
  '<path d="M-3 0v-30h6V0z"/><circle cy="-58" r="27"/><circle cx="-21" cy="-36" r="20"/><circle cx="22" cy="-38" r="21"/>';
const CONIFER =
  '<path d="M0-105l15 36h-7l17 30h-9l18 31H3V0h-6v-8h-31l18-31h-9l17-30h-7z"/>';
const SAGUARO =
  '<path d="M-5 0v-70a5 5 0 0 1 10 0v26h9v-16a4 4 0 0 1 8 0v24H5V0zM-5-24h-17v-24a4 4 0 0 1 8 0v16h9z"/>';
const GRAIN_ELEVATOR = `<path d="M0 0v-190h14v-16h140v-54l20-14 20 14V0z"/>
  <path d="M26-190h12V0H26zM64-190h12V0H64zM102-190h12V0h-12zM140-190h14V0h-14zM178-260h16V0h-16zM168-244h8v12h-8z" fill="#000" fill-opacity=".11"/>`;
const WATER_TOWER = `<path d="M-46-232L0-258l46 26v44q-46 36-92 0zM-40-186h5L-53 0h-5zM35-186h5L58 0h-5zM-4-176h8V0h-8zM-45-120h90v4h-90zM-50-60H50v4H-50z"/>
  <path d="M-46-214h92v12h-92z" fill="#000" fill-opacity=".14"/>`;
const WIND_TURBINE = `<path d="M-5 0l3-240h4L5 0z"/><g transform="translate(0 -240)"><circle r="6"/>${repeatShape(
  3,
  (index) =>
    `<path d="M-2 0q-9-24 2-104L3 0z" transform="rotate(${index * 120 + 25})"/>`
)}</g>`;
const WIND_FARM =
  WIND_TURBINE +
  positionShape(WIND_TURBINE, { x: 190, y: 0, scale: 0.75 }) +
  positionShape(WIND_TURBINE, { x: -170, y: 0, scale: 0.62 });

const TREES: Readonly<Record<Terrain, readonly string[]>> = {
  farmland: [BROADLEAF],
  forest: [BROADLEAF, BROADLEAF, CONIFER],
  desert: [SAGUARO],
  mountains: [CONIFER],
};

function drawHills({ random }: Canvas, height: number): string {
  const getY = (): number => HORIZON_Y - height * random.getNumber(0.45, 1);
  const curves = repeatShape(3, (index) => {
    const y = getY();
    return `S${index * 400 + 230} ${y} ${index * 400 + 400} ${y}`;
  });
  return `M0 ${getY()}${curves}`;
}

function drawPeaks({ random }: Canvas, height: number): string {
  return `M0 ${HORIZON_Y - height / 2}${repeatShape(12, (index) => {
    const fraction = random.getNumber(0, 0.35) + (index % 3 === 1 ? 0.7 : 0.45);
    return `L${index * 105 + random.getNumber(50, 110)} ${HORIZON_Y - height * fraction}`;
  })}`;
}

function drawMesas({ random }: Canvas, height: number): string {
  return `M${random.getNumber(-260, 0)} ${HORIZON_Y - 40}${repeatShape(
    4,
    () => {
      const rise = height * random.getNumber(0.3, 0.5);
      return `l70 ${-rise}l8 ${-rise}h${random.getNumber(50, 190)}l10 ${rise}l80 ${rise}h${random.getNumber(30, 200)}`;
    }
  )}`;
}

const RIDGES = {
  farmland: { drawOutline: drawHills, height: 90 },
  forest: { drawOutline: drawHills, height: 290 },
  desert: { drawOutline: drawMesas, height: 260 },
  mountains: { drawOutline: drawPeaks, height: 360 },
};

function drawRidge(canvas: Canvas, color: string, scale: number): string {
  const { drawOutline, height } = RIDGES[canvas.terrain];
  return `<path d="${drawOutline(canvas, height * scale)}V${HORIZON_Y}H0z" fill="${color}"/>`;
}

function drawLandmark({ random, palette, terrain }: Canvas): string {
  if (terrain !== 'farmland') return '';
  const shape = random.pickItem([GRAIN_ELEVATOR, WATER_TOWER, WIND_FARM]);
  return positionShape(`<g fill="${palette.building}">${shape}</g>`, {
    x: random.getNumber(200, 900),
    y: HORIZON_Y,
    scale: random.getNumber(1, 1.25),
  });
}

function drawTrees({ random, palette, terrain }: Canvas): string {
  const isWooded = terrain === 'forest' || terrain === 'mountains';
  const trees = repeatShape(isWooded ? 44 : 12, () =>
    positionShape(random.pickItem(TREES[terrain]), {
      x: random.getNumber(0, WIDTH),
      y: HORIZON_Y + random.getNumber(6, 24),
      scale: random.getNumber(0.5, isWooded ? 1.6 : 1.2),
    })
  );
  return `<g fill="${palette.foliage}">${trees}</g>`;
}

export function drawLandscape(canvas: Canvas): string {
  const { palette } = canvas;
  return [
    drawRidge(canvas, palette.farRidge, 1),
    drawRidge(canvas, palette.nearRidge, 0.62),
    drawLandmark(canvas),
    drawGradient('ground', palette.ground, { top: HORIZON_Y, bottom: HEIGHT }),
    drawTrees(canvas),
  ].join('');
}
