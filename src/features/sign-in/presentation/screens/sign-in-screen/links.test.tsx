import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AccountGate } from '@/features/auth/presentation/components/account-gate';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { SignInScreen } from '.';

async function renderHandleStep() {
  const user = createCurrentUser({ handle: null });
  const app = await renderScreen(SignInScreen, {
    route: 'sign-in',
    Background: AccountGate,
    user,
    api: { updateCurrentUser: ({ body }) => ({ ...user, ...body }) },
  });
  await screen.findByText('Pick your handle');
  return app;
}

test('a link to the map does not sign a new account out', async () => {
  const app = await renderHandleStep();

  await act(() => router.dismissTo('/'));
  await app.advanceTime(100);

  expect(screen.getByText('Pick your handle')).toBeOnTheScreen();
});

test('a link during the handle step does not repeat the home step', async () => {
  const app = await renderHandleStep();
  await act(() => router.navigate('/sighting/a'));
  await fireEvent.changeText(await screen.findByLabelText('Handle'), 'casey');
  await pressButton('Agree and continue');
  await pressButton('Skip');

  await act(() => router.back());

  expect(app.getPathname()).toBe('/');
});
