import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useFormatHandle } from './use-format-handle';

test.each([
  ['notch_eight', 1, '@notch_eight'],
  ['notch_eight', 2, '@notch_\u200Beight'],
  ['pennsylvania_railfan', 1, '@pennsylvania_\u200Brailfan'],
])('formats %s at font scale %d', async (handle, fontScale, expectedText) => {
  jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  const { result } = await renderHook(useFormatHandle);

  expect(result.current(handle)).toBe(expectedText);
});
