import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createSighting } from '@/test/sightings';

import { PhotoViewerScreen } from '.';

function renderViewer(index, storageKeys = ['k1', 'k2', 'k3']) {
  const photos = storageKeys.map((storageKey) => ({
    storageKey,
    width: 4,
    height: 3,
  }));
  return renderScreen(PhotoViewerScreen, {
    route: 'sighting/[id]/photos',
    url: `/sighting/a/photos?index=${index}`,
    api: { getSighting: () => createSighting({ id: 'a', photos }) },
  });
}

function getFullPhoto() {
  return screen.container.queryAll(
    ({ props }) =>
      props.source?.[0]?.uri === 'https://api.rollby.test/photos/k1'
  )[0];
}

async function renderFailedPhoto() {
  await renderViewer(0);
  await screen.findByText('1 of 3');
  await fireEvent(getFullPhoto(), 'error', { nativeEvent: {} });
}

test.each([
  ['1', '2 of 3'],
  ['9', '1 of 3'],
  ['x', '1 of 3'],
])('index %s opens on photo %s', async (index, position) => {
  await renderViewer(index);

  expect(await screen.findByText(position)).toBeOnTheScreen();
});

test('labels the photo for a screen reader', async () => {
  await renderViewer(0, ['k1']);

  expect(
    await screen.findByRole('img', { name: 'Photo 1 of 1' })
  ).toBeOnTheScreen();
});

test('steps to the next photo without a swipe', async () => {
  await renderViewer(0);

  await pressButton('Next photo');

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('shows an error when the photo fails to load', async () => {
  await renderFailedPhoto();

  expect(screen.getByText('The photo didn’t load.')).toBeOnTheScreen();
});

test('mounts a failed photo again on retry', async () => {
  await renderFailedPhoto();
  const failedPhoto = getFullPhoto();

  await pressButton('Try again');

  expect(getFullPhoto()).toBeOnTheScreen();
  expect(getFullPhoto() === failedPhoto).toBe(false);
});

test('hides the error when the failed photo loads', async () => {
  await renderFailedPhoto();

  await fireEvent(getFullPhoto(), 'load', { nativeEvent: {} });

  expect(screen.queryByText('The photo didn’t load.')).toBeNull();
});

test('hides the error of one photo on the next photo', async () => {
  await renderFailedPhoto();

  await pressButton('Next photo');

  expect(screen.queryByText('The photo didn’t load.')).toBeNull();
});

test('navigates to the sighting when it has no photos left', async () => {
  const app = await renderViewer(0, []);

  await app.advanceTime(1000);

  expect(app.getPathname()).toBe('/sighting/a');
});
