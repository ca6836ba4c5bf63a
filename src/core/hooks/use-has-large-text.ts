import { useFontScale } from '../theme/font-scale-limit';
import { MAX_CHROME_FONT_SCALE } from '../theme/tokens';

/** True when text is too large for two columns of it to share a row. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_CHROME_FONT_SCALE;
}
