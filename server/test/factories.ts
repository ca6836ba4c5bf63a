import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../src/db/results.ts';
import { blocks, follows } from '../src/db/schema/follows.ts';
import { sightingLocomotives, sightings } from '../src/db/schema/sightings.ts';
import { users } from '../src/db/schema/users.ts';
import { createSession } from '../src/http/sessions.ts';
import { RAILROADS } from './railroads.ts';
import type { TestServer } from './test-server.ts';

export const FOSTORIA = { lat: 41.153, lng: -83.409 };

const MILES_PER_DEGREE_LATITUDE = 69.09;

export function getPositionNorthOfFostoria(distanceMi: number) {
  return {
    ...FOSTORIA,
    lat: FOSTORIA.lat + distanceMi / MILES_PER_DEGREE_LATITUDE,
  };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Returns the user's row, with a session `token` and an HTTP `client`. */
export async function createUser(
  server: TestServer,
  values: Partial<typeof users.$inferInsert> = {}
) {
  const createdAt = server.clock.now();
  const handle = `user_${randomUUID().slice(0, 8)}`;
  const user = getOnlyRow(
    await server.database
      .insert(users)
      .values({ handle, email: `${handle}@example.com`, createdAt, ...values })
      .returning()
  );
  return { ...user, ...(await startSession(server, user)) };
}

/** Returns the `token` and an HTTP `client` of a new session of `user`. */
export async function startSession(server: TestServer, user: { id: string }) {
  const token = await createSession(
    server.database,
    user.id,
    server.clock.now()
  );
  return { token, client: server.guest.auth(token, { type: 'bearer' }) };
}

/** Updates the row directly: no socket event follows. */
export async function updateUser(
  server: TestServer,
  user: { id: string },
  values: Partial<typeof users.$inferInsert>
) {
  await server.database.update(users).set(values).where(eq(users.id, user.id));
}

export function createModerator(server: TestServer) {
  return createUser(server, { role: 'moderator' });
}

type SightingValues = Partial<typeof sightings.$inferInsert> & {
  locomotives?: { number: string; railroadId?: number; isDpu?: boolean }[];
};

/** Inserts a sighting directly: no badge, alert or socket event follows. */
export async function createSighting(
  server: TestServer,
  author: { id: string },
  { locomotives = [{ number: '8099' }], ...values }: SightingValues = {}
) {
  const now = server.clock.now();
  const sighting = getOnlyRow(
    await server.database
      .insert(sightings)
      .values({
        id: randomUUID(),
        userId: author.id,
        railroadId: RAILROADS.NS.id,
        direction: 'E',
        source: 'trackside',
        ...FOSTORIA,
        locality: 'Fostoria, OH',
        timeZone: 'America/New_York',
        visibility: 'public',
        observedAt: now,
        createdAt: now,
        updatedAt: now,
        ...values,
      })
      .returning()
  );
  await server.database.insert(sightingLocomotives).values(
    locomotives.map((locomotive, position) => ({
      sightingId: sighting.id,
      observedAt: sighting.observedAt,
      railroadId: sighting.railroadId,
      position,
      ...locomotive,
    }))
  );
  return sighting;
}

export async function createFollow(
  server: TestServer,
  follower: { id: string },
  followee: { id: string }
) {
  await server.database.insert(follows).values({
    followerId: follower.id,
    followeeId: followee.id,
    createdAt: server.clock.now(),
  });
}

export async function createBlock(
  server: TestServer,
  blocker: { id: string },
  blocked: { id: string }
) {
  await server.database.insert(blocks).values({
    blockerId: blocker.id,
    blockedId: blocked.id,
    createdAt: server.clock.now(),
  });
}
