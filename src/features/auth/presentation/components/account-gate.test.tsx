import { waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { AccountGate } from './account-gate';

test("sends the device's time zone when the account has another", async () => {
  const { api } = await renderScreen(AccountGate, {
    user: createCurrentUser({ timeZone: 'Pacific/Pago_Pago' }),
  });

  await waitFor(() =>
    expect(api.getInputs('updateCurrentUser')).toEqual([
      { body: { timeZone: 'America/New_York' } },
    ])
  );
});
