import { subDays, subHours } from 'date-fns';
import { and, desc, eq, lt } from 'drizzle-orm';

import { getOnlyRow } from '../../src/db/results.ts';
import { moderationLog } from '../../src/db/schema/moderation-log.ts';
import { reports } from '../../src/db/schema/reports.ts';
import { type SightingRow, sightings } from '../../src/db/schema/sightings.ts';
import { users } from '../../src/db/schema/users.ts';
import type { SeedContext } from './context.ts';

/** Returns the user's latest public sighting that is older than `ageHours`. */
async function getSighting(
  { transaction, now, getUser }: SeedContext,
  handle: string,
  ageHours: number
): Promise<SightingRow> {
  return getOnlyRow(
    await transaction
      .select()
      .from(sightings)
      .where(
        and(
          eq(sightings.userId, getUser(handle).id),
          eq(sightings.visibility, 'public'),
          lt(sightings.observedAt, subHours(now, ageHours))
        )
      )
      .orderBy(desc(sightings.observedAt))
      .limit(1)
  );
}

/** @returns The new user's id. */
async function createSpammer(
  { transaction, now, random }: SeedContext,
  values: Pick<typeof users.$inferInsert, 'handle' | 'bio' | 'suspendedAt'>
): Promise<string> {
  const id = random.createId();
  await transaction.insert(users).values({
    ...values,
    id,
    email: `${values.handle}@example.com`,
    createdAt: subDays(now, 3),
  });
  return id;
}

async function seedReports(context: SeedContext): Promise<void> {
  const { transaction, now, random, getUser } = context;
  const sighting = await getSighting(context, 'willard_west', 8);
  const spammerId = await createSpammer(context, {
    handle: 'brass_bargains',
    bio: 'Brass models 80% off!!! Message me before they are gone.',
  });
  await transaction.insert(reports).values([
    {
      id: random.createId(),
      reporterId: getUser('deshler_diamond').id,
      userId: sighting.userId,
      sightingId: sighting.id,
      reason: 'Trespassing or unsafe: the pin is on railroad property.',
      createdAt: subHours(now, 7),
    },
    {
      id: random.createId(),
      reporterId: getUser('notch8_nora').id,
      userId: spammerId,
      reason: 'Spam or advertising',
      createdAt: subHours(now, 2),
    },
  ]);
}

async function seedSanctions(context: SeedContext): Promise<void> {
  const { transaction, now, random, moderator } = context;
  const sighting = await getSighting(context, 'toledo_terminal', 48);
  await transaction
    .update(sightings)
    .set({ status: 'hidden' })
    .where(eq(sightings.id, sighting.id));
  const suspendedAt = subHours(now, 30);
  const spammerId = await createSpammer(context, {
    handle: 'free_rail_passes',
    bio: 'Claim your free rail pass today!',
    suspendedAt,
  });
  await transaction.insert(moderationLog).values([
    {
      id: random.createId(),
      moderatorId: moderator.id,
      action: 'hide_sighting',
      targetId: sighting.id,
      targetUserId: sighting.userId,
      createdAt: subHours(now, 45),
    },
    {
      id: random.createId(),
      moderatorId: moderator.id,
      action: 'suspend_user',
      targetId: spammerId,
      targetUserId: spammerId,
      createdAt: suspendedAt,
    },
  ]);
}

export async function seedModeration(context: SeedContext): Promise<void> {
  await seedReports(context);
  await seedSanctions(context);
}
