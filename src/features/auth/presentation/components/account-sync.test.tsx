import { renderScreen } from '@/test/render-screen';
import { createCurrentUser, waitForSavedChange } from '@/test/users';

import { AccountSync } from './account-sync';

test("sends the device's time zone when the account has another", async () => {
  const { api } = await renderScreen(AccountSync, {
    user: createCurrentUser({ timeZone: 'Pacific/Pago_Pago' }),
  });

  await waitForSavedChange(api, { timeZone: 'America/New_York' });
});
