export interface Palette {
  /** From the zenith to the horizon. */
  readonly sky: readonly [string, string, string];
  readonly sun: { readonly color: string; readonly y: number } | null;
  readonly cloud: string;
  readonly farRidge: string;
  readonly nearRidge: string;
  readonly foliage: string;
  readonly building: string;
  /** From the horizon to the camera. */
  readonly ground: readonly [string, string];
  readonly ballast: string;
  /** From 0 by day to 1 at night: the strength of headlights and stars. */
  readonly darkness: number;
  readonly isSnowing?: boolean;
}

const NOON: Palette = {
  sky: ['#2F7FD0', '#7DBBEC', '#DCEFF8'],
  sun: null,
  cloud: '#FFFFFF',
  farRidge: '#A5C6D8',
  nearRidge: '#86B3A2',
  foliage: '#4A8A5C',
  building: '#EDF0EC',
  ground: ['#A9C96B', '#4F8C3E'],
  ballast: '#A39C91',
  darkness: 0,
};

const SUNRISE: Palette = {
  sky: ['#6C8FCB', '#E9B7C0', '#FFE6B8'],
  sun: { color: '#FFF6D9', y: 300 },
  cloud: '#FFE9DF',
  farRidge: '#C8B1C6',
  nearRidge: '#A39DBA',
  foliage: '#6C8095',
  building: '#8D8CAB',
  ground: ['#B8BD8C', '#587458'],
  ballast: '#978C92',
  darkness: 0.3,
};

const AFTERNOON: Palette = {
  sky: ['#3E93B8', '#A8D5D3', '#FBEBBE'],
  sun: { color: '#FFFBE6', y: 170 },
  cloud: '#FFF8E8',
  farRidge: '#C2CDB8',
  nearRidge: '#B0B787',
  foliage: '#7D9150',
  building: '#F6EBD3',
  ground: ['#EBCB6E', '#BE8A32'],
  ballast: '#A5947D',
  darkness: 0,
};

const SUNSET: Palette = {
  sky: ['#4B3E86', '#EA7A66', '#FFD27F'],
  sun: { color: '#FFF0C2', y: 320 },
  cloud: '#FFC0A0',
  farRidge: '#E0917C',
  nearRidge: '#B86E78',
  foliage: '#7F4F6B',
  building: '#8A5470',
  ground: ['#A06A58', '#47334A'],
  ballast: '#80636A',
  darkness: 0.55,
};

const TWILIGHT: Palette = {
  sky: ['#101C45', '#33549A', '#9FB4DC'],
  sun: { color: '#F2F5FF', y: 150 },
  cloud: '#5873B3',
  farRidge: '#6C85BD',
  nearRidge: '#5169A3',
  foliage: '#374D82',
  building: '#3D528A',
  ground: ['#39507C', '#18254A'],
  ballast: '#57638A',
  darkness: 1,
};

const AUTUMN: Palette = {
  ...NOON,
  sky: ['#4A90CF', '#A5CDEA', '#F3F1E2'],
  farRidge: '#BCC3CC',
  nearRidge: '#CFA773',
  foliage: '#C8692F',
  ground: ['#CDB865', '#8B7F38'],
};

const SNOW: Palette = {
  sky: ['#8DA6C2', '#C3D2E1', '#EEF2F6'],
  sun: null,
  cloud: '#E9EFF5',
  farRidge: '#CBD7E4',
  nearRidge: '#AEC0D2',
  foliage: '#6A8794',
  building: '#96A9BC',
  ground: ['#FBFDFF', '#CFDEEE'],
  ballast: '#C2CAD4',
  darkness: 0.35,
  isSnowing: true,
};

const DESERT_NOON: Palette = {
  ...NOON,
  farRidge: '#DDB8A6',
  nearRidge: '#CD8A62',
  foliage: '#7F9463',
  ground: ['#EED3A0', '#CF9A5E'],
};

export const DESERT_PALETTES = [DESERT_NOON, DESERT_NOON, SUNSET, TWILIGHT];

export const TEMPERATE_PALETTES = [
  NOON,
  NOON,
  SUNRISE,
  AFTERNOON,
  AUTUMN,
  SUNSET,
  TWILIGHT,
  SNOW,
];
