import type { TextStyle } from 'react-native';

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof SPACING;

export const RADII = {
  chip: 7,
  field: 14,
  card: 18,
  sheet: 26,
  full: 999,
} as const;

export const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  thumbnail: 68,
  reportingMarkWidth: 54,
  reportingMarkHeight: 30,
  /** How far the tab bar's Log button rises above the bar. */
  tabButtonOverhang: 12,
} as const;

export const DURATIONS_MS = { short: 150, medium: 300, pulse: 900 } as const;

export const SHADOWS = {
  floating: '0px 1px 2px rgba(0, 0, 0, 0.08), 0px 6px 18px rgba(0, 0, 0, 0.1)',
  raised: '0px 1px 3px rgba(0, 0, 0, 0.14)',
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.9,
  },
  headline: {
    fontFamily: FONTS.bold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.5,
  },
  sectionTitle: {
    fontFamily: FONTS.bold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.3,
  },
  button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  calloutStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  number: {
    fontFamily: FONTS.bold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** The largest text scale for labels in fixed-size chrome, such as the tab bar. */
export const MAX_CHROME_FONT_SCALE = 1.3;
