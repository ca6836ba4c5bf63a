import { captureScreen, expect, replaceResponse, test } from '../support';

test('unknown link', async ({ createDevice }) => {
  const page = await createDevice();
  await page.goto('/unknown');
  await expect(page.getByText('End of track')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('recovery after a render error', async ({ createDevice }) => {
  const page = await createDevice();
  // The fixture's listener would fail the test on the expected error.
  await page.removeAllListeners('console', { behavior: 'wait' });
  await replaceResponse(page, '/railroads', { items: [null] });
  await page.goto('/');
  await expect(page.getByText('Rollby derailed')).toBeVisible();
  await captureScreen(page, 'recovery');
});
