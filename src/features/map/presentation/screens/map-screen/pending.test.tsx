import { screen } from '@testing-library/react-native';

import { createValidDraft } from '@/test/drafts';
import { createMapSighting, queryPins, renderMap } from '@/test/map';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { FOSTORIA } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

const sighting = createMapSighting(1);

async function renderMapWithOutbox(sightings, operation = 'create') {
  await storeOutboxItems(
    [createValidDraft({ id: sighting.id, position: FOSTORIA })],
    { operation }
  );
  return renderMap(sightings, { user: createCurrentUser() });
}

test('a pending pin opens the outbox', async () => {
  const app = await renderMapWithOutbox([]);

  await pressButton('Pending sighting');

  expect(app.getPathname()).toBe('/outbox');
});

test('the sheet counts pending sightings separately', async () => {
  await renderMapWithOutbox([]);

  expect(screen.getByText('In this area · 1 pending')).toBeOnTheScreen();
});

test('a sighting that is published but still in the outbox has one pin', async () => {
  await renderMapWithOutbox([sighting]);

  expect(queryPins()).toHaveLength(1);
  expect(screen.queryByLabelText('Pending sighting')).toBeNull();
});

test('a deleted sighting with an unsent edit has no pin', async () => {
  const app = await renderMapWithOutbox([sighting], 'update');

  await app.emit('sighting:update', { id: sighting.id, status: 'deleted' });
  await app.advanceTime(100);

  expect(queryPins()).toHaveLength(0);
  expect(screen.queryByLabelText('Pending sighting')).toBeNull();
});
