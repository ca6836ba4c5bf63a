import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { RemotePhoto } from './remote-photo';

const user = createCurrentUser();

async function renderPhoto() {
  const app = await renderScreen(
    () => <RemotePhoto testID="photo" path="/photos/key" isThumbnail />,
    { user }
  );
  await screen.findByTestId('photo');
  return app;
}

test('requests the thumbnail as the viewer', async () => {
  await renderPhoto();

  expect(screen.getByTestId('photo').props.source).toMatchObject([
    {
      uri: 'https://api.rollby.test/photos/key?size=thumbnail',
      headers: { Authorization: `Bearer token-${user.id}` },
    },
  ]);
});

test('mounts a failed photo again after reconnecting', async () => {
  const app = await renderPhoto();
  await app.setOnline(false);
  await fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: {} });
  const failedPhoto = screen.getByTestId('photo');

  await app.setOnline(true);

  expect(screen.getByTestId('photo') === failedPhoto).toBe(false);
});

test('a screen reader can focus a photo that has a label', async () => {
  await renderScreen(() => (
    <RemotePhoto path="/photos/key" accessibilityLabel="Attached photo" />
  ));

  expect(await screen.findByLabelText('Attached photo')).toHaveProp(
    'accessible',
    true
  );
});
