import { addMinutes, subDays, subHours } from 'date-fns';
import { range } from 'es-toolkit';

import { createValidDraft } from '@/test/drafts';
import { RAILROADS } from '@/test/railroads';

import { createDraftSchema } from './draft-schema';

function parseDraft(values, publishedObservedAt) {
  const schema = createDraftSchema({
    railroads: Object.values(RAILROADS),
    publishedObservedAt,
  });
  return schema.safeParse(createValidDraft(values));
}

function getMessages(values) {
  return parseDraft(values).error?.issues.map((issue) => issue.message) ?? [];
}

const now = new Date();

test.each([
  ['Pick the railroad.', { railroadId: null }],
  ['Add at least one locomotive number.', { locomotives: [] }],
  [
    'A sighting holds up to 10 locomotives.',
    { locomotiveText: range(10).join(' ') },
  ],
  [
    '“93??” isn’t a road number. Use 1 to 6 letters or digits.',
    { locomotiveText: '93??' },
  ],
  ['Choose the railcam you were watching.', { source: 'railcam' }],
  ['Drop a pin where you saw the train.', { position: null }],
  [
    'Rollby covers the US. Move the pin inside it.',
    { position: { lat: 51.5, lng: 0 } },
  ],
  ['Keep it to 500 characters.', { note: 'a'.repeat(501) }],
  [
    'Sightings can be up to 7 days old.',
    { observedAt: subDays(now, 8).toISOString() },
  ],
  [
    'That time hasn’t happened yet.',
    { observedAt: addMinutes(now, 30).toISOString() },
  ],
])('reports the error %j', (expected, values) => {
  expect(getMessages(values)).toEqual([expected]);
});

test('reports every invalid field at once', () => {
  expect(
    getMessages({ railroadId: null, locomotives: [], position: null })
  ).toHaveLength(3);
});

test('accepts a time just inside 7 days', () => {
  expect(getMessages({ observedAt: subHours(now, 167).toISOString() })).toEqual(
    []
  );
});

test("accepts a published sighting's unchanged time older than 7 days", () => {
  const observedAt = subDays(now, 30).toISOString();

  expect(parseDraft({ observedAt }, observedAt).success).toBe(true);
});

test('adds the units that are typed but not yet chips', () => {
  expect(
    parseDraft({ locomotiveText: 'ns 8099, UP 5432 dpu' }).data.locomotives
  ).toEqual([
    { railroadId: null, number: '8099', isDpu: false },
    { railroadId: RAILROADS.UP.id, number: '5432', isDpu: true },
  ]);
});
