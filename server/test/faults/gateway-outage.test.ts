import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { describe, expect, onTestFinished, test } from 'vitest';

import { listenOnLoopback } from '../../dev/listen.ts';
import { startMailServer } from '../../dev/mail-server.ts';
import { createUser } from '../factories.ts';
import { createImage, postPhoto } from '../photos.ts';
import { expectNoLoss, startPostingLoad } from './posting-load.ts';
import { startServerProcess, usePeerServer } from './server-process.ts';
import { startTcpProxy } from './tcp-proxy.ts';

const peer = usePeerServer();

async function startSmtpProxy() {
  const mailServer = await startMailServer();
  onTestFinished(mailServer[Symbol.dispose]);
  return startTcpProxy(mailServer.url);
}

/** Stores the body of each PUT under its path, and returns it to a GET. */
async function startObjectStoreProxy() {
  const objects = new Map();
  const store = createServer(async (request, response) => {
    const [path] = request.url.split('?');
    if (request.method === 'GET') return response.end(objects.get(path));
    await buffer(request).then(
      (body) => objects.set(path, body),
      () => {}
    );
    response.end();
  });
  onTestFinished(() => void store.close());
  return startTcpProxy(`http://${await listenOnLoopback(store)}`);
}

async function startServerWithObjectStore() {
  const proxy = await startObjectStoreProxy();
  const server = await startServerProcess(peer, {
    PHOTO_DIRECTORY: undefined,
    S3_BUCKET: 'photos',
    S3_ENDPOINT: proxy.url,
    AWS_ACCESS_KEY_ID: 'test',
    AWS_SECRET_ACCESS_KEY: 'test',
  });
  return { proxy, server };
}

describe.each(['closeConnections', 'discardData'])(
  'after the SMTP fault %s',
  (fault) => {
    async function requestCodeDuringFault() {
      const proxy = await startSmtpProxy();
      const server = await startServerProcess(peer, { SMTP_URL: proxy.url });
      const requestCode = () =>
        server
          .createClient()
          .post('/auth/email-code')
          .send({ email: 'casey@example.com' });
      proxy[fault]();
      const response = await requestCode().expect(503);
      proxy.resumeForwarding();
      return { server, response, requestCode };
    }

    test('the refused request for a code succeeds on a retry', async () => {
      const { response, requestCode } = await requestCodeDuringFault();

      expect(response.body.code).toBe('mail_unavailable');
      await requestCode().expect(204);
    });

    test('the log does not hold the recipient', async () => {
      const { server } = await requestCodeDuringFault();

      await server.waitForLogEntry('Sending a sign-in code failed');

      expect(JSON.stringify(server.logEntries)).not.toContain('casey');
    });
  }
);

test('a photo storage outage under load answers 503 and loses nothing', async () => {
  const { proxy, server } = await startServerWithObjectStore();
  const load = await startPostingLoad(peer, server);

  proxy.closeConnections();
  await server.waitForLogEntry('Request failed');
  proxy.resumeForwarding();

  await expectNoLoss(peer, server, await load.finish());
  expect([...load.statuses]).toEqual([201, 503]);
});

test('an upload is a 503 when the photo storage stops answering', async () => {
  const { proxy, server } = await startServerWithObjectStore();
  const client = server.createClient(await createUser(peer));
  const photo = await createImage().jpeg().toBuffer();

  proxy.discardData();

  await postPhoto({ client }, photo).expect(503);
});

test('a download is a 503 when the photo storage stops answering', async () => {
  const { proxy, server } = await startServerWithObjectStore();
  const client = server.createClient(await createUser(peer));
  const photo = await createImage().jpeg().toBuffer();
  const { body } = await postPhoto({ client }, photo).expect(201);

  proxy.discardData();

  await client.get(`/photos/${body.storageKey}`).expect(503);
});
