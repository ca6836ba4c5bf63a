import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { VisibilityListener } from '@/features/follows/presentation/components/visibility-listener';
import { RailroadPickerScreen } from '@/features/railroads/presentation/screens/railroad-picker-screen';
import { createPage, neverRespond } from '@/test/fake-api';
import { createGalleryPhoto } from '@/test/gallery';
import { pullToRefresh } from '@/test/list-gestures';
import { pressButton, pressControl } from '@/test/press';
import { RAILROADS } from '@/test/railroads';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';
import { mockWindow } from '@/test/window';

import { GalleryScreen } from '.';

const PHOTO_LINK = { name: 'Photo of UP 844, Cheyenne, WY' };

const secondPhoto = createGalleryPhoto({
  storageKey: 'photo-2',
  locality: 'Laramie, WY',
});

function renderGallery(
  listGalleryPhotos = () => createPage([createGalleryPhoto()]),
  options = {}
) {
  return renderScreen(GalleryScreen, {
    user: createCurrentUser(),
    api: { listGalleryPhotos },
    ...options,
  });
}

test("opens a photo's sighting", async () => {
  const app = await renderGallery();

  await pressControl('link', PHOTO_LINK.name);

  expect(app.getPathname()).toBe('/sighting/sighting-1');
});

describe('in a list 400 pt wide', () => {
  test.each([
    [1, 200],
    [2, 400],
  ])(
    'a font scale of %d makes a tile %d pt wide',
    async (fontScale, expectedWidth) => {
      mockWindow({ fontScale });

      await renderGallery();

      const tile = await screen.findByRole('link', PHOTO_LINK);
      expect(tile.parent).toHaveStyle({ width: expectedWidth });
    }
  );
});

test.each([
  [1, 126],
  [2, 257.6],
])(
  'in a window 400 pt wide, a font scale of %d makes a skeleton photo %d pt high',
  async (fontScale, expectedHeight) => {
    mockWindow({ width: 400, fontScale });

    await renderGallery(neverRespond);

    const skeleton = await screen.findByRole('progressbar');
    const heights = skeleton
      .queryAll(() => true)
      .map(({ props }) => StyleSheet.flatten(props.style)?.height);
    expect(heights).toContainEqual(expect.closeTo(expectedHeight));
  }
);

test('shows the empty state without photos', async () => {
  await renderGallery(() => createPage([]));

  expect(
    await screen.findByText('No photos yet — log the first')
  ).toBeOnTheScreen();
});

test('appends the next page at the end of the grid', async () => {
  await renderGallery(({ query }) =>
    query.cursor === 'next'
      ? createPage([secondPhoto])
      : createPage([createGalleryPhoto()], 'next')
  );

  await screen.findByText('Laramie');

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('shows a new photo after pull to refresh', async () => {
  const app = await renderGallery();
  await screen.findByRole('link', PHOTO_LINK);
  app.api.handlers.listGalleryPhotos = () => createPage([secondPhoto]);

  await pullToRefresh();

  expect(await screen.findByText('Laramie')).toBeOnTheScreen();
});

test('shows a new photo when the viewer returns', async () => {
  const app = await renderGallery();
  await pressControl('link', PHOTO_LINK.name);
  app.api.handlers.listGalleryPhotos = () => createPage([secondPhoto]);

  await act(() => router.back());

  expect(await screen.findByText('Laramie')).toBeOnTheScreen();
});

test('filters by railroad', async () => {
  await renderGallery(
    ({ query }) =>
      createPage(
        query.railroadId.includes(RAILROADS.NS.id) ? [secondPhoto] : []
      ),
    { routes: { railroads: RailroadPickerScreen } }
  );

  await pressButton('All railroads');
  await pressControl('checkbox', 'Norfolk Southern Railway');
  await pressButton('Show NS');

  expect(await screen.findByText('Laramie')).toBeOnTheScreen();
});

test('filters to the people whom the viewer follows', async () => {
  await renderGallery(({ query }) =>
    createPage(query.followingOnly ? [] : [createGalleryPhoto()])
  );

  await pressControl('checkbox', 'Following');

  expect(
    await screen.findByText('No photos from people you follow')
  ).toBeOnTheScreen();
});

test('sends a guest to sign in for the Following filter', async () => {
  const app = await renderGallery(undefined, { user: undefined });

  await pressControl('checkbox', 'Following');

  expect(app.getPathname()).toBe('/sign-in');
});

test('keeps its photos while offline', async () => {
  const app = await renderGallery();
  await screen.findByRole('link', PHOTO_LINK);

  await app.setOnline(false);

  expect(screen.getByRole('link', PHOTO_LINK)).toBeOnTheScreen();
});

test('removes a photo when visibility:changed hides it', async () => {
  const app = await renderGallery(undefined, {
    Background: VisibilityListener,
  });
  await screen.findByRole('link', PHOTO_LINK);
  app.api.handlers.listGalleryPhotos = () => createPage([]);

  await app.emit('visibility:changed', { userId: 'author' });

  await waitFor(() =>
    expect(screen.queryByRole('link', PHOTO_LINK)).toBeNull()
  );
});

test('announces that a filter matches no photo', async () => {
  await renderGallery(() => createPage([]));

  await pressControl('checkbox', 'Following');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No photos from people you follow'
    )
  );
});
