import { type ReactNode, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TEXT_STYLES } from '../../theme/tokens';
import { LargeTitle } from './large-title';
import type { ScreenProps } from './screen';

export interface ScrollFrameProps extends ScreenProps {
  /** For content with a heading of its own: the bar shows `title` on scroll. */
  readonly hidesLargeTitle?: boolean;
}

interface ScrollFrame {
  readonly barTitle: string | undefined;
  readonly largeTitle: ReactNode;
  readonly paddingBottom: number;
  readonly onScroll: ScrollViewProps['onScroll'];
}

/** A pushed screen's large title scrolls away, and the top bar then shows it. */
export function useScrollFrame({
  title,
  kind = 'pushed',
  toolbar,
  footer,
  hidesLargeTitle,
}: ScrollFrameProps): ScrollFrame {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isTitleInContent = kind === 'pushed' && !toolbar;
  const reachesScreenEdge = kind !== 'tab' && !footer;
  return {
    barTitle: isTitleInContent && !isScrolled ? undefined : title,
    largeTitle: isTitleInContent && !hidesLargeTitle && title !== undefined && (
      <LargeTitle>{title}</LargeTitle>
    ),
    paddingBottom: SPACING.xl + (reachesScreenEdge ? insets.bottom : 0),
    onScroll: ({ nativeEvent }) =>
      setIsScrolled(
        nativeEvent.contentOffset.y > TEXT_STYLES.largeTitle.lineHeight
      ),
  };
}
