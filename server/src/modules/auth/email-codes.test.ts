import { countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createUser } from '../../../test/factories.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { signInCodes } from '../../db/schema/sign-in.ts';
import { sessions } from '../../db/schema/users.ts';
import { deleteExpiredCodesJob } from './jobs.ts';

const server = useTestServer();
const EMAIL = 'casey@example.com';

function postEmail(email) {
  return server.guest.post('/auth/email-code').send({ email });
}

async function requestCode(email = EMAIL) {
  await postEmail(email).expect(204);
  return server.getLatestCode();
}

function verifyCode(code, email = EMAIL) {
  return server.guest.post('/auth/verify').send({ email, code });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function sendIncorrectCodes(code, attemptCount) {
  return Promise.all(
    range(attemptCount).map(() => verifyCode(getIncorrectCode(code)))
  );
}

describe('POST /auth/email-code', () => {
  test('answers the same whether or not the email has an account', async () => {
    const user = await createUser(server);
    const accountResponse = await postEmail(user.email);
    const noAccountResponse = await postEmail(EMAIL);
    expect([accountResponse.status, accountResponse.text]).toEqual([
      noAccountResponse.status,
      noAccountResponse.text,
    ]);
  });

  test.each([
    'casey',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b',
  ])('refuses the address %j', async (email) => {
    expect((await postEmail(email)).body.fields).toHaveProperty('email');
  });

  test('stores neither the code nor the email', async () => {
    const code = await requestCode();
    const rows = await server.database.select().from(signInCodes);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|casey`));
  });

  test('refuses the ninth code for one email in an hour', async () => {
    await Promise.all(range(8).map(() => requestCode()));
    expect((await postEmail(EMAIL.toUpperCase())).body.code).toBe(
      'rate_limited'
    );
  });

  test('serves 60 users at one client address', async () => {
    await Promise.all(range(60).map((index) => postEmail(`${index}${EMAIL}`)));
    expect(server.mailer.sentMails).toHaveLength(60);
  });
});

describe('POST /auth/verify', () => {
  test('returns the token of a new account without a handle', async () => {
    const { body } = await verifyCode(await requestCode());
    const response = await server.guest
      .get('/me')
      .auth(body.token, { type: 'bearer' });
    expect(response.body).toMatchObject({ email: EMAIL, handle: null });
  });

  test('finds the account whatever the case and padding of the email', async () => {
    const user = await createUser(server, { email: EMAIL });
    const code = await requestCode(' Casey@Example.COM ');
    expect((await verifyCode(code, 'CASEY@example.com')).body.user.id).toBe(
      user.id
    );
  });

  test.each([' ', '-', '\u00A0'])(
    'accepts a code split by %j',
    async (separator) => {
      const code = await requestCode();
      const pastedCode = ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n`;
      expect((await verifyCode(pastedCode)).status).toBe(200);
    }
  );

  test('stores only a hash of the token', async () => {
    const { body } = await verifyCode(await requestCode());
    const rows = await server.database.select().from(sessions);
    expect(JSON.stringify(rows)).not.toContain(body.token);
  });

  test('refuses an incorrect code', async () => {
    const response = await verifyCode(getIncorrectCode(await requestCode()));
    expect(response.body.code).toBe('code_incorrect');
  });

  test("refuses another email's code", async () => {
    const response = await verifyCode(await requestCode(), 'other@example.com');
    expect(response.status).toBe(400);
  });

  test('accepts a code just under 10 minutes old', async () => {
    const code = await requestCode();
    server.clock.advance({ minutes: 9, seconds: 59 });
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('refuses a code 10 minutes old', async () => {
    const code = await requestCode();
    server.clock.advance({ minutes: 10 });
    expect((await verifyCode(code)).body.code).toBe('code_expired');
  });

  test('accepts a code once when requests race', async () => {
    const code = await requestCode();
    const responses = await Promise.all(range(4).map(() => verifyCode(code)));
    expect(countBy(responses, ({ status }) => status)).toEqual({
      200: 1,
      400: 3,
    });
  });

  test('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode();
    await sendIncorrectCodes(code, 4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('refuses the correct code on the sixth attempt', async () => {
    const code = await requestCode();
    await sendIncorrectCodes(code, 5);
    expect((await verifyCode(code)).body.code).toBe('code_attempts_exceeded');
  });

  test('checks only 5 of 20 racing attempts', async () => {
    const responses = await sendIncorrectCodes(await requestCode(), 20);
    expect(countBy(responses, ({ body }) => body.code)).toEqual({
      code_incorrect: 5,
      code_attempts_exceeded: 15,
    });
  });

  test('gives a resent code its own attempts', async () => {
    await sendIncorrectCodes(await requestCode(), 5);
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });
});

test('the cleanup job deletes only expired codes', async () => {
  await requestCode('early@example.com');
  server.clock.advance({ minutes: 10 });
  const code = await requestCode();
  await deleteExpiredCodesJob.run(server.dependencies);
  expect(await server.database.$count(signInCodes)).toBe(1);
  expect((await verifyCode(code)).status).toBe(200);
});
