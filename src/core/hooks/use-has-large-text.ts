import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '../theme/tokens';

/** True when text is too large for two columns of it to share a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
