import { screen } from '@testing-library/react-native';

import { throwApiError } from '@/test/fake-api';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { useApiQuery } from '../api/use-api-query';
import { OfflineBanner } from '../components/banner';
import { Button } from '../components/button';
import { Text } from '../components/text';

const OFFLINE_TEXT = /You’re offline/;

function HandleScreen() {
  const { data } = useApiQuery('getCurrentUser', {});
  return (
    <>
      <OfflineBanner />
      <Text>{data?.handle}</Text>
      <Button label="Save" requiresNetwork onPress={jest.fn()} />
    </>
  );
}

function renderAfterFailure(code, getHealth = () => ({ status: 'ok' })) {
  const user = createCurrentUser();
  const getCurrentUser = jest
    .fn(() => user)
    .mockImplementationOnce(() => throwApiError(null, code));
  return renderScreen(HandleScreen, {
    user,
    api: { getCurrentUser, getHealth },
  });
}

test('a network error disables writes', async () => {
  await renderAfterFailure('network_error');

  await screen.findByText(OFFLINE_TEXT);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a query loads once the server responds again', async () => {
  const app = await renderAfterFailure('network_error');
  await screen.findByText(OFFLINE_TEXT);

  await app.advanceTime(5000);

  expect(await screen.findByText('railfan')).toBeOnTheScreen();
});

test('a timeout leaves the app online while the server is healthy', async () => {
  const app = await renderAfterFailure('timeout');
  await app.advanceTime(1000);

  await app.advanceTime(5000);

  expect(app.api.getInputs('getHealth')).toHaveLength(1);
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('a timeout and a failed health check count as offline', async () => {
  const app = await renderAfterFailure('timeout', () =>
    throwApiError(null, 'timeout')
  );
  await app.advanceTime(1000);

  await app.advanceTime(5000);

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});
