import { expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { useTestServer } from '../../../test/test-server.ts';

const server = useTestServer();

function setAvatar(user, avatarKey) {
  return user.client.patch('/me').send({ avatarKey });
}

test('a guest can read an avatar at its avatarUrl', async () => {
  const user = await createUser(server);
  const { body } = await setAvatar(user, await uploadPhoto(user));
  expect((await server.guest.get(body.avatarUrl)).status).toBe(200);
});

test('a removed avatar is no longer served', async () => {
  const user = await createUser(server);
  const { body } = await setAvatar(user, await uploadPhoto(user));
  await setAvatar(user, null);
  expect((await user.client.get(body.avatarUrl)).status).toBe(404);
});

test('a retried change keeps the avatar', async () => {
  const user = await createUser(server);
  const avatarKey = await uploadPhoto(user);
  await setAvatar(user, avatarKey);
  const { body } = await setAvatar(user, avatarKey);
  expect((await server.guest.get(body.avatarUrl)).status).toBe(200);
});

test("another user's upload is refused", async () => {
  const avatarKey = await uploadPhoto(await createUser(server));
  expect((await setAvatar(await createUser(server), avatarKey)).status).toBe(
    403
  );
});
