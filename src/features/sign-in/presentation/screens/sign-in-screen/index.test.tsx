import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { err, ok } from 'neverthrow';
import { AccessibilityInfo } from 'react-native';

import { neverRespond, throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import {
  completeSignIn,
  EMAIL,
  SIGN_IN_HANDLERS,
  submitEmail,
} from '@/test/sign-in';

import { SignInScreen } from '.';

function renderSignIn({ api, ...options } = {}) {
  return renderScreen(SignInScreen, {
    route: 'sign-in',
    url: '/sign-in',
    api: {
      ...SIGN_IN_HANDLERS,
      listSignInProviders: () => ({ providers: ['google'] }),
      ...api,
    },
    ...options,
  });
}

test.each(['Close', 'Look around first'])(
  '%s returns a guest to the app',
  async (name) => {
    const app = await renderSignIn();
    await pressButton(name);
    expect(app.getPathname()).toBe('/');
  }
);

test.each([
  ['Community rules', '/legal/rules'],
  ['Privacy notice', '/legal/privacy'],
  ['Data credits', '/legal/credits'],
  ['Contact', '/legal/contact'],
])('%s opens %s', async (name, expectedPath) => {
  const app = await renderSignIn();
  await pressControl('link', name);
  expect(app.getPathname()).toBe(expectedPath);
});

describe('email', () => {
  test('an invalid address gets an inline error', async () => {
    await renderSignIn();
    await submitEmail('casey');
    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('an unreachable server offers a retry', async () => {
    const { api } = await renderSignIn({
      api: { sendEmailCode: () => throwApiError(null, 'network_error') },
    });
    await submitEmail();
    await screen.findByText(/Can’t reach Rollby/);
    api.handlers.sendEmailCode = () => undefined;
    await pressButton('Try again');
    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('the send key requests no second code during a request', async () => {
    const app = await renderSignIn({ api: { sendEmailCode: neverRespond } });
    await submitEmail();
    await app.advanceTime(100);
    await fireEvent(screen.getByLabelText('Email address'), 'submitEditing');
    await app.advanceTime(100);
    expect(app.api.getInputs('sendEmailCode')).toHaveLength(1);
  });

  test('going back from the code keeps the address', async () => {
    await renderSignIn();
    await submitEmail();
    await pressButton('Use a different email');
    expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(
      EMAIL
    );
  });
});

describe('code', () => {
  test('the input keeps the caret that the paste menu requires', async () => {
    await renderSignIn();
    await submitEmail();
    expect(await screen.findByLabelText('Sign-in code')).not.toHaveProp(
      'caretHidden',
      true
    );
  });

  test('the caret stays after the last digit', async () => {
    await renderSignIn();
    await submitEmail();
    const input = await screen.findByLabelText('Sign-in code');
    await fireEvent.changeText(input, '481');
    expect(input).toHaveProp('selection', { start: 3, end: 3 });
  });

  test('a pasted code is sent as its digits', async () => {
    const { api } = await renderSignIn();
    await completeSignIn(' 481 516 ');
    await waitFor(() =>
      expect(api.getInputs('verifyEmailCode')).toEqual([
        { body: { email: EMAIL, code: '481516' } },
      ])
    );
  });

  test.each([
    ['appended by a paste', '48481 516'],
    ['set by autofill', '481516'],
  ])('a whole code %s replaces the typed digits', async (_source, text) => {
    const { api } = await renderSignIn();
    await completeSignIn('48');
    await fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
    await waitFor(() =>
      expect(api.getInputs('verifyEmailCode')).toEqual([
        { body: { email: EMAIL, code: '481516' } },
      ])
    );
  });

  test('a returning user leaves the screen without further steps', async () => {
    const app = await renderSignIn();
    await completeSignIn();
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test.each([
    ['code_incorrect', /isn’t right/],
    ['code_expired', /has expired/],
    ['code_attempts_exceeded', /Too many wrong tries/],
  ])('%s is explained inline', async (code, message) => {
    await renderSignIn({
      api: { verifyEmailCode: () => throwApiError(400, code) },
    });
    await completeSignIn();
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a timeout can be retried without typing the code again', async () => {
    const app = await renderSignIn({
      api: { verifyEmailCode: () => throwApiError(null, 'timeout') },
    });
    await completeSignIn();
    await screen.findByText(/took too long/);
    await pressButton('Try again');
    expect(app.api.getInputs('verifyEmailCode')[1].body.code).toBe('481516');
  });

  test('a new code can be sent after 30 seconds', async () => {
    const app = await renderSignIn();
    await submitEmail();
    await screen.findByText(/resend in 30 s/);
    await app.advanceTime(30_000);
    await pressButton('Send a new code');
    expect(
      await screen.findByText('A new code is on its way.')
    ).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  function renderWithProviders(result) {
    const socialSignInProviders = ['apple', 'google'].map((name) => ({
      name,
      requestCredential: async () => result,
    }));
    return renderSignIn({
      services: createFakeServices({ socialSignInProviders }),
      api: { verifySocialCredential: SIGN_IN_HANDLERS.verifyEmailCode },
    });
  }

  test('a provider that the server lacks has no button', async () => {
    await renderWithProviders();
    await screen.findByText('Continue with Google');
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  test('a verified credential signs in', async () => {
    const app = await renderWithProviders(ok({ idToken: 'id-token' }));
    await pressButton('Continue with Google');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test('cancelling shows no error', async () => {
    await renderWithProviders(err('cancelled'));
    await pressButton('Continue with Google');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a provider failure is explained inline', async () => {
    await renderWithProviders(err('unavailable'));
    await pressButton('Continue with Google');
    expect(await screen.findByText(/didn’t work/)).toBeOnTheScreen();
  });
});

test('announces the code step', async () => {
  await renderSignIn();
  await submitEmail();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Check your email'
    )
  );
});
