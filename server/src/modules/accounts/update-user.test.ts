import { countBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

function patchUser(user, changes) {
  return user.client.patch('/me').send(changes);
}

describe('PATCH /me', () => {
  test.each([
    { handle: 'Iron_Triangle7' },
    { bio: 'Trackside in Fostoria 🚂' },
    { homeLat: 41.153, homeLng: -83.409 },
    { homeLat: 61.2, homeLng: -149.9 },
    { homeLat: null, homeLng: null },
    { alertsOn: true, alertRadiusMi: 100 },
    { quietStart: '22:00', quietEnd: '07:00' },
    { timeZone: 'America/Indiana/Indianapolis' },
    { theme: 'dark' },
  ])('stores %j', async (changes) => {
    const user = await createUser(server, { homeLat: 40, homeLng: -90 });
    await patchUser(user, changes);
    expect((await user.client.get('/me')).body).toMatchObject(changes);
  });

  test.each([
    ['handle', { handle: 'ab' }],
    ['handle', { handle: 'a'.repeat(21) }],
    ['handle', { handle: 'iron triangle' }],
    ['handle', { handle: null }],
    ['bio', { bio: 'a'.repeat(161) }],
    ['homeLat', { homeLat: 41 }],
    ['homeLat', { homeLat: 41, homeLng: null }],
    ['homeLat', { homeLat: 51.5, homeLng: 0 }],
    ['alertRadiusMi', { alertRadiusMi: 9 }],
    ['quietStart', { quietStart: '22:00' }],
    ['quietEnd', { quietStart: '22:00', quietEnd: '24:00' }],
    ['timeZone', { timeZone: 'America/Fostoria' }],
    ['timeZone', { timeZone: '-05:00' }],
  ])('names %s when it refuses %j', async (field, changes) => {
    const { body } = await patchUser(await createUser(server), changes);
    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('ignores a change of role', async () => {
    const { body } = await patchUser(await createUser(server), {
      role: 'moderator',
    });
    expect(body.role).toBe('user');
  });

  test('refuses a handle that another account has in another case', async () => {
    await createUser(server, { handle: 'casey' });
    const { body } = await patchUser(await createUser(server), {
      handle: 'CASEY',
    });
    expect(body.code).toBe('handle_taken');
  });

  test('gives a handle to one of two racing users', async () => {
    const users = [await createUser(server), await createUser(server)];
    const responses = await Promise.all(
      users.map((user) => patchUser(user, { handle: 'casey' }))
    );
    expect(countBy(responses, ({ status }) => status)).toEqual({
      200: 1,
      409: 1,
    });
  });

  test("refuses a suspended user's profile change", async () => {
    const user = await createUser(server, { suspendedAt: server.clock.now() });
    expect((await patchUser(user, { bio: 'Back' })).body.code).toBe(
      'account_suspended'
    );
  });

  test('allows a suspended user to remove their home', async () => {
    const user = await createUser(server, { suspendedAt: server.clock.now() });
    expect(
      (await patchUser(user, { homeLat: null, homeLng: null })).status
    ).toBe(200);
  });
});
