import { fileURLToPath } from 'node:url';

import { differenceInMilliseconds } from 'date-fns';
import { sql } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { z } from 'zod';

import { parseSettings } from '../../src/config.ts';
import type { Database } from '../../src/db/client.ts';
import { railroads } from '../../src/db/schema/railroads.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { importTracks } from '../../src/modules/geography/tracks/import-tracks.ts';
import { importCatalog } from '../../src/modules/roster/import-catalog.ts';
import { seedAlerts } from './alerts.ts';
import { seedBadges } from './badges.ts';
import type { SeedContext } from './context.ts';
import { seedFollows } from './follows.ts';
import { seedGiveaways } from './giveaways.ts';
import { createLookup } from './lookup.ts';
import { seedMessages } from './messages.ts';
import { seedModeration } from './moderation.ts';
import { seedPhotos } from './photos.ts';
import { seedProposals } from './proposals.ts';
import { createRandom } from './random.ts';
import { shiftDemoTimes } from './shift-times.ts';
import { seedSightings } from './sightings/index.ts';
import { replaceReferenceTime } from './state.ts';
import { MODERATOR_HANDLE, RAILFAN_HANDLE, seedUsers } from './users.ts';

const CORRIDOR_FILE = fileURLToPath(
  new URL('data/main_line_corridors.geojson', import.meta.url)
);

const seedSettingsSchema = z.object({
  SEED_TRACK_FILE: z.string().default(CORRIDOR_FILE),
  SEED_PHOTO_DIRECTORY: z.string().optional(),
});

async function createContext(
  transaction: Database,
  now: Date
): Promise<SeedContext> {
  const random = createRandom('rollby');
  const users = await seedUsers({ transaction, now, random });
  const getUser = createLookup(users, (user) => user.handle);
  const railroadRows = await transaction.select().from(railroads);
  const getRailroadByMark = createLookup(
    railroadRows,
    (railroad) => railroad.reportingMark
  );
  const railfan = getUser(RAILFAN_HANDLE);
  const moderator = getUser(MODERATOR_HANDLE);
  return {
    transaction,
    now,
    random,
    railfan,
    moderator,
    members: without(users, railfan, moderator),
    getUser,
    getRailroad: createLookup(railroadRows, (railroad) => railroad.id),
    getRailroadId: (reportingMark) => getRailroadByMark(reportingMark).id,
  };
}

/**
 * Fills a new database with demo data, in one transaction. Each later call
 * only shifts the demo rows' times by the time that has passed.
 */
export async function seedDevDatabase({
  database,
  clock,
  photoStorage,
}: Pick<Dependencies, 'database' | 'clock' | 'photoStorage'>): Promise<void> {
  const settings = parseSettings(seedSettingsSchema, process.env);
  const now = clock.now();

  await database.transaction(async (transaction) => {
    const previousTime = await replaceReferenceTime(transaction, now);
    if (previousTime) {
      await shiftDemoTimes(
        transaction,
        differenceInMilliseconds(now, previousTime)
      );
      return;
    }

    await importCatalog(transaction);
    await importTracks(transaction, settings.SEED_TRACK_FILE);
    await transaction.execute(sql`analyze`);

    const context = await createContext(transaction, now);
    await seedFollows(context);
    const sightings = await seedSightings(context);
    await seedPhotos(
      context,
      sightings,
      photoStorage,
      settings.SEED_PHOTO_DIRECTORY
    );
    await seedGiveaways(context);
    await seedMessages(context);
    await seedModeration(context);
    await seedAlerts(context, sightings);
    await seedProposals(context);
    await seedBadges(context);
  });
}
