import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crash-reporter';

jest.mock(
  '@sentry/react-native',
  () =>
    ({ init: jest.fn(), captureException: jest.fn() }) satisfies Partial<
      typeof Sentry
    >
);

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  startCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

async function applyBeforeSend(event: Sentry.Event) {
  return getSentryOptions()?.beforeSend?.({ ...event, type: undefined }, {});
}

test('stays off without a DSN', () => {
  startCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('reports a handled error', () => {
  const error = new Error('Render failed');

  startCrashReporter(DSN)(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('collects no breadcrumbs or personal data', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test('removes the user, the request and extra data from an event', async () => {
  const event = await applyBeforeSend({
    release: '0.1.0',
    user: { email: 'fan@example.com' },
    request: { headers: { Authorization: 'Bearer abc' } },
    extra: { homeLat: 41.157 },
  });

  expect(event).toEqual({ release: '0.1.0' });
});

test.each([
  ['No account for fan@example.com', 'No account for [redacted]'],
  ['Refused Bearer abc.def', 'Refused [redacted]'],
  ['GET /map/pins?west=-83&north=41 failed', 'GET /map/pins[redacted] failed'],
  ['Bad position 41.157, -83.417', 'Bad position [redacted], [redacted]'],
  ['Request failed with status 500', 'Request failed with status 500'],
])('sends the message "%s" as "%s"', async (value, expectedValue) => {
  const event = await applyBeforeSend({
    exception: { values: [{ value }] },
  });

  expect(event?.exception?.values).toEqual([{ value: expectedValue }]);
});
