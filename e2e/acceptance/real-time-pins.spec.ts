import {
  createUser,
  expect,
  logSighting,
  REALTIME_TIMEOUT_MS,
  test,
} from '../support';

/** Far from every demo sighting. */
const FAIRBANKS = { lat: 64.85, lng: -147.74 };

test('a public sighting appears on another open map within 5 s', async ({
  createDevice,
}) => {
  const author = await createUser();
  const page = await createDevice({
    account: await createUser(),
    position: FAIRBANKS,
  });
  await page.goto('/');
  await expect(page.getByText('0 sightings', { exact: true })).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const id = await logSighting(author, FAIRBANKS);

  await expect(page.getByTestId(`marker-${id}`)).toBeInViewport({
    timeout: REALTIME_TIMEOUT_MS,
  });
  await expect(page.getByText('Fairbanks, AK')).toBeVisible();
});
