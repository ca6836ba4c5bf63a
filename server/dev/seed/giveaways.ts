import { addDays, min, startOfHour } from 'date-fns';

import { giveawayEntries, giveaways } from '../../src/db/schema/giveaways.ts';
import type { SeedContext } from './context.ts';

const RULES = `No purchase is necessary. Open to US residents aged 18 or older. Void where prohibited.

One entry per person. The winner is drawn at random after the end time, and the odds depend on the number of entries.

We contact the winner in Rollby and ship the prize free of charge.`;

const DURATION_DAYS = 21;

const GIVEAWAYS = [
  {
    title: 'Win a steam calendar',
    description:
      'Twelve months of main line steam, from Big Boy to 611, printed at 12 by 18 inches.',
    status: 'open',
    endsInDays: 4,
    minSightings: 3,
    entryCount: 18,
  },
  {
    title: 'Win a handheld scanner',
    description:
      'A scanner programmed with every AAR channel, with a tuned antenna and a belt clip.',
    status: 'open',
    endsInDays: 16,
    minSightings: 150,
    entryCount: 0,
  },
  {
    title: 'Win a switch lantern',
    description: 'A restored four-lens switch lantern, wired for a desk.',
    status: 'open',
    endsInDays: -1,
    minSightings: 5,
    entryCount: 14,
  },
  {
    title: 'Win a railroad atlas',
    description:
      'Every main line, yard and junction in the Great Lakes states, spiral bound.',
    status: 'closed',
    endsInDays: -30,
    minSightings: 1,
    entryCount: 21,
  },
  {
    title: 'Win two excursion tickets',
    description: 'Two dome car seats on a spring excursion of your choice.',
    status: 'draft',
    endsInDays: 45,
    minSightings: 10,
    entryCount: 0,
  },
] as const;

export async function seedGiveaways(context: SeedContext): Promise<void> {
  const { transaction, now, random, members } = context;
  for (const { endsInDays, entryCount, ...giveaway } of GIVEAWAYS) {
    const id = random.createId();
    const endsAt = addDays(startOfHour(now), endsInDays);
    const startsAt = addDays(endsAt, -DURATION_DAYS);
    const entrants = random.pickItems(members, entryCount);
    const winner = giveaway.status === 'closed' ? entrants[0] : undefined;
    await transaction.insert(giveaways).values({
      ...giveaway,
      id,
      rules: RULES,
      startsAt,
      endsAt,
      winnerId: winner?.id,
      hasWinner: winner !== undefined,
      createdAt: min([startsAt, now]),
    });
    if (entrants.length === 0) continue;
    await transaction.insert(giveawayEntries).values(
      entrants.map((user) => ({
        giveawayId: id,
        userId: user.id,
        createdAt: startsAt,
      }))
    );
  }
}
