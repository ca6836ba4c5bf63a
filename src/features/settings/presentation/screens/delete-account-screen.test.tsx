import { screen, userEvent } from '@testing-library/react-native';

import { refuse } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { DeleteAccountScreen } from './delete-account-screen';

async function startDeletion(requestAccountDeletion) {
  const app = await renderScreen(DeleteAccountScreen, {
    route: 'settings/delete-account',
    url: '/settings/delete-account',
    user: createCurrentUser(),
    api: { requestAccountDeletion },
  });
  await pressButton('Delete my account');
  return app;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('cancelling the confirmation sends nothing', async () => {
  const { api } = await startDeletion();
  await pressButton('Cancel');
  expect(api.getInputs('requestAccountDeletion')).toEqual([]);
});

test('a confirmed request signs this device out', async () => {
  const { services } = await startDeletion(() => undefined);
  await pressButton('Yes, delete it');
  await screen.findByText('Your account is scheduled for deletion.');
  expect(await services.secureStorage.getItem('session')).toBeNull();
});

test('a failed request is shown inline', async () => {
  await startDeletion(() => refuse(500, 'internal_error'));
  await pressButton('Yes, delete it');
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});
