import { afterAll, beforeEach, expect, test } from 'vitest';

import { startMailServer } from '../../../dev/mail-server.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { createSmtpMailer } from '../../gateways/mailer.ts';
import { createLogger } from '../../logger.ts';

const EMAIL = 'casey@example.com';
let logLines;
let isRefusing;

const mailServer = await startMailServer({
  onRcptTo: ({ address }, _session, callback) =>
    callback(isRefusing ? new Error(`No mailbox ${address}`) : null),
});
afterAll(mailServer[Symbol.dispose]);

const server = useTestServer({
  mailer: createSmtpMailer(mailServer.url, 'Rollby <codes@example.com>'),
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
});

beforeEach(() => {
  mailServer.receivedMails.length = 0;
  logLines = [];
  isRefusing = false;
});

function requestCode() {
  return server.guest.post('/auth/email-code').send({ email: EMAIL });
}

function verifyReceivedCode() {
  const code = mailServer.getLatestCode();
  return server.guest.post('/auth/verify').send({ email: EMAIL, code });
}

test('the code that arrives by SMTP signs in', async () => {
  await requestCode();
  expect((await verifyReceivedCode()).body.user.email).toBe(EMAIL);
});

test('the mail comes from the configured sender', async () => {
  await requestCode();
  expect(mailServer.receivedMails[0]).toContain(
    'From: Rollby <codes@example.com>'
  );
});

test('an SMTP failure answers 503 with its own code', async () => {
  isRefusing = true;
  const { status, body } = await requestCode();
  expect([status, body.code]).toEqual([503, 'mail_unavailable']);
});

test('an SMTP failure leaves the previous code valid', async () => {
  await requestCode();
  isRefusing = true;
  await requestCode();
  expect((await verifyReceivedCode()).status).toBe(200);
});

test('an SMTP failure is logged without the recipient', async () => {
  isRefusing = true;
  await requestCode();
  expect(logLines).toEqual([expect.not.stringContaining(EMAIL)]);
});
