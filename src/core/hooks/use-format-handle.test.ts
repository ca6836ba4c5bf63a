import { renderHook } from '@testing-library/react-native';

import { mockWindow } from '@/test/window';

import { useFormatHandle } from './use-format-handle';

test.each([
  ['notch_eight', 1, '@notch_eight'],
  ['notch_eight', 2, '@notch_\u200Beight'],
  ['pennsylvania_railfan', 1, '@pennsylvania_\u200Brailfan'],
])('formats %s at font scale %d', async (handle, fontScale, expectedText) => {
  mockWindow({ fontScale });

  const { result } = await renderHook(useFormatHandle);

  expect(result.current(handle)).toBe(expectedText);
});
