import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
} from 'react';

import { MAX_CHROME_FONT_SCALE, MAX_FONT_SCALE } from './tokens';

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the scale of all text in a bar or banner that does not scroll. */
export function ChromeFontScale({ children }: PropsWithChildren): ReactNode {
  return (
    <FontScaleLimitContext value={MAX_CHROME_FONT_SCALE}>
      {children}
    </FontScaleLimitContext>
  );
}

export function useFontScaleLimit(): number {
  return use(FontScaleLimitContext);
}
