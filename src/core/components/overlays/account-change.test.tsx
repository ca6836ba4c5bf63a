import { screen } from '@testing-library/react-native';

import { AccountScreen } from '@/test/account-screen';
import { throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../button';
import { useOverlays } from './use-overlays';

function BlockScreen() {
  const { showToast, showApiError } = useOverlays();
  const { mutate } = useApiMutation('blockUser', {
    onSuccess: () => showToast('Blocked @casey'),
    onError: (error) => showApiError(error),
  });
  return (
    <Button
      label="Block"
      onPress={() => mutate({ body: { blockedId: 'casey' } })}
    />
  );
}

async function sendRequest(blockUser) {
  const app = await renderScreen(BlockScreen, {
    user: createCurrentUser(),
    Background: AccountScreen,
    api: { blockUser },
  });
  await pressButton('Block');
  return app;
}

test.each([
  ['success', 'Sign out', () => undefined],
  ['success', 'Switch', () => undefined],
  ['500', 'Sign out', () => throwApiError(500, 'internal_error')],
  ['401', 'Switch', () => throwApiError(401, 'unauthenticated')],
])(
  'a %s that arrives after "%s" shows no toast',
  async (_outcome, buttonName, createResponse) => {
    const delay = Promise.withResolvers();
    const app = await sendRequest(() => delay.promise.then(createResponse));
    await pressButton(buttonName);

    delay.resolve();
    await app.advanceTime(100);

    expect(screen.queryByRole('status')).toBeNull();
  }
);

test('the request that ends the session shows its error', async () => {
  await sendRequest(() => throwApiError(401, 'unauthenticated'));

  await screen.findByText(/^guest sees/);

  expect(screen.getByRole('status')).toHaveTextContent(
    'Sign in again to continue.'
  );
});
