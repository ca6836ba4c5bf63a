import {
  chooseMenuItem,
  createUser,
  expect,
  listSightings,
  logSighting,
  markFirstBadgeSeen,
  REALTIME_TIMEOUT_MS,
  setOffline,
  test,
} from '../support';

/** Each test has a position of its own, away from the demo pins. */
async function publishSighting(lat: number) {
  const author = await createUser();
  const position = { lat, lng: -107.5 };
  const id = await logSighting(author, position);
  await markFirstBadgeSeen(author);
  const mapUrl = `/?focusId=${id}&focusLat=${lat}&focusLng=${position.lng}`;
  return { author, id, mapUrl };
}

test('an edit reaches the open sighting on a second device', async ({
  createDevice,
}) => {
  const { author, id } = await publishSighting(42.6);
  const authorPage = await createDevice({ account: author });
  const viewerPage = await createDevice();
  await viewerPage.goto(`/sighting/${id}`);
  await expect(viewerPage.getByText('NS eastbound')).toBeVisible();
  await authorPage.goto(`/sighting/${id}`);

  await chooseMenuItem(authorPage, 'Edit sighting');
  await authorPage
    .getByRole('radio', { name: 'Westbound', exact: true })
    .click();
  await authorPage.getByRole('button', { name: 'Save changes' }).click();

  await expect(authorPage.getByText('NS westbound')).toBeVisible();
  await expect(viewerPage.getByText('NS westbound')).toBeVisible({
    timeout: REALTIME_TIMEOUT_MS,
  });
});

test('an edit made offline is published on reconnect', async ({
  createDevice,
}) => {
  const { author, id } = await publishSighting(41.6);
  const page = await createDevice({ account: author });
  await page.goto(`/sighting/${id}`);
  await expect(page.getByText('NS eastbound')).toBeVisible();
  await setOffline(page, true);
  await chooseMenuItem(page, 'Edit sighting');
  await page.getByRole('radio', { name: 'Westbound', exact: true }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText(/^Saved\./)).toBeVisible();
  await expect(page.getByText('NS westbound')).toBeVisible();

  await setOffline(page, false);

  await expect
    .poll(() => listSightings(author))
    .toMatchObject([{ direction: 'W' }]);
});

test('a delete removes the pin on a second device', async ({
  createDevice,
}) => {
  const { author, id, mapUrl } = await publishSighting(43.6);
  const authorPage = await createDevice({ account: author });
  const viewerPage = await createDevice();
  const pin = viewerPage.getByTestId(`marker-${id}`);
  await viewerPage.goto(mapUrl);
  await expect(pin).toBeVisible();
  await authorPage.goto(`/sighting/${id}`);

  await chooseMenuItem(authorPage, 'Delete sighting');
  await authorPage.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(authorPage.getByText('Sighting deleted')).toBeVisible();
  await expect(pin).toBeHidden({ timeout: REALTIME_TIMEOUT_MS });
});

test('a pin deleted while a map is disconnected is removed on reconnect', async ({
  createDevice,
}) => {
  const { author, id, mapUrl } = await publishSighting(44.6);
  const page = await createDevice();
  const pin = page.getByTestId(`marker-${id}`);
  await page.goto(mapUrl);
  await expect(pin).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await author.api.delete(`/sightings/${id}`);
  await expect(pin).toBeVisible();

  await setOffline(page, false);

  await expect(pin).toBeHidden();
});
