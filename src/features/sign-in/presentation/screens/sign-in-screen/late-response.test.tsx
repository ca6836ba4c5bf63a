import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { completeSignIn, SIGN_IN_HANDLERS } from '@/test/sign-in';

import { SignInScreen } from '.';

test("a late verification does not replace another account's session", async () => {
  const response = Promise.withResolvers();
  const app = await renderScreen(SignInScreen, {
    route: 'sign-in',
    url: '/sign-in',
    Background: AccountScreen,
    api: { ...SIGN_IN_HANDLERS, verifyEmailCode: () => response.promise },
  });
  await completeSignIn();
  await pressButton('Switch');

  response.resolve(SIGN_IN_HANDLERS.verifyEmailCode());
  await app.advanceTime(100);

  expect(screen.getByText('second sees nothing')).toBeOnTheScreen();
});
