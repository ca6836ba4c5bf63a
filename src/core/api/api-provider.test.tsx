import { screen, userEvent } from '@testing-library/react-native';

import { neverRespond, refuse } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { OfflineBanner } from '../components/banner';
import { Button } from '../components/button';
import { Text } from '../components/text';
import { useSession } from '../session/session-context';
import { useApiQuery } from './use-api-query';

function AccountScreen() {
  const { accountId, startSession } = useSession();
  const { data } = useApiQuery('getCurrentUser', {});
  return (
    <>
      <OfflineBanner />
      <Text>{`${accountId} sees ${data?.handle ?? 'nothing'}`}</Text>
      <Button
        label="Switch"
        requiresNetwork
        onPress={() => startSession({ token: 'other', userId: 'second' })}
      />
    </>
  );
}

const user = createCurrentUser({ id: 'first' });

test('another account does not see the previous account’s responses', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  app.api.handlers.getCurrentUser = neverRespond;

  await userEvent.press(screen.getByRole('button', { name: 'Switch' }));

  expect(await screen.findByText('second sees nothing')).toBeOnTheScreen();
});

test('a response is shown again after a restart', async () => {
  const app = await renderScreen(AccountScreen, { user });
  await screen.findByText('first sees railfan');
  await app.advanceTime(5000);
  await app.unmount();

  await renderScreen(AccountScreen, {
    user,
    services: app.services,
    api: { getCurrentUser: neverRespond },
  });

  expect(await screen.findByText('first sees railfan')).toBeOnTheScreen();
});

test('a rejected token ends the session', async () => {
  await renderScreen(AccountScreen, {
    user,
    api: { getCurrentUser: () => refuse(401, 'unauthenticated') },
  });

  expect(await screen.findByText('guest sees nothing')).toBeOnTheScreen();
});

describe('after a request fails for lack of a connection', () => {
  async function renderUnreachable() {
    const getCurrentUser = jest
      .fn(() => user)
      .mockImplementationOnce(() => refuse(null, 'network_error'));
    const app = await renderScreen(AccountScreen, {
      user,
      api: { getCurrentUser, getHealth: () => ({ status: 'ok' }) },
    });
    await screen.findByText(/You’re offline/);
    return app;
  }

  test('writes are disabled', async () => {
    await renderUnreachable();

    expect(screen.getByRole('button', { name: 'Switch' })).toBeDisabled();
  });

  test('the query loads once the server answers again', async () => {
    const app = await renderUnreachable();

    await app.advanceTime(5000);

    expect(await screen.findByText('first sees railfan')).toBeOnTheScreen();
  });
});
