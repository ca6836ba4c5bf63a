import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  createRecipient,
  publishSighting,
  usePushGateway,
} from '../../../test/alerts.ts';
import { useTestServer } from '../../../test/test-server.ts';
import { deferredAlertsJob } from './jobs.ts';

const pushGateway = usePushGateway();
const server = useTestServer({ pushGateway });

test('sends no summary after the home location is removed', async () => {
  const { client } = await createRecipient(server);
  await Promise.all(range(7).map(() => publishSighting(server)));
  await client.patch('/me').send({ homeLat: null, homeLng: null }).expect(200);
  pushGateway.sentPushes.length = 0;
  server.clock.advance({ hours: 1 });

  await deferredAlertsJob.run(server.dependencies);

  expect(pushGateway.sentPushes).toEqual([]);
});
