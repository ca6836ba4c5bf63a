import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { useTestServer } from '../../../test/test-server.ts';
import { createSmtpMailer } from '../../gateways/mailer.ts';
import { createLogger } from '../../logger.ts';

const EMAIL = 'casey@example.com';
let receivedMails;
let logLines;
let isRefusing;

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(isRefusing ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, _session, callback) {
    receivedMails.push(await text(stream));
    callback();
  },
});
await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const server = useTestServer({
  mailer: createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'Rollby <codes@example.com>'
  ),
  logger: createLogger('error', { write: (line) => logLines.push(line) }),
});

beforeEach(() => {
  receivedMails = [];
  logLines = [];
  isRefusing = false;
});

function requestCode() {
  return server.guest.post('/auth/email-code').send({ email: EMAIL });
}

function verifyFirstCode() {
  const [, code] = receivedMails[0].match(/^Subject: (\d{6})/m);
  return server.guest.post('/auth/verify').send({ email: EMAIL, code });
}

test('the code that arrives by SMTP signs in', async () => {
  await requestCode();
  expect((await verifyFirstCode()).body.user.email).toBe(EMAIL);
});

test('the mail comes from the configured sender', async () => {
  await requestCode();
  expect(receivedMails[0]).toContain('From: Rollby <codes@example.com>');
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
  expect((await verifyFirstCode()).status).toBe(200);
});

test('an SMTP failure is logged without the recipient', async () => {
  isRefusing = true;
  await requestCode();
  expect(logLines).toEqual([expect.not.stringContaining(EMAIL)]);
});
