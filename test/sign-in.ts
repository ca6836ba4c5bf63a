import { fireEvent, screen } from '@testing-library/react-native';

import { SignInScreen } from '@/features/sign-in/presentation/screens/sign-in-screen';

import { pressButton } from './press';
import { createCurrentUser } from './users';

/** The `routes` and the `api` handlers that an email sign-in needs. */
export const SIGN_IN_ROUTES = { 'sign-in': SignInScreen };
export const SIGN_IN_HANDLERS = {
  sendEmailCode: () => undefined,
  verifyEmailCode: () => ({ token: 'token', user: createCurrentUser() }),
};

export const EMAIL = 'casey@example.com';

export async function submitEmail(email = EMAIL) {
  await fireEvent.changeText(
    await screen.findByLabelText('Email address'),
    email
  );
  await pressButton('Email me a code');
}

/** Submits an email address and then `code` on the open sign-in screen. */
export async function completeSignIn(code = '481516') {
  await submitEmail();
  await fireEvent.changeText(
    await screen.findByLabelText('Sign-in code'),
    code
  );
}
