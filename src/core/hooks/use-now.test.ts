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

test('gives a component that mounts later the same time as an earlier one', async () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T12:00:00Z') });
  const earlierHook = await renderHook(useNow);
  await act(() => jest.advanceTimersByTime(40_000));

  const laterHook = await renderHook(useNow);

  expect([earlierHook.result.current, laterHook.result.current]).toEqual([
    new Date('2026-05-01T12:00:30Z'),
    new Date('2026-05-01T12:00:30Z'),
  ]);
});

test('reads the time again after every component has unmounted', async () => {
  jest.useFakeTimers({ now: new Date('2026-05-01T12:00:00Z') });
  const { unmount } = await renderHook(useNow);
  await unmount();
  jest.setSystemTime(new Date('2026-05-01T15:00:00Z'));

  const { result } = await renderHook(useNow);

  expect(result.current).toEqual(new Date('2026-05-01T15:00:00Z'));
});
