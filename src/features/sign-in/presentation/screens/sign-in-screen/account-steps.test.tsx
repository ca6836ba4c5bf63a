import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { AccountSync } from '@/features/auth/presentation/components/account-sync';
import { getFocusedInputLabel } from '@/test/elements';
import { throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { SignInScreen } from '.';

/** Launches on the map, from which `AccountSync` opens the sign-in screen. */
function renderAccountSteps(values, api) {
  const user = createCurrentUser(values);
  return renderScreen(SignInScreen, {
    route: 'sign-in',
    Background: AccountSync,
    user,
    api: {
      updateCurrentUser: ({ body }) => ({ ...user, ...body }),
      cancelAccountDeletion: () => createCurrentUser(),
      ...api,
    },
  });
}

async function submitHandle(handle) {
  await fireEvent.changeText(await screen.findByLabelText('Handle'), handle);
  await pressButton('Agree and continue');
}

describe('an account without a handle', () => {
  test.each([
    ['ab', 'Use 3 to 20 characters.'],
    ['iron triangle', 'Use only letters, digits and underscores.'],
  ])('gets a validation error for %j', async (handle, message) => {
    await renderAccountSteps({ handle: null });
    await submitHandle(handle);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('gets an error for a taken handle', async () => {
    await renderAccountSteps(
      { handle: null },
      { updateCurrentUser: () => throwApiError(409, 'handle_taken') }
    );
    await submitHandle('casey');
    expect(await screen.findByText(/has that handle/)).toBeOnTheScreen();
  });

  test('is returned to the field of a taken handle', async () => {
    await renderAccountSteps(
      { handle: null },
      { updateCurrentUser: () => throwApiError(409, 'handle_taken') }
    );

    await submitHandle('casey');

    await waitFor(() => expect(getFocusedInputLabel()).toBe('Handle'));
  });

  test('may type the handle with its @', async () => {
    const { api } = await renderAccountSteps({ handle: null });
    await submitHandle(' @casey ');
    await screen.findByText('Where’s home?');
    expect(api.getInputs('updateCurrentUser')).toContainEqual({
      body: { handle: 'casey', theme: 'system' },
    });
  });

  test('may skip the home location', async () => {
    const app = await renderAccountSteps({ handle: null });
    await submitHandle('casey');
    await pressButton('Skip');
    expect(app.getPathname()).toBe('/');
  });

  test.each(['Be 13 or older', 'No trespassing', 'No abuse'])(
    'is shown the rule "%s"',
    async (rule) => {
      await renderAccountSteps({ handle: null });
      expect(await screen.findByText(rule)).toBeOnTheScreen();
    }
  );

  test('may read the rules first', async () => {
    const app = await renderAccountSteps({ handle: null });
    await pressButton('Read the community rules');
    expect(app.getPathname()).toBe('/legal/rules');
  });

  test('is signed out by the system back action', async () => {
    await renderAccountSteps({ handle: null });
    await screen.findByText('Pick your handle');
    await act(() => router.back());
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

test('a link to the map does not sign a new account out', async () => {
  const app = await renderAccountSteps({ handle: null });
  await screen.findByText('Pick your handle');

  await act(() => router.dismissTo('/'));
  await app.advanceTime(100);

  expect(screen.getByText('Pick your handle')).toBeOnTheScreen();
});

test('a link during the handle step does not repeat the home step', async () => {
  const app = await renderAccountSteps({ handle: null });
  await screen.findByText('Pick your handle');
  await act(() => router.navigate('/sighting/a'));
  await submitHandle('casey');
  await pressButton('Skip');

  await act(() => router.back());

  expect(app.getPathname()).toBe('/');
});

test('a restart right after the handle step does not repeat the setup', async () => {
  const app = await renderAccountSteps({ handle: null });
  await screen.findByText('Pick your handle');
  await app.advanceTime(5000);
  await app.unmount();

  const restartedApp = await renderScreen(SignInScreen, {
    route: 'sign-in',
    Background: AccountSync,
    user: createCurrentUser({ handle: 'casey' }),
    services: app.services,
  });
  await restartedApp.advanceTime(1000);

  expect(restartedApp.getPathname()).toBe('/');
});

describe('an account with a pending deletion', () => {
  const deletionRequestedAt = '2027-01-10T12:00:00.000Z';

  test('is shown the purge date', async () => {
    await renderAccountSteps({ deletionRequestedAt });
    expect(await screen.findByText(/Jan 24, 2027/)).toBeOnTheScreen();
  });

  test('returns to the app after cancelling', async () => {
    const app = await renderAccountSteps({ deletionRequestedAt });
    await pressButton('Keep my account');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  test('is not stored by a cancellation that ends after sign-out', async () => {
    const response = Promise.withResolvers();
    const app = await renderAccountSteps(
      { deletionRequestedAt },
      { cancelAccountDeletion: () => response.promise }
    );
    await pressButton('Keep my account');
    await act(() => router.back());
    await screen.findByLabelText('Email address');

    response.resolve(createCurrentUser());
    await app.advanceTime(5000);

    expect(await AsyncStorage.getItem('query-cache')).not.toContain(
      'railfan@example.com'
    );
  });

  test('is signed out when it continues with the deletion', async () => {
    await renderAccountSteps({ deletionRequestedAt });
    await pressButton('Continue with deletion');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

test('a suspended account may browse after the notice', async () => {
  const app = await renderAccountSteps({
    suspendedAt: '2027-01-10T12:00:00.000Z',
  });
  await pressButton('Keep browsing');
  await app.advanceTime(1000);
  expect(app.getPathname()).toBe('/');
});

test.each([
  [{ handle: null }, 'Pick your handle'],
  [{ suspendedAt: '2027-01-09T12:00:00.000Z' }, 'Your account is suspended'],
  [
    { deletionRequestedAt: '2027-01-09T12:00:00.000Z' },
    'Your account is set to be deleted',
  ],
])('announces the step of an account with %j', async (values, title) => {
  await renderAccountSteps(values);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      title
    )
  );
});

test('announces the home step', async () => {
  await renderAccountSteps({ handle: null });
  await submitHandle('casey');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Where’s home?'
    )
  );
});
