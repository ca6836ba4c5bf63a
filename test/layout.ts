import { fireEvent, screen } from '@testing-library/react-native';
import type { LayoutRectangle } from 'react-native';

/** Waits for the element, then calls its `onLayout`. The test renderer never does. */
export async function emitLayout(
  testId: string,
  layout: Partial<LayoutRectangle>
) {
  await fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout },
  });
}
