import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getFocusedInputLabel } from '@/test/elements';
import { throwApiError } from '@/test/fake-api';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { EditProfileScreen } from '.';

const user = createCurrentUser({ avatarUrl: '/photos/old' });

function renderEditor(api = {}) {
  return renderScreen(EditProfileScreen, { user, api });
}

async function pickPhoto() {
  await pressButton('Change photo');
  await pressButton('Choose from library');
}

function getSavedBody(app) {
  return app.api.getInputs('updateCurrentUser')[0].body;
}

test('saves a trimmed bio', async () => {
  const app = await renderEditor();

  await userEvent.paste(await screen.findByLabelText('Bio'), ' Trackside. ');
  await pressButton('Save');

  expect(getSavedBody(app).bio).toBe('Trackside.');
});

test('sends no unedited field, which another device may have changed', async () => {
  const app = await renderEditor();

  await pressButton('Save');

  expect(getSavedBody(app)).toEqual({});
});

test('saves an edited handle', async () => {
  const app = await renderEditor();

  await userEvent.paste(await screen.findByLabelText('Handle'), 'casey');
  await pressButton('Save');

  expect(getSavedBody(app).handle).toBe('casey');
});

test('uploads a picked photo as the avatar', async () => {
  const app = await renderEditor({
    uploadPhoto: () => ({ storageKey: 'new', width: 1, height: 1 }),
  });

  await pickPhoto();
  await pressButton('Save');

  await waitFor(() => expect(getSavedBody(app).avatarKey).toBe('new'));
});

test('announces a picked photo', async () => {
  await renderEditor();

  await pickPhoto();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Photo added'
    )
  );
});

test('removes the avatar', async () => {
  const app = await renderEditor();

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(getSavedBody(app).avatarKey).toBeNull();
});

test('refuses a bio over 160 characters', async () => {
  await renderEditor();

  await userEvent.paste(await screen.findByLabelText('Bio'), 'x'.repeat(161));
  await pressButton('Save');

  expect(
    await screen.findByText('Keep it to 160 characters.')
  ).toBeOnTheScreen();
});

test('shows a taken handle beside its field', async () => {
  await renderEditor({
    updateCurrentUser: () => throwApiError(409, 'handle_taken'),
  });

  await pressButton('Save');

  expect(
    await screen.findByText(/Another railfan has that handle/)
  ).toBeOnTheScreen();
});

test('focuses a taken handle, which scrolls its error into view', async () => {
  await renderEditor({
    updateCurrentUser: () => throwApiError(409, 'handle_taken'),
  });

  await pressButton('Save');

  await waitFor(() => expect(getFocusedInputLabel()).toBe('Handle'));
});

test('keeps the text after a failed save', async () => {
  await renderEditor({
    updateCurrentUser: () => throwApiError(500, 'internal_error'),
  });

  await userEvent.paste(await screen.findByLabelText('Bio'), 'Trackside.');
  await pressButton('Save');

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Trackside.');
});
