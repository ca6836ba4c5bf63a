import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { createUser } from '../../test/factories.ts';
import { useTestServer } from '../../test/test-server.ts';

const server = useTestServer();

test.each([
  ['/sightings', 'application/json', 65_536],
  ['/photos', 'multipart/form-data; boundary=a', 5_000_000],
])(
  'POST %s refuses a declared 1 GB before it is sent',
  async (path, contentType, maxBytes) => {
    const { token } = await createUser(server);
    const post = request(server.url + path, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': contentType,
        'Content-Length': 1e9,
      },
    });
    onTestFinished(() => void post.destroy());

    post.flushHeaders();
    const [response] = await once(post, 'response');

    expect(await json(response)).toEqual({
      code: 'payload_too_large',
      message: `The content exceeds ${maxBytes} bytes`,
    });
  }
);
