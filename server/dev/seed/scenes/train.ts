import { readFileSync } from 'node:fs';

import { type Canvas, positionShape, repeatShape } from './canvas.ts';

/** In the drawing's units, in which the railhead lies at `TRAIN_HEIGHT`. */
export const TRAIN_HEIGHT = 62;
const LOCOMOTIVE_LENGTH = 237;
const CAR_LENGTH = 180;
const CAR_COUNT = 3;

const LOCOMOTIVE = readFileSync(
  new URL('../data/locomotive.svg', import.meta.url),
  'utf8'
).replace(/<\/?svg[^>]*>/g, '');

const UNDERFRAME = `<g fill="#2B3230"><path d="M-3 47h186v3H-3zM12 50h36v5H12zM130 50h36v5h-36z"/>${[
  20, 40, 138, 158,
]
  .map((x) => `<circle cx="${x}" cy="56.5" r="5.5"/>`)
  .join('')}</g>`;

const FREIGHT_COLORS = ['#B5482F', '#2F6FA8', '#E3E1D8', '#3E8460', '#D98E2B'];

function drawRibs(top: number, height: number): string {
  const ribs = repeatShape(
    14,
    (index) => `M${12 + index * 12} ${top}h1.2v${height}h-1.2z`
  );
  return `<path d="${ribs}" fill-opacity=".18"/>`;
}

const CAR_BODIES = {
  container: (pickColor) =>
    `<path d="M8 3h162v21H8z" fill="${pickColor()}"/><path d="M8 25h162v22H8z" fill="${pickColor()}"/>${drawRibs(4, 40)}<path d="M2 42h174v6l-26 6H28L2 48z" fill="#C9A227"/>`,
  boxcar: (pickColor) =>
    `<path d="M3 10h172v38H3z" fill="${pickColor()}"/>${drawRibs(11, 36)}<path d="M70 13h38v33H70zM3 10h172v2H3z" fill-opacity=".22"/>`,
  hopper: () =>
    `<path d="M3 11h172v18l-20 19-20 7-16-7-14 7H73l-14-7-16 7-20-7L3 29z" fill="#D5D2C8"/>${drawRibs(12, 22)}<path d="M3 10h172v3H3zM3 29h2v19H3zM173 29h2v19h-2z" fill="#77756E"/>`,
  tank: () =>
    '<rect x="5" y="17" width="168" height="31" rx="15" fill="#23282B"/><path d="M80 11h18v8H80z" fill="#23282B"/><rect x="18" y="22" width="142" height="3" rx="1.5" fill="#FFF" fill-opacity=".25"/>',
  coach: () =>
    `<rect x="1" y="7" width="176" height="43" rx="5" fill="#CDD3D8"/><path d="M1 27h176v6H1z" fill="#1F4E8C"/><path d="M1 25h176v1H1z" fill="#D8352A"/><path d="${repeatShape(10, (index) => `M${11 + index * 16} 15h12v7h-12z`)}" fill="#2B3A48"/>`,
} satisfies Record<string, (pickColor: () => string) => string>;

export interface Train {
  /** The paint of each unit on the head end, the leader first. */
  readonly locomotiveColors: readonly string[];
  readonly trainType: string | null;
}

function getCarBodies(
  trainType: string | null
): readonly ((pickColor: () => string) => string)[] {
  const { container, boxcar, hopper, tank, coach } = CAR_BODIES;
  if (trainType === 'passenger') return [coach];
  if (trainType === 'intermodal') return [container];
  return [boxcar, hopper, tank, container];
}

/** Draws the train heading left, with its front at x = 0. */
export function drawTrain({ random, palette }: Canvas, train: Train): string {
  const locomotives = train.locomotiveColors.map((color, index) =>
    positionShape(`<g color="${color}">${LOCOMOTIVE}</g>`, {
      x: index * LOCOMOTIVE_LENGTH,
      y: 0,
    })
  );
  const cars = repeatShape(CAR_COUNT, (index) => {
    const drawBody = random.pickItem(getCarBodies(train.trainType));
    return positionShape(
      UNDERFRAME + drawBody(() => random.pickItem(FREIGHT_COLORS)),
      { x: locomotives.length * LOCOMOTIVE_LENGTH + index * CAR_LENGTH, y: 0 }
    );
  });
  const headlight = `<linearGradient id="beam"><stop stop-color="#FFF3B8" stop-opacity="0"/><stop offset="1" stop-color="#FFF3B8" stop-opacity=".85"/></linearGradient>
    <g fill-opacity="${palette.darkness}"><path d="M9 30L-110 12v48L9 32z" fill="url(#beam)"/><circle cx="9" cy="31" r="4" fill="#FFF9DC" fill-opacity=".8"/></g>`;
  return cars + locomotives.join('') + headlight;
}
