import { getElementWithProp } from '@/test/elements';
import { renderApp } from '@/test/render-screen';

// jest-expo simulates Expo Go.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

test.each([
  ['/', 'dark'],
  ['/sighting/1/photos', 'light'],
])('at %s, the native screen has a %s status bar', async (url, style) => {
  const app = await renderApp({ url });
  await app.advanceTime(100);

  expect(getElementWithProp('statusBarStyle').props.statusBarStyle).toBe(style);
});
