export const LIGHT_COLORS = {
  background: '#F5F6F4',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.82)',
  surfaceRaised: '#FFFFFF',
  surfaceFloating: '#FFFFFF',
  field: '#ECEFEB',
  border: '#E1E5E0',
  text: '#111815',
  textSecondary: '#5B6660',
  primary: '#0B7A4B',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1F3E9',
  error: '#C4281C',
  errorTint: '#FDEAE7',
  warning: '#8A5A00',
  warningTint: '#FFF1CC',
  blue: '#0B62D6',
  blueTint: '#E0ECFC',
  pink: '#B8237F',
  pinkTint: '#FAE3F1',
  pinFresh: '#0E9F5B',
  pinRecent: '#C77700',
  pinOld: '#6B7785',
  trackMain: '#66737F',
  trackOther: '#B3B9BC',
  mapLand: '#F3F1EA',
  mapWater: '#CFE3EC',
  skyTop: '#BBD9EE',
  skyBottom: '#E6EFEF',
  numberBoard: '#14181A',
  numberBoardBorder: 'transparent',
  scrim: 'rgba(8, 12, 10, 0.5)',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0E1211',
  surface: '#171C1A',
  surfaceTranslucent: 'rgba(34, 41, 39, 0.86)',
  surfaceRaised: '#343D39',
  surfaceFloating: '#222927',
  field: '#222927',
  border: '#2A322F',
  text: '#F1F5F2',
  textSecondary: '#9AA7A0',
  primary: '#3DD68C',
  onPrimary: '#06130C',
  primaryTint: '#14301F',
  error: '#FF7A6E',
  errorTint: '#3A1A17',
  warning: '#FFD66B',
  warningTint: '#3A2E0E',
  blue: '#7DB4FF',
  blueTint: '#14273F',
  pink: '#FF8FCF',
  pinkTint: '#3A1730',
  pinFresh: '#22B873',
  pinRecent: '#E0941A',
  pinOld: '#7D8A99',
  trackMain: '#73838F',
  trackOther: '#39444B',
  mapLand: '#161C1B',
  mapWater: '#0B1720',
  skyTop: '#14273F',
  skyBottom: '#B4C6D0',
  numberBoard: '#060808',
  numberBoardBorder: '#39423E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColorPair = Record<'foreground' | 'background', ColorName>;

/** Foreground and background pairs for tags, banners and icon circles. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  blue: { foreground: 'blue', background: 'blueTint' },
  pink: { foreground: 'pink', background: 'pinkTint' },
  neutral: { foreground: 'textSecondary', background: 'field' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** Each has a contrast of at least 4.5:1 with white. */
export const AVATAR_COLORS = [
  '#6D4AE8',
  '#0B7A4B',
  '#0B62D6',
  '#B8237F',
  '#B4530A',
  '#0A7285',
] as const;

/** For a railroad that has no colour in the catalog. */
export const DEFAULT_RAILROAD_COLOR = '#55626D';

/** Stands in for a black livery. */
export const BLACK_LIVERY_COLOR = '#363D42';

/** The gradients of earned badges, and the highlight around each. */
export const MEDAL_COLORS = {
  green: ['#22B873', '#0B7A4B'],
  gold: ['#F0AC2F', '#C77700'],
  blue: ['#4C9AFF', '#0B55BA'],
  violet: ['#9B7CFF', '#5B38D6'],
  rim: 'rgba(255, 255, 255, 0.3)',
} as const;
