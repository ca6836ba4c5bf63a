import { act, screen } from '@testing-library/react-native';
import { format, startOfMinute, subHours } from 'date-fns';
import { router } from 'expo-router';
import { err, ok } from 'neverthrow';

import { neverRespond } from '@/test/fake-api';
import { LIBRARY_IMAGE } from '@/test/fake-services';
import {
  fillRequiredFields,
  postSighting,
  renderLogging,
} from '@/test/log-form';
import { pressButton, pressControl } from '@/test/press';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const TAKEN_AT = startOfMinute(subHours(new Date(), 20));
const GEOTAGGED_IMAGE = {
  ...LIBRARY_IMAGE,
  exif: {
    DateTimeOriginal: format(TAKEN_AT, 'yyyy:MM:dd HH:mm:ss'),
    GPSLatitude: 40.498,
    GPSLongitude: 78.485,
    GPSLongitudeRef: 'W',
  },
};

async function choosePhotos(app, result) {
  app.services.photoLibrary.pickImages.mockResolvedValue(result);
  await pressButton('Choose from library');
}

test('a photo from the camera is posted with the sighting', async () => {
  const app = await renderLogging();
  await fillRequiredFields();

  await pressButton('Take a photo');
  await pressButton('Take picture');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  expect((await postSighting(app)).photoKeys).toEqual(['key-1']);
});

test('no more than 4 photos are added', async () => {
  const app = await renderLogging();

  await choosePhotos(app, ok(Array(5).fill(LIBRARY_IMAGE)));

  expect(
    await screen.findAllByRole('button', { name: /^Remove photo/ })
  ).toHaveLength(4);
});

test('a library photo offers its time and position', async () => {
  const app = await renderLogging();
  await fillRequiredFields();

  await choosePhotos(app, ok([GEOTAGGED_IMAGE]));
  await pressButton('Use');

  expect(await postSighting(app)).toMatchObject({
    observedAt: TAKEN_AT.toISOString(),
    lat: 40.498,
    lng: -78.485,
  });
});

test('a photo without tags does not hide the next photo’s offer', async () => {
  const app = await renderLogging();

  await choosePhotos(app, ok([LIBRARY_IMAGE, GEOTAGGED_IMAGE]));

  expect(await screen.findByRole('button', { name: 'Use' })).toBeOnTheScreen();
});

test('Post waits for a photo that the library is still loading', async () => {
  const app = await renderLogging();

  await choosePhotos(app, neverRespond());

  expect(screen.getByRole('button', { name: 'Post sighting' })).toBeDisabled();
});

test.each([
  ['is cancelled', ok([])],
  ['fails', err('unavailable')],
])('Post is enabled after a selection that %s', async (_outcome, result) => {
  const app = await renderLogging();

  await choosePhotos(app, result);

  expect(screen.getByRole('button', { name: 'Post sighting' })).toBeEnabled();
});

test('Post waits for a photo that is still being compressed', async () => {
  const app = await renderLogging();
  app.services.encodeJpeg.mockImplementation(neverRespond);

  await choosePhotos(app, ok([LIBRARY_IMAGE]));

  expect(screen.getByRole('button', { name: 'Post sighting' })).toBeDisabled();
});

test('a railcam sighting is not offered the photo’s position', async () => {
  const app = await renderLogging();
  await pressControl('radio', 'Railcam');

  await choosePhotos(app, ok([GEOTAGGED_IMAGE]));

  expect(await screen.findByText(/^Use the photo’s time, /)).toBeOnTheScreen();
});

test('a denied camera explains that a photo is optional', async () => {
  const app = await renderLogging();
  app.services.camera.requestPermission.mockResolvedValue(false);

  await pressButton('Take a photo');

  expect(await screen.findByText(/carry on without a photo/)).toBeOnTheScreen();
});

test('a photo that is removed from a resumed draft leaves no file', async () => {
  const app = await renderLogging();
  await choosePhotos(app, ok([LIBRARY_IMAGE]));
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Close');
  await pressButton('Save draft');
  await act(() => router.push('/log'));

  await pressButton('Remove photo 1');
  await pressButton('Close');

  expect([...app.services.files.contents.keys()]).toEqual([]);
});

test('a photo that is compressed after the form closes leaves no file', async () => {
  const app = await renderLogging();
  const encoding = Promise.withResolvers();
  app.services.encodeJpeg.mockReturnValue(encoding.promise);
  await choosePhotos(app, ok([LIBRARY_IMAGE]));
  await pressButton('Close');

  encoding.resolve(ok({ uri: 'file:///cache/late.jpg', byteCount: 400_000 }));
  await app.advanceTime(100);

  expect([...app.services.files.contents.keys()]).toEqual([]);
});

describe('a photo that is imported while the form closes leaves no file', () => {
  /** Stubs `routerMethod`, so that the form is still mounted when the selection resolves. */
  async function importWhileClosing(app, routerMethod, closeForm) {
    jest.spyOn(router, routerMethod).mockImplementationOnce(() => {});
    await closeForm();

    await choosePhotos(app, ok([LIBRARY_IMAGE]));
    await screen.findByRole('button', { name: 'Remove photo 1' });
    await app.unmount();
    await app.advanceTime(100);
  }

  test('after a discard', async () => {
    const app = await renderLogging({ url: '/' });
    await act(() => router.push('/log'));
    await fillRequiredFields();

    await importWhileClosing(app, 'back', async () => {
      await pressButton('Close');
      await pressButton('Discard sighting');
    });

    expect([...app.services.files.contents.keys()]).toEqual([]);
  });

  test('after a post', async () => {
    const app = await renderLogging();
    await fillRequiredFields();

    await importWhileClosing(app, 'dismissTo', () => postSighting(app));

    expect([...app.services.files.contents.keys()]).toEqual([]);
  });

  test('after a saved edit', async () => {
    const sighting = createSighting({ userId: createCurrentUser().id });
    const app = await renderLogging({
      url: '/',
      api: { getSighting: () => sighting },
    });
    await act(() => router.push(`/log?sightingId=${sighting.id}`));

    await importWhileClosing(app, 'back', () => pressButton('Save changes'));

    expect([...app.services.files.contents.keys()]).toEqual([]);
  });
});
