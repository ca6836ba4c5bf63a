import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';

import { SignInScreen } from '.';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));

test('the map extends below the status bar', async () => {
  await renderScreen(SignInScreen);

  await screen.findByTestId('welcome-step');

  expect(screen.queryByTestId('status-bar-backdrop')).toBeNull();
});

test('the status bar has a backdrop above scrolled content', async () => {
  await renderScreen(SignInScreen);

  await fireEvent.scroll(await screen.findByTestId('welcome-step'), {
    nativeEvent: { contentOffset: { y: 130 } },
  });

  expect(screen.getByTestId('status-bar-backdrop')).toHaveStyle({ height: 59 });
});
