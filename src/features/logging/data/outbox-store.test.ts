import AsyncStorage from '@react-native-async-storage/async-storage';

import { openOutbox } from '@/test/outbox';

/** A JSON literal, so that a change to `OutboxItem` cannot change this fixture. */
const VERSION_1_OUTBOX = `{"version":1,"state":{"items":[{
  "operation":"create","wasPostAttempted":false,"revision":0,
  "state":{"status":"queued","dueAt":0,"failureCount":0},
  "draft":{"id":"stored","source":"railcam","railcamName":"Berea depot",
    "railroadId":4,"locomotives":[{"railroadId":null,"number":"8099","isDpu":false}],
    "locomotiveText":"","direction":"W","symbol":"21M",
    "observedAt":"2027-01-10T18:00:00.000Z","position":{"lat":41.381,"lng":-81.854},
    "photos":[{"fileName":"a.jpg","storageKey":"uploaded"}],
    "note":"Hot stack","visibility":"followers"}}]}}`;

test('an outbox stored in format version 1 is sent with every field', async () => {
  jest.useFakeTimers();
  await AsyncStorage.setItem('account.outbox', VERSION_1_OUTBOX);
  const app = await openOutbox();

  app.startRunner();
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.api.getInputs('createSighting')).toEqual([
    {
      body: {
        id: 'stored',
        source: 'railcam',
        railcamName: 'Berea depot',
        railroadId: 4,
        locomotives: [{ railroadId: 4, number: '8099', isDpu: false }],
        direction: 'W',
        symbol: '21M',
        observedAt: '2027-01-10T18:00:00.000Z',
        lat: 41.381,
        lng: -81.854,
        photoKeys: ['uploaded'],
        note: 'Hot stack',
        visibility: 'followers',
      },
    },
  ]);
});
