import { differenceInHours } from 'date-fns';
import { and, eq, like } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase } from '../../src/db/client.ts';
import { giveaways } from '../../src/db/schema/giveaways.ts';
import { photos } from '../../src/db/schema/photos.ts';
import { railroads } from '../../src/db/schema/railroads.ts';
import {
  sightingLocomotives,
  sightings,
} from '../../src/db/schema/sightings.ts';
import { users } from '../../src/db/schema/users.ts';
import { getFileKey } from '../../src/modules/photos/file-key.ts';
import { isLeaderOfSighting } from '../../src/modules/sightings/leader.ts';
import { createSighting } from '../../test/factories.ts';
import { createFakeClock } from '../../test/fake-clock.ts';
import { useTestDatabase } from '../../test/test-database.ts';
import { seedDevDatabase } from './index.ts';

const SEED_TIMEOUT_MS = 180_000;

function useSeedDependencies() {
  const client = new pg.Client(useTestDatabase());
  beforeAll(() => client.connect());
  afterAll(() => client.end());
  const fileKeys = new Set();
  return {
    fileKeys,
    database: createDatabase(client),
    clock: createFakeClock(),
    photoStorage: { write: async (key) => fileKeys.add(key) },
  };
}

// A seed takes seconds, so the tests share one.
const seeded = useSeedDependencies();
const unseeded = useSeedDependencies();
const { database, clock } = seeded;
beforeAll(() => seedDevDatabase(seeded), SEED_TIMEOUT_MS);

function runSeedAfterThreeDays() {
  clock.advance({ days: 3 });
  return seedDevDatabase(seeded);
}

async function findRow(table, condition) {
  const [row] = await database.select().from(table).where(condition).limit(1);
  return row;
}

test('gives the demo railfan enough sightings for the Century badge', async () => {
  const railfan = await findRow(users, eq(users.email, 'railfan@example.com'));

  const sightingCount = await database.$count(
    sightings,
    eq(sightings.userId, railfan.id)
  );

  expect(sightingCount).toBeGreaterThanOrEqual(100);
});

test('gives NS 1069 a trail that ends in Fostoria', async () => {
  const trail = await database
    .select({ locality: sightings.locality })
    .from(sightings)
    .innerJoin(
      sightingLocomotives,
      eq(sightingLocomotives.sightingId, sightings.id)
    )
    .innerJoin(railroads, eq(railroads.id, sightingLocomotives.railroadId))
    .where(
      and(
        eq(railroads.reportingMark, 'NS'),
        eq(sightingLocomotives.number, '1069')
      )
    )
    .orderBy(sightings.observedAt);

  expect(trail.map((row) => row.locality)).toEqual([
    'Chicago, IL',
    'Fort Wayne, IN',
    'Leipsic, OH',
    'Fostoria, OH',
  ]);
});

test("calls no subsidiary's unit foreign power", async () => {
  const rows = await database
    .select({ note: sightings.note })
    .from(sightings)
    .innerJoin(sightingLocomotives, isLeaderOfSighting)
    .innerJoin(railroads, eq(railroads.id, sightingLocomotives.railroadId))
    .where(eq(railroads.parentId, sightings.railroadId));

  expect(rows).not.toEqual([]);
  expect(rows.map((row) => row.note).join()).not.toMatch(/Foreign|Run-through/);
});

test('stores a thumbnail for a photo', async () => {
  const { storageKey } = await findRow(photos);

  expect(seeded.fileKeys).toContain(getFileKey(storageKey, 'thumbnail'));
});

test('adds no sightings on a later start', async () => {
  const sightingCount = await database.$count(sightings);

  await runSeedAfterThreeDays();

  expect(await database.$count(sightings)).toBe(sightingCount);
});

test.each([
  ['sighting', sightings, 'observedAt'],
  ['giveaway', giveaways, 'endsAt'],
])(
  'shifts a demo %s by the time since the last start',
  async (_name, table, column) => {
    const before = await findRow(table);

    await runSeedAfterThreeDays();

    const after = await findRow(table, eq(table.id, before.id));
    expect(differenceInHours(after[column], before[column])).toBe(72);
  }
);

test('keeps a sighting that a developer logged as a demo user', async () => {
  const railfan = await findRow(users, eq(users.email, 'railfan@example.com'));
  const { railroadId } = await findRow(sightings);
  const logged = await createSighting(seeded, railfan, { railroadId });

  await runSeedAfterThreeDays();

  expect(await findRow(sightings, eq(sightings.id, logged.id))).toEqual(logged);
});

test('keeps a demo sighting that a developer edited', async () => {
  const [edited] = await database
    .update(sightings)
    .set({ note: 'Edited', updatedAt: clock.now() })
    .where(like(sightings.note, 'The Katy%'))
    .returning();

  await runSeedAfterThreeDays();

  expect(await findRow(sightings, eq(sightings.id, edited.id))).toEqual(edited);
});

test(
  'leaves no rows when a seed fails midway',
  { timeout: SEED_TIMEOUT_MS },
  async () => {
    vi.stubEnv('SEED_TRACK_FILE', 'missing.geojson');
    onTestFinished(() => vi.unstubAllEnvs());

    await expect(seedDevDatabase(unseeded)).rejects.toThrow('missing.geojson');

    expect(await unseeded.database.$count(railroads)).toBe(0);
  }
);
