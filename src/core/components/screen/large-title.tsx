import type { PropsWithChildren, ReactNode } from 'react';

import { MAX_CHROME_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../text';

export function LargeTitle({ children }: PropsWithChildren): ReactNode {
  return (
    <Text
      role="heading"
      variant="largeTitle"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {children}
    </Text>
  );
}
