import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { router } from 'expo-router';

import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { renderLogging } from '@/test/log-form';
import { pressButton } from '@/test/press';
import { createSighting } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

import { outboxStore } from '../../../data/outbox-store';
import { createItem, discardItem } from '../../../domain/outbox-item';

const sighting = createSighting({
  userId: createCurrentUser().id,
  observedAt: subDays(new Date(), 30).toISOString(),
});

async function editNote(user = createCurrentUser()) {
  const app = await renderLogging({
    url: '/',
    user,
    api: { getSighting: () => sighting },
  });
  await act(() => router.push(`/log?sightingId=${sighting.id}`));
  await fireEvent.changeText(
    await screen.findByLabelText('Note'),
    'Fresh paint'
  );
  return app;
}

test('an edit of a published sighting is sent as an update', async () => {
  const app = await editNote();

  await pressButton('Save changes');
  await app.advanceTime(1000);

  expect(app.api.getInputs('updateSighting')).toMatchObject([
    { path: { id: sighting.id }, body: { note: 'Fresh paint' } },
  ]);
});

test('a saved edit closes without a confirmation', async () => {
  const app = await editNote();

  await pressButton('Save changes');
  await app.advanceTime(1000);

  expect(app.getPathname()).toBe('/');
});

test('closing requires a confirmation, also after a cancelled save near home', async () => {
  await editNote(
    createCurrentUser({ homeLat: sighting.lat, homeLng: sighting.lng })
  );
  await pressButton('Save changes');
  await pressButton('Go back');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit saved offline is sent when the network returns', async () => {
  const app = await editNote();
  await app.setOnline(false);
  await pressButton('Save changes');

  await app.setOnline(true);
  await app.advanceTime(1000);

  expect(app.api.getInputs('updateSighting')).toMatchObject([
    { body: { note: 'Fresh paint' } },
  ]);
});

test('a link to a deleted sighting shows the unavailable state', async () => {
  await renderLogging({
    url: `/log?sightingId=${sighting.id}`,
    api: { getSighting: () => throwApiError(404, 'not_found') },
  });

  expect(
    await screen.findByText('This sighting isn’t available')
  ).toBeOnTheScreen();
});

test('the outbox labels a queued update as a pending edit', async () => {
  const app = await editNote();
  await app.setOnline(false);
  await pressButton('Save changes');

  await act(() => router.push('/outbox'));

  expect(await screen.findByText('Pending edit')).toBeOnTheScreen();
});

test('an edit of a sighting whose delete is queued keeps its photos', async () => {
  const photos = [{ storageKey: 'published', width: 400, height: 300 }];
  const item = createItem(createValidDraft({ id: sighting.id }), 'create', 0);
  await outboxStore.getStore({ keyPrefix: sighting.userId }).saveState(() => ({
    items: [discardItem({ ...item, wasPostAttempted: true }, 0)],
  }));
  const app = await renderLogging({
    url: `/log?sightingId=${sighting.id}`,
    api: {
      getSighting: () => ({ ...sighting, photos }),
      deleteSighting: () => throwApiError(503, 'service_unavailable'),
    },
  });

  await pressButton('Save changes');
  await app.advanceTime(1000);

  expect(app.api.getInputs('updateSighting')).toMatchObject([
    { body: { photoKeys: ['published'] } },
  ]);
});
