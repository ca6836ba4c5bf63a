import { createContext, use } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  readonly scheme: 'light' | 'dark';
  readonly colors: Colors;
}

export const THEMES = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
} as const satisfies Record<Theme['scheme'], Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
