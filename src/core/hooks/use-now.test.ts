import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useNow } from './use-now';

afterEach(() => jest.useRealTimers());

test('updates on a return to the foreground, before its timer fires', async () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T12:00:00Z') });
  const { result } = await renderHook(useNow);
  await act(() => focusManager.setFocused(false));

  jest.setSystemTime(new Date('2026-05-01T15:00:00Z'));
  await act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(new Date('2026-05-01T15:00:00Z'));
});
