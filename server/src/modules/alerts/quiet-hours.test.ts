import { expect, test } from 'vitest';

import {
  createRecipient,
  publishSighting,
  useAlertTestServer,
} from '../../../test/alerts.ts';
import { isInQuietHours } from './quiet-hours.ts';

const { server, pushGateway } = useAlertTestServer();

test.each([
  ['2027-01-15T21:59-06:00', 1],
  ['2027-01-15T22:00-06:00', 0],
  ['2027-01-15T00:30-06:00', 0],
  ['2027-01-15T06:59-06:00', 0],
  ['2027-01-15T07:00-06:00', 1],
  ['2027-07-15T00:30-05:00', 0],
  ['2027-07-15T06:59-05:00', 0],
  ['2027-07-15T07:00-05:00', 1],
])('with 22:00-07:00 in Chicago, %s sends %i', async (time, pushCount) => {
  server.clock.set(time);
  await createRecipient(server, {
    quietStart: '22:00',
    quietEnd: '07:00',
    timeZone: 'America/Chicago',
  });

  await publishSighting(server);

  expect(pushGateway.sentPushes).toHaveLength(pushCount);
});

test.each([
  ['08:59', false],
  ['09:00', true],
  ['17:00', false],
])('with 09:00-17:00, %s is quiet: %s', (time, expected) => {
  const quietHours = {
    quietStart: '09:00',
    quietEnd: '17:00',
    timeZone: 'UTC',
  };

  expect(isInQuietHours(quietHours, new Date(`2027-01-15T${time}Z`))).toBe(
    expected
  );
});
