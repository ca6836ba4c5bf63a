import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';

import { RecoveryScreen } from './recovery-screen';

jest.mock('expo-status-bar', () => ({ StatusBar: jest.fn(() => null) }));

const error = new Error('Render failed');

test('reports the error', async () => {
  const app = await renderScreen(() => (
    <RecoveryScreen error={error} retry={jest.fn()} />
  ));
  await screen.findByText('Rollby derailed');

  expect(app.services.reportError).toHaveBeenCalledWith(error);
});

test('renders the app again on request', async () => {
  const retry = jest.fn();
  await renderScreen(() => <RecoveryScreen error={error} retry={retry} />);

  await pressButton('Try again');

  expect(retry).toHaveBeenCalledTimes(1);
});

test('has dark status bar icons in the light theme', async () => {
  await renderScreen(() => <RecoveryScreen error={error} retry={jest.fn()} />);
  await screen.findByText('Rollby derailed');

  expect(jest.mocked(StatusBar).mock.lastCall?.[0]).toEqual({ style: 'dark' });
});
