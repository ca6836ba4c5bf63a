import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useStoreApi } from '@/core/stores/use-store';
import { outboxStore } from '@/features/logging/data/outbox-store';
import { createItem } from '@/features/logging/domain/outbox-item';
import { createValidDraft } from '@/test/drafts';
import { createMapSighting, FOSTORIA, queryPins, renderMap } from '@/test/map';
import { pressButton } from '@/test/press';
import { createCurrentUser } from '@/test/users';

const sighting = createMapSighting(1);

function OutboxWithOneItem() {
  const outbox = useStoreApi(outboxStore);
  useEffect(() => {
    const draft = createValidDraft({ id: sighting.id, position: FOSTORIA });
    void outbox.saveState(() => ({
      items: [createItem(draft, 'create', Date.now())],
    }));
  }, [outbox]);
  return null;
}

function renderMapWithOutbox(sightings) {
  return renderMap(sightings, {
    user: createCurrentUser(),
    Background: OutboxWithOneItem,
  });
}

test('a pending pin opens the outbox', async () => {
  const app = await renderMapWithOutbox([]);

  await pressButton('Pending sighting');

  expect(app.getPathname()).toBe('/outbox');
});

test('the sheet counts pending sightings apart', async () => {
  await renderMapWithOutbox([]);

  expect(screen.getByText('In this area · 1 pending')).toBeOnTheScreen();
});

test('a sighting that is published but still in the outbox has one pin', async () => {
  await renderMapWithOutbox([sighting]);

  expect(queryPins()).toHaveLength(1);
  expect(screen.queryByLabelText('Pending sighting')).toBeNull();
});
