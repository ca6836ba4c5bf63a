import type { ReactNode } from 'react';

import { Text } from '@/core/components/text';
import { useHasLargeText } from '@/core/hooks/use-has-large-text';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';

const MAX_TITLE_HANDLE_LENGTH = 14;
const MIN_FONT_SCALE = 0.6;

/** A handle has no spaces to wrap at, so it shrinks to fit beside the avatar. */
export function ProfileHandle({
  handle,
}: {
  readonly handle: string;
}): ReactNode {
  const isCompact =
    useIsNarrowLayout() || handle.length > MAX_TITLE_HANDLE_LENGTH;
  const hasLargeText = useHasLargeText();
  return (
    <Text
      role="heading"
      variant={isCompact ? 'button' : 'title'}
      numberOfLines={hasLargeText ? 2 : 1}
      adjustsFontSizeToFit
      minimumFontScale={MIN_FONT_SCALE}
    >
      @{handle}
    </Text>
  );
}
