import { addDays } from 'date-fns';

import {
  createUser,
  expect,
  getDemoAccount,
  logSighting,
  markFirstBadgeSeen,
  test,
} from '../support';

const TITLE = 'Win a marker lamp';
const MISSOULA = { lat: 46.87, lng: -113.99 };

test('Enter is disabled with an explanation until the user has minSightings', async ({
  createDevice,
}) => {
  const { api } = await getDemoAccount('moderator');
  const { data: draft } = await api.post<{ id: string }>(
    '/moderation/giveaways',
    {
      title: TITLE,
      description: 'A caboose marker lamp.',
      rules: 'No purchase is necessary.',
      startsAt: new Date(),
      endsAt: addDays(new Date(), 1),
      minSightings: 3,
    }
  );
  await api.post(`/moderation/giveaways/${draft.id}/open`);
  const account = await createUser();
  await logSighting(account, MISSOULA);
  await logSighting(account, MISSOULA);
  await markFirstBadgeSeen(account);
  const page = await createDevice({ account });
  const card = page.getByRole('article').filter({ hasText: TITLE });
  const enterButton = card.getByRole('button', { name: 'Enter' });

  await page.goto('/giveaways');
  await expect(enterButton).toBeDisabled();
  await expect(card.getByText('Log 1 more sighting to enter.')).toBeVisible();

  await logSighting(account, MISSOULA);
  await page.reload();
  await enterButton.click();
  await expect(card.getByText('You’re entered. Good luck!')).toBeVisible();
});
