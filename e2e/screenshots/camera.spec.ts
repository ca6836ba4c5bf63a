import { capture, expect, getDemoAccount, test } from '../support';

test('camera', async ({ createDevice }) => {
  const page = await createDevice({ account: await getDemoAccount() });
  await page.goto('/edit-profile');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(
    page.getByRole('button', { name: 'Take picture' })
  ).toBeEnabled();
  await capture(page, 'camera');
});
