import { addDays, subDays } from 'date-fns';

import { getOnlyRow } from '../src/db/results.ts';
import { giveawayEntries, giveaways } from '../src/db/schema/giveaways.ts';
import type { TestServer } from './test-server.ts';

/** By default it opened yesterday, ends tomorrow and requires no sightings. */
export async function createGiveaway(
  server: TestServer,
  values: Partial<typeof giveaways.$inferInsert> = {}
) {
  const now = server.clock.now();
  return getOnlyRow(
    await server.database
      .insert(giveaways)
      .values({
        title: 'Win a steam calendar',
        description: 'Twelve months of steam.',
        rules: 'No purchase is necessary.',
        startsAt: subDays(now, 1),
        endsAt: addDays(now, 1),
        minSightings: 0,
        status: 'open',
        createdAt: now,
        ...values,
      })
      .returning()
  );
}

export async function createGiveawayEntry(
  server: TestServer,
  giveaway: { id: string },
  user: { id: string }
) {
  await server.database.insert(giveawayEntries).values({
    giveawayId: giveaway.id,
    userId: user.id,
    createdAt: server.clock.now(),
  });
}
