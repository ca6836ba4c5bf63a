import { expect, failResponse, setScreenSize, test } from '../support';

test('shows a rejected credential without scrolling on a small screen', async ({
  createDevice,
}) => {
  const page = await createDevice();
  await setScreenSize(page, 'small');
  await failResponse(page, '/auth/social', {
    status: 401,
    code: 'credential_rejected',
  });
  await page.goto('/sign-in');

  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(
    page.getByText('We couldn’t confirm that sign-in')
  ).toBeInViewport({ ratio: 1 });
});
