import { createUser, expect, logSighting, test, uploadPhoto } from '../support';

/** No demo sighting lies near it. */
const POSITION = { lat: 46.41, lng: -105.85 };
const UNCLUSTERED_OFFSET_DEGREES = 0.6;

test('a followers-only sighting appears on the map and in the gallery after a follow', async ({
  createDevice,
}) => {
  const author = await createUser();
  const restrictedId = await logSighting(author, {
    ...POSITION,
    visibility: 'followers',
    locomotives: [{ number: '60601' }],
    photoKeys: [await uploadPhoto(author)],
  });
  // The public sighting shows when the map and the gallery have loaded.
  const publicId = await logSighting(author, {
    ...POSITION,
    lng: POSITION.lng + UNCLUSTERED_OFFSET_DEGREES,
    locomotives: [{ number: '60602' }],
    photoKeys: [await uploadPhoto(author)],
  });
  const page = await createDevice({
    account: await createUser({ home: POSITION }),
    position: POSITION,
  });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  const restrictedPin = page.getByTestId(`marker-${restrictedId}`);
  const restrictedPhoto = page.getByRole('link', { name: 'Photo of NS 60601' });

  await page.goto('/');
  await expect(page.getByTestId(`marker-${publicId}`)).toBeVisible();
  await expect(restrictedPin).toHaveCount(0);
  await openTab('Gallery');
  await expect(
    page.getByRole('link', { name: 'Photo of NS 60602' })
  ).toBeVisible();
  await expect(restrictedPhoto).toHaveCount(0);

  await openTab('Profile');
  await page.getByRole('button', { name: 'Find people' }).click();
  await page
    .getByRole('searchbox', { name: 'Search handles' })
    .fill(author.handle);
  await page.getByRole('button', { name: `Follow @${author.handle}` }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await openTab('Gallery');
  await expect(restrictedPhoto).toBeVisible();
  await openTab('Map');
  await expect(restrictedPin).toBeVisible();
});
