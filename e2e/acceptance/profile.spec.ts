import { createUser, expect, setScreenSize, test } from '../support';

test('the widest handle does not overflow on a small phone', async ({
  createDevice,
}) => {
  const account = await createUser({ handle: 'W'.repeat(20) });
  const page = await createDevice({ account });
  await setScreenSize(page, 'small');

  await page.goto('/profile');

  const overflowWidth = await page
    .getByRole('heading', { name: account.handle })
    .evaluate((heading) => heading.scrollWidth - heading.clientWidth);
  expect(overflowWidth).toBe(0);
});
