import type { ViewProps } from 'react-native';

/** An `onLayout` that ignores the height 0 of a screen under another one. */
export function createHeightListener(
  onHeightChange: (height: number) => void
): ViewProps['onLayout'] {
  return ({ nativeEvent: { layout } }) => {
    if (layout.height > 0) onHeightChange(layout.height);
  };
}
