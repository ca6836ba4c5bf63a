import {
  createUser,
  expect,
  getPositionNorthOf,
  logSighting,
  test,
} from '../support';

/** Far from every demo sighting. */
const ANCHORAGE = { lat: 61.22, lng: -149.89 };

test('25 mi from home shows the 8 mi pin and not the 40 mi pin', async ({
  createDevice,
}) => {
  const author = await createUser();
  const nearId = await logSighting(author, getPositionNorthOf(ANCHORAGE, 8));
  const farId = await logSighting(author, getPositionNorthOf(ANCHORAGE, 40));
  const page = await createDevice({
    account: await createUser({ home: ANCHORAGE }),
    deniedPermissions: ['geolocation'],
  });
  await page.goto('/');
  await expect(page.getByTestId(`marker-${farId}`)).toBeAttached();

  await page.getByRole('button', { name: /^Distance filter/ }).click();
  await page.getByRole('radio', { name: '25 mi' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Within 25 mi of home')).toBeVisible();
  await expect(page.getByTestId(`marker-${nearId}`)).toBeInViewport();
  await expect(page.getByTestId(/^marker-/)).toHaveCount(1);
});
