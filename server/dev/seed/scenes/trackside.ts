import {
  type Canvas,
  drawGradient,
  HEIGHT,
  positionShape,
  RAIL_Y,
  repeatShape,
  WIDTH,
} from './canvas.ts';

const STEEL = '#2B3230';

const CROSSBUCK = `<path d="M-4 0v-230h8V0zM-44-128h88v7h-88z" fill="#C9CFD2"/>
  <path d="M-46-234l8-12 84 56-8 12zM46-234l-8-12-84 56 8 12z" fill="#FFF" stroke="${STEEL}" stroke-width="2"/>
  <g fill="${STEEL}"><circle cx="-32" cy="-124" r="18"/><circle cx="32" cy="-124" r="18"/></g>
  <circle cx="-32" cy="-124" r="10" fill="#FF4B3E"/><circle cx="32" cy="-124" r="10" fill="#6B2521"/>`;

/** A mast signal that stands behind the track, ahead of the train. */
export function drawSignal({ random }: Canvas, x: number): string {
  const colors = [random.pickItem(['#3DF29A', '#FFC83D']), '#FF4B3E'];
  const heads = colors.map((color, index) =>
    positionShape(
      `<rect x="-18" y="-32" width="36" height="64" rx="18" fill="${STEEL}"/>
      <circle cy="-12" r="19" fill="${color}" fill-opacity=".25"/><circle cy="-12" r="8" fill="${color}"/><circle cy="12" r="8" fill="#161A19"/>`,
      { x: 0, y: -290 + index * 80 }
    )
  );
  return positionShape(
    `<path d="M-4 0v-330l4-12 4 12V0zM-13 0v-26h26V0z" fill="#8B9691"/>${heads.join('')}`,
    { x, y: RAIL_Y }
  );
}

export function drawPoleLine({ random }: Canvas): string {
  const offset = random.getNumber(-300, -20);
  return repeatShape(5, (index) =>
    positionShape(
      `<g fill="none" stroke="${STEEL}" stroke-opacity=".55"><path d="M0 0v-250M-26-236h52M-26-216h52" stroke-width="5"/>
      <path d="M0-238q190 44 380 0M0-218q190 44 380 0" stroke-width="1.2"/></g>`,
      { x: offset + index * 380, y: RAIL_Y - 20 }
    )
  );
}

function drawRail(): string {
  const ties = repeatShape(
    50,
    (index) => `M${index * 24} ${RAIL_Y + 5}h14v7h-14z`
  );
  return `<path d="${ties}" fill="#4A3B33"/><rect y="${RAIL_Y}" width="${WIDTH}" height="6" fill="#5D6463"/>`;
}

export function drawEmbankment({ random, palette }: Canvas): string {
  const stones = repeatShape(
    240,
    () =>
      `M${random.getInteger(0, WIDTH)} ${RAIL_Y + random.getInteger(14, 42)}h5v3h-5z`
  );
  const grass = repeatShape(46, () =>
    positionShape('<path d="M0 0l-9-18L3-5l2-22 4 21 11-13-7 19z"/>', {
      x: random.getNumber(0, WIDTH),
      y: random.getNumber(RAIL_Y + 60, HEIGHT),
      scale: random.getNumber(0.5, 1.3),
    })
  );
  const crossbuck = random.getBoolean(0.3)
    ? positionShape(CROSSBUCK, { x: 1080, y: 740, scale: 1.35 })
    : '';
  return `<rect y="${RAIL_Y + 6}" width="${WIDTH}" height="42" fill="${palette.ballast}"/>
    <path d="${stones}" fill-opacity=".16"/>${drawRail()}
    <path d="M0 730q300-70 640-10t560-30V${HEIGHT}H0z" fill-opacity=".09"/>
    <g fill="${palette.foliage}" fill-opacity=".7">${grass}</g>${crossbuck}`;
}

export function drawViaduct({ random, palette }: Canvas): string {
  const ripples = repeatShape(
    34,
    () =>
      `<rect x="${random.getNumber(-40, WIDTH)}" y="${random.getNumber(700, HEIGHT)}" width="${random.getNumber(30, 130)}" height="3" rx="1.5" fill="#FFF" fill-opacity=".3"/>`
  );
  const arches = repeatShape(6, () => 'h-22v-34a88 78 0 0 0-176 0v34h-22');
  const wall = `M-60 ${RAIL_Y + 12}H1260V752${arches}z`;
  return `${drawGradient('river', palette.sky.toReversed(), { top: 660, bottom: HEIGHT + 60 })}
    <path d="${wall}" fill-opacity=".16" transform="matrix(1 0 0 -.6 0 1203)"/>${ripples}
    <path d="${wall}" fill="${palette.ballast}"/>
    <rect y="${RAIL_Y + 24}" width="${WIDTH}" height="6" fill-opacity=".18"/>${drawRail()}`;
}
