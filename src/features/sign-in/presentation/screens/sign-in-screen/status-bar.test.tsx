import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';
import { mockTopInset } from '@/test/window';

import { SignInScreen } from '.';

beforeEach(() => mockTopInset(59));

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
