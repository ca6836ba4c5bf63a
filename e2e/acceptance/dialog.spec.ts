import { createUser, expect, test } from '../support';

test('a dialog that scrolls keeps Cancel in view', async ({ createDevice }) => {
  const page = await createDevice({ account: await createUser() });
  await page.setViewportSize({ width: 320, height: 260 });
  await page.goto('/settings/delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({
    ratio: 1,
  });
});
