import { Button } from '@/core/components/button';
import { AccountScreen } from '@/test/account-screen';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { useLogbookExport } from './use-logbook-export';

function ExportScreen() {
  const { mutate } = useLogbookExport(jest.fn());
  return <Button label="Export" onPress={() => mutate()} />;
}

test('does not share an export that arrives after sign-out', async () => {
  const response = Promise.withResolvers();
  const app = await renderScreen(ExportScreen, {
    user: createCurrentUser(),
    Background: AccountScreen,
    api: { exportLogbook: () => response.promise },
  });
  await pressButton('Export');
  await pressButton('Sign out');

  response.resolve('Date');
  await app.advanceTime(100);

  expect(app.services.share.shareFile).not.toHaveBeenCalled();
});
