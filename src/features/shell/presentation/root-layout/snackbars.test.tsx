import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createBadge } from '@/test/badges';
import { createPage, throwApiError } from '@/test/fake-api';
import { fillRequiredFields, postSighting } from '@/test/log-form';
import { createAcceptingHandlers } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { renderApp } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

async function renderLogForm(api = {}) {
  const app = await renderApp({
    user: createCurrentUser(),
    api: { ...createAcceptingHandlers(), ...api },
  });
  await app.advanceTime(100);
  await pressButton('Log a sighting');
  await screen.findByLabelText('Locomotives');
  return app;
}

describe('a badge that is earned while the log form is open', () => {
  beforeEach(async () => {
    const app = await renderLogForm({ listBadges: () => createPage([]) });
    app.api.handlers.listBadges = () =>
      createPage([
        createBadge({ earnedAt: '2027-01-10T12:00:00Z', isNew: true }),
      ]);
    await app.emit('badge:earned', { code: 'century' });
    await app.advanceTime(100);
  });

  test('does not cover the form', () => {
    expect(screen.queryByText('Badge earned')).toBeNull();
  });

  test('shows after the form closes', async () => {
    await act(() => router.back());

    expect(screen.getByText('Badge earned')).toBeOnTheScreen();
  });
});

test('opening the log form dismisses the previous post’s toast', async () => {
  const app = await renderLogForm();
  await fillRequiredFields();
  await postSighting(app);
  await screen.findByText('Sighting posted');

  await pressButton('Log a sighting');

  expect(screen.queryByText('Sighting posted')).toBeNull();
});

test('opening the log form keeps an error toast', async () => {
  const app = await renderLogForm({
    createSighting: () => throwApiError(400, 'invalid_input'),
  });
  await fillRequiredFields();
  await postSighting(app);
  const toast = await screen.findByText(/A sighting wasn’t posted/);

  await pressButton('Log a sighting');

  expect(toast).toBeOnTheScreen();
});
