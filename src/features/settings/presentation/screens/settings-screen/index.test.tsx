import { screen, waitFor } from '@testing-library/react-native';

import { AccountSync } from '@/features/auth/presentation/components/account-sync';
import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton, pressControl } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser, waitForSavedChange } from '@/test/users';

import { SettingsScreen } from '.';

const user = createCurrentUser();

function renderSettings(options) {
  return renderScreen(SettingsScreen, {
    route: 'settings',
    url: '/settings',
    Background: AccountSync,
    api: { updateCurrentUser: ({ body }) => ({ ...user, ...body }) },
    ...options,
  });
}

describe('theme', () => {
  test('a guest can choose it', async () => {
    const { services } = await renderSettings();
    await pressControl('radio', 'Dark');
    expect(services.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test("the account's theme applies to this device", async () => {
    await renderSettings({ user: { ...user, theme: 'dark' } });
    expect(
      await screen.findByRole('radio', { name: 'Dark', checked: true })
    ).toBeOnTheScreen();
  });

  test('a choice made offline is saved on reconnection', async () => {
    const app = await renderSettings({ user });
    await screen.findByText('@railfan');
    await app.setOnline(false);
    await pressControl('radio', 'Dark');
    await app.setOnline(true);
    await waitForSavedChange(app.api, { theme: 'dark' });
  });

  test('an unsaved choice survives a restart', async () => {
    const api = {
      updateCurrentUser: () => throwApiError(500, 'internal_error'),
    };
    const { services, unmount } = await renderSettings({ user, api });
    await pressControl('radio', 'Dark');
    await unmount();

    await renderSettings({ user, api, services });

    await screen.findByText('@railfan');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('You’re signed out.');
  }

  test('warns about pending sightings', async () => {
    await storeOutboxItems([createValidDraft()]);
    await renderSettings({ user });
    await pressButton('Sign out');
    expect(
      await screen.findByText('1 sighting not sent yet')
    ).toBeOnTheScreen();
  });

  test('ends the session on the server', async () => {
    const { api } = await renderSettings({ user });
    await signOut();
    await waitFor(() => expect(api.getInputs('endSession')).toHaveLength(1));
  });

  test('ends the session on reconnection after an offline sign-out', async () => {
    const { api, setOnline } = await renderSettings({ user });
    await screen.findByText('@railfan');
    await setOnline(false);
    await signOut();
    expect(api.getInputs('endSession')).toHaveLength(0);

    await setOnline(true);

    await waitFor(() => expect(api.getInputs('endSession')).toHaveLength(1));
  });

  test('removes the token when the server is unreachable', async () => {
    const { services } = await renderSettings({
      user,
      api: { endSession: () => throwApiError(null, 'network_error') },
    });
    await signOut();
    expect(await services.secureStorage.getItem('session')).toBeNull();
  });
});

test.each([
  ['Community rules', '/legal/rules'],
  ['Privacy notice', '/legal/privacy'],
  ['Data credits', '/legal/credits'],
  ['Contact', '/legal/contact'],
])('a guest can open "%s"', async (name, expectedPath) => {
  const app = await renderSettings();
  await pressButton(name);
  expect(app.getPathname()).toBe(expectedPath);
});

test('a restart fetches the account again, however recent the stored one is', async () => {
  const { services, unmount, advanceTime } = await renderSettings({ user });
  await screen.findByText('@railfan');
  await advanceTime(3000);
  await unmount();

  await renderSettings({ user: { ...user, handle: 'renamed' }, services });

  expect(await screen.findByText('@renamed')).toBeOnTheScreen();
});
