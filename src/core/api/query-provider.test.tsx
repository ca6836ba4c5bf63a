import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render-screen';

test('a launch removes the cache file of version 0.2', async () => {
  const services = createFakeServices();
  services.files.contents.set('query-cache.json', '{}');

  const app = await renderScreen(() => null, { services });
  await app.advanceTime(100);

  expect([...services.files.contents.keys()]).toEqual([]);
});

test('a root that unmounted in the background remounts in the foreground', async () => {
  const app = await renderScreen(() => null);
  await app.advanceTime(100);
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(() => calls.forEach(([, listener]) => listener('background')));
  await app.unmount();

  await renderScreen(() => null);

  expect(focusManager.isFocused()).toBe(true);
});
