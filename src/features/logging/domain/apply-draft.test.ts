import { RAILROADS } from '@/test/railroads';
import { createSighting } from '@/test/sightings';

import { applyDraft } from './apply-draft';
import { createDraftFromSighting, type ValidDraft } from './draft';

const sighting = createSighting({
  symbol: '21M',
  trainSymbolId: 7,
  subdivision: 'Fostoria District',
});

function applyChanges(changes: Partial<ValidDraft>) {
  const draft = { ...createDraftFromSighting(sighting), ...changes };
  return applyDraft(sighting, draft as ValidDraft, Object.values(RAILROADS));
}

test('an unchanged draft keeps every value of the sighting', () => {
  expect(applyChanges({})).toEqual(sighting);
});

test('a changed position clears the locality and the subdivision', () => {
  expect(applyChanges({ position: { lat: 40, lng: -80 } })).toMatchObject({
    lat: 40,
    lng: -80,
    locality: null,
    subdivision: null,
  });
});

test('a changed symbol clears the link to the roster', () => {
  expect(applyChanges({ symbol: '171' }).trainSymbolId).toBeNull();
});
