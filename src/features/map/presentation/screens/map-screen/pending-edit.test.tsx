import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useStoreApi } from '@/core/stores/use-store';
import { outboxStore } from '@/features/logging/data/outbox-store';
import { createItem } from '@/features/logging/domain/outbox-item';
import { SightingSync } from '@/features/sightings/presentation/components/sighting-sync';
import { createValidDraft } from '@/test/drafts';
import { createMapSighting, FOSTORIA, renderMap } from '@/test/map';
import { createCurrentUser } from '@/test/users';

const sighting = createMapSighting(1);

function OutboxWithEdit() {
  const outbox = useStoreApi(outboxStore);
  useEffect(() => {
    const draft = createValidDraft({ id: sighting.id, position: FOSTORIA });
    void outbox.saveState(() => ({
      items: [createItem(draft, 'update', Date.now())],
    }));
  }, [outbox]);
  return <SightingSync />;
}

test('a deleted sighting with an unsent edit has no pin', async () => {
  const app = await renderMap([sighting], {
    user: createCurrentUser(),
    Background: OutboxWithEdit,
  });

  await app.emit('sighting:update', { id: sighting.id, status: 'deleted' });
  await app.advanceTime(100);

  expect(screen.queryByLabelText('Pending sighting')).toBeNull();
});
