import { subDays } from 'date-fns';

import { follows } from '../../src/db/schema/follows.ts';
import type { SeedContext } from './context.ts';

export async function seedFollows(context: SeedContext): Promise<void> {
  const { transaction, now, random, railfan, members } = context;
  const rows = [railfan, ...members].flatMap((followee) => {
    const candidates = [railfan, ...members].filter(
      (user) => user !== followee
    );
    const followerCount = followee === railfan ? 19 : random.getInteger(6, 16);
    return random.pickItems(candidates, followerCount).map((follower) => ({
      followerId: follower.id,
      followeeId: followee.id,
      createdAt: subDays(now, random.getInteger(1, 300)),
    }));
  });
  await transaction.insert(follows).values(rows);
}
