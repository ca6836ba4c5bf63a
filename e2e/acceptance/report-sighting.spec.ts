import { randomUUID } from 'node:crypto';

import {
  chooseMenuItem,
  createModerator,
  createUser,
  expect,
  logSighting,
  test,
} from '../support';

const POSITION = { lat: 45.783, lng: -108.5 };

test('a moderator hides a reported sighting, and it is removed from the open screen', async ({
  createDevice,
}) => {
  const sightingId = await logSighting(await createUser(), POSITION);
  const details = `Photo ${randomUUID()}`;
  const reporterPage = await createDevice({ account: await createUser() });
  await reporterPage.goto(`/sighting/${sightingId}`);
  await chooseMenuItem(reporterPage, 'Report sighting');
  await reporterPage.getByRole('radio', { name: 'Stolen photo' }).click();
  await reporterPage.getByLabel('Details').fill(details);
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage).toHaveURL(`/sighting/${sightingId}`);

  const moderatorPage = await createDevice({
    account: await createModerator(),
  });
  await moderatorPage.goto('/moderation');
  await moderatorPage.getByRole('button', { name: /^Reports/ }).click();
  const reportCard = moderatorPage
    .getByRole('article')
    .filter({ hasText: details });
  await reportCard.getByRole('button', { name: 'Hide' }).click();
  await moderatorPage.getByRole('button', { name: 'Hide sighting' }).click();

  await expect(reportCard).toBeHidden();
  await expect(reporterPage.getByText('This sighting is hidden')).toBeVisible();
});
