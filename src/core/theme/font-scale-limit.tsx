import { clamp } from 'es-toolkit';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from './tokens';

const MIN_WINDOW_WIDTH = 320;

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the scale of all text in a bar or banner that does not scroll. */
export function ChromeFontScale({
  limit = MAX_CHROME_FONT_SCALE,
  children,
}: PropsWithChildren<{ readonly limit?: number }>): ReactNode {
  return (
    <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>
  );
}

/** The largest scale at which a top bar laid out for 320 points fits the window. */
export function useBarFontScaleLimit(): number {
  const { width } = useWindowDimensions();
  return clamp(width / MIN_WINDOW_WIDTH, 1, MAX_CHROME_FONT_SCALE);
}

export function useFontScaleLimit(): number {
  return use(FontScaleLimitContext);
}

/** The system's font scale, capped at the enclosing limit. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(fontScale, useFontScaleLimit());
}
