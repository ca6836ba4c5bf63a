import { millisecondsInMinute } from 'date-fns/constants';
import { delay } from 'es-toolkit';

import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { createFakeFileStorage } from '@/test/fake-services/storage';
import { createAcceptingHandlers, openOutbox } from '@/test/outbox';

const PHOTOS = [
  { fileName: 'a.jpg', storageKey: null },
  { fileName: 'b.jpg', storageKey: null },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Fails the first POST with `status` and `code`, and accepts later ones. */
function failFirstPost(status, code) {
  const createSighting = jest
    .fn(createAcceptingHandlers().createSighting)
    .mockImplementationOnce(() => throwApiError(status, code));
  return { createSighting };
}

async function runOutbox(drafts, handlers, durationMs = millisecondsInMinute) {
  const app = await openOutbox(handlers);
  for (const draft of drafts) await app.enqueueNewDraft(draft);
  app.startRunner();
  await jest.advanceTimersByTimeAsync(durationMs);
  return app;
}

function getPostedBodies(app) {
  return app.api.getInputs('createSighting').map(({ body }) => body);
}

describe('a sighting with photos', () => {
  test('is posted with the keys of its uploads, in order', async () => {
    const app = await runOutbox([createValidDraft({ photos: PHOTOS })]);

    expect(getPostedBodies(app)[0].photoKeys).toEqual(['key-1', 'key-2']);
  });

  test('has its files deleted once posted', async () => {
    const app = await runOutbox([createValidDraft({ photos: PHOTOS })]);

    expect([...app.files.contents.keys()]).toEqual([]);
  });

  test('does not repeat its uploads when the POST is retried', async () => {
    const app = await runOutbox(
      [createValidDraft({ photos: PHOTOS })],
      failFirstPost(503, 'service_unavailable')
    );

    expect(app.api.getInputs('uploadPhoto')).toHaveLength(2);
  });

  test('uploads again when the server has purged an upload', async () => {
    const app = await runOutbox(
      [createValidDraft({ photos: PHOTOS })],
      failFirstPost(409, 'photo_missing')
    );

    expect(getPostedBodies(app)[1].photoKeys).toEqual(['key-3', 'key-4']);
  });

  test('uploads after a restart that moved the app container', async () => {
    const firstLaunch = await openOutbox();
    await firstLaunch.enqueueNewDraft(createValidDraft({ photos: PHOTOS }));
    const movedFiles = createFakeFileStorage('file:///moved');
    firstLaunch.files.contents.forEach((content, name) =>
      movedFiles.contents.set(name, content)
    );

    const secondLaunch = await openOutbox({}, movedFiles);
    secondLaunch.startRunner();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(
      secondLaunch.api
        .getInputs('uploadPhoto')
        .map(({ body }) => body.getAll('file')[0])
    ).toEqual(['file:///moved/a.jpg', 'file:///moved/b.jpg']);
  });

  test('does not block the next sighting when its upload times out', async () => {
    const uploadPhoto = () =>
      delay(millisecondsInMinute).then(() => throwApiError(null, 'timeout'));
    const drafts = [
      createValidDraft({ photos: PHOTOS }),
      createValidDraft({ id: 'second' }),
    ];

    const app = await runOutbox(
      drafts,
      { uploadPhoto },
      millisecondsInMinute + 1000
    );

    expect(app.getSentIds()).toEqual(['second']);
  });
});

describe('a failed POST', () => {
  test.each([
    [null, 'network_error'],
    [null, 'timeout'],
    [401, 'unauthenticated'],
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ])(
    'with status %s (%s) is repeated with the same id',
    async (status, code) => {
      const app = await runOutbox(
        [createValidDraft()],
        failFirstPost(status, code)
      );

      expect(getPostedBodies(app).map(({ id }) => id)).toEqual([
        'first',
        'first',
      ]);
    }
  );

  test('is not repeated before its backoff ends', async () => {
    const app = await runOutbox(
      [createValidDraft()],
      failFirstPost(500, 'internal_error'),
      1900
    );

    expect(getPostedBodies(app)).toHaveLength(1);
  });

  test('that is refused stays in the outbox with the reason', async () => {
    const app = await runOutbox(
      [createValidDraft()],
      failFirstPost(400, 'observed_too_long_ago')
    );

    expect(app.outbox.getState().items.map(({ state }) => state)).toEqual([
      { status: 'refused', code: 'observed_too_long_ago' },
    ]);
  });

  test('that is refused does not block later items', async () => {
    const drafts = [createValidDraft(), createValidDraft({ id: 'second' })];

    const app = await runOutbox(
      drafts,
      failFirstPost(400, 'outside_service_area')
    );

    expect(app.getSentIds()).toEqual(['second']);
  });
});

test('an item is not sent while it is open in the form', async () => {
  const app = await openOutbox();
  await app.enqueueNewDraft(createValidDraft());
  app.activity.setState({ editingIds: ['first'] });

  app.startRunner();
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(getPostedBodies(app)).toEqual([]);
});

test('a stopped runner sends nothing more', async () => {
  const app = await openOutbox();
  const stopRunner = app.startRunner();

  stopRunner();
  await app.enqueueNewDraft(createValidDraft());
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(getPostedBodies(app)).toEqual([]);
});
