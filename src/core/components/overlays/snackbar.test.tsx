import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { emitLayout } from '@/test/layout';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { ToastScreen } from '@/test/toast-screen';

beforeEach(async () => {
  await renderScreen(ToastScreen);
  await emitLayout('footer', { height: 77 });
  await pressButton('Save');
});

test('a toast shows above the footer', () => {
  expect(screen.getByTestId('snackbar')).toHaveStyle({ marginBottom: 93 });
});

test('a toast ignores the footer of an unfocused screen', async () => {
  await act(() => router.push('/other'));

  expect(screen.getByTestId('snackbar')).toHaveStyle({ marginBottom: 16 });
});
