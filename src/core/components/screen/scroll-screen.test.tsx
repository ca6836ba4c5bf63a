import { act, fireEvent, screen } from '@testing-library/react-native';

import { getElementWithProp } from '@/test/elements';
import { mockOpenKeyboard } from '@/test/keyboard';
import { emitLayout } from '@/test/layout';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { ToastScreen } from '@/test/toast-screen';

import { SPACING } from '../../theme/tokens';

const FOOTER_HEIGHT = 77;
const TOAST_HEIGHT = 56;
const TOAST_TOP_OFFSET = FOOTER_HEIGHT + SPACING.lg + TOAST_HEIGHT;

function getScrollView() {
  return getElementWithProp('bottomOffset');
}

function getBottomOffset(): number {
  return getScrollView().props.bottomOffset;
}

async function openToast(): Promise<void> {
  await pressButton('Save');
  await emitLayout('snackbar', { height: TOAST_HEIGHT });
}

beforeEach(async () => {
  mockOpenKeyboard();
  await renderScreen(ToastScreen);
  await emitLayout('footer', { height: FOOTER_HEIGHT });
});

test('the focused input stays above a toast', async () => {
  await openToast();

  expect(getBottomOffset()).toBeGreaterThan(TOAST_TOP_OFFSET);
});

test('the focused input stays above a footer that an error banner enlarges', async () => {
  await emitLayout('footer', { height: 137 });

  expect(getBottomOffset()).toBeGreaterThan(137);
});

test('a new toast does not scroll a dragged form back to its focused input', async () => {
  const bottomOffset = getBottomOffset();
  await fireEvent(getScrollView(), 'scrollBeginDrag');

  await openToast();

  expect(getBottomOffset()).toBe(bottomOffset);
});

test('an expiring toast does not scroll a dragged form back to its focused input', async () => {
  await openToast();
  const bottomOffset = getBottomOffset();
  await fireEvent(getScrollView(), 'scrollBeginDrag');

  await act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByTestId('snackbar')).toBeNull();
  expect(getBottomOffset()).toBe(bottomOffset);
});

test('an input that is focused after a drag stays above a toast', async () => {
  await fireEvent(getScrollView(), 'scrollBeginDrag');
  await openToast();

  await fireEvent(getScrollView(), 'focus');

  expect(getBottomOffset()).toBeGreaterThan(TOAST_TOP_OFFSET);
});
