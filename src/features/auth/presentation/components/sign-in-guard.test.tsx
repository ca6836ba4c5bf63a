import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { SignInGuard } from './sign-in-guard';

test('links a suspended user to the messages screen', async () => {
  const app = await renderScreen(
    () => <SignInGuard title="Logbook" message="Keep a logbook." />,
    {
      user: createCurrentUser({ suspendedAt: '2027-01-10T12:00:00.000Z' }),
    }
  );

  await pressButton('Message the team');

  expect(app.getPathname()).toBe('/messages');
});
