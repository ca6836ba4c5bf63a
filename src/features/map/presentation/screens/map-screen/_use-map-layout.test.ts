import { act, renderHook } from '@testing-library/react-native';

import { mockTopInset, mockWindow } from '@/test/window';

import { useMapLayout } from './_use-map-layout';

beforeEach(() => mockTopInset(20));

test.each([
  ['below the top controls', 112, 132],
  ['over top controls that leave no room for the half sheet', 300, 318],
])(
  'the expanded sheet ends %s',
  async (_name, controlsHeight, expectedInset) => {
    mockWindow({ width: 320, height: 568, fontScale: 2 });
    const { result } = await renderHook(useMapLayout);

    await act(() => result.current.setTopControlsHeight(controlsHeight));

    expect(result.current.sheetTopInset).toBe(expectedInset);
  }
);

test('the half sheet leaves room for the locate button below a banner', async () => {
  mockWindow({ width: 320, height: 568, fontScale: 2 });
  const { result } = await renderHook(useMapLayout);

  await act(() => result.current.setTopControlsHeight(180));

  expect(result.current.sheetHeights.half).toBe(208);
});
