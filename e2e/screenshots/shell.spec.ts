import {
  captureScreen,
  expect,
  replaceResponse,
  test,
  testGuestScreen,
} from '../support';

testGuestScreen('not-found', '/unknown', 'End of track');

test('recovery after a render error', async ({ createDevice }) => {
  const page = await createDevice();
  // The fixture's listener would fail the test on the expected error.
  await page.removeAllListeners('console', { behavior: 'wait' });
  await replaceResponse(page, '/railroads', { items: [null] });
  await page.goto('/');
  await expect(page.getByText('Rollby derailed')).toBeVisible();
  await captureScreen(page, 'recovery');
});
