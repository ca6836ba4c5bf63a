import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { delay } from 'es-toolkit';

import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { createAcceptingHandlers, openOutbox } from '@/test/outbox';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Resolves 1 s into a POST that takes 5 s. */
async function startSlowPost(handlers = {}) {
  const createSighting = (input) =>
    delay(5000).then(() => createAcceptingHandlers().createSighting(input));
  const app = await openOutbox({ createSighting, ...handlers });
  await app.enqueueNewDraft(createValidDraft());
  const stopRunner = app.startRunner();
  await jest.advanceTimersByTimeAsync(1000);
  return { ...app, stopRunner };
}

describe('a discard during the POST', () => {
  test('is followed by a delete', async () => {
    const app = await startSlowPost();

    await app.actions.removeItem('first');
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(app.api.getInputs('deleteSighting')).toEqual([
      { path: { id: 'first' } },
    ]);
  });

  test('sends no delete before the POST has ended', async () => {
    const app = await startSlowPost();

    await app.actions.removeItem('first');
    await jest.advanceTimersByTimeAsync(3000);

    expect(app.api.getInputs('deleteSighting')).toEqual([]);
  });

  test('leaves no item when the delete is refused', async () => {
    const app = await startSlowPost({
      deleteSighting: () => throwApiError(403, 'account_suspended'),
    });

    await app.actions.removeItem('first');
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(app.outbox.getState().items).toEqual([]);
  });
});

test('a discard during an upload sends no POST', async () => {
  const uploadPhoto = (input) =>
    delay(5000).then(() => createAcceptingHandlers().uploadPhoto(input));
  const app = await openOutbox({ uploadPhoto });
  const photos = [{ fileName: 'a.jpg', storageKey: null }];
  await app.enqueueNewDraft(createValidDraft({ photos }));
  app.startRunner();
  await jest.advanceTimersByTimeAsync(1000);

  await app.actions.removeItem('first');
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(app.api.getInputs('createSighting')).toEqual([]);
});

test('an edit during the POST is followed by an update', async () => {
  const app = await startSlowPost();

  await app.actions.enqueueDraft(
    createValidDraft({ note: 'Edited' }),
    'update'
  );
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(
    app.api.getInputs('updateSighting').map(({ body }) => body.note)
  ).toEqual(['Edited']);
});

describe('a sign-out during the POST', () => {
  test('reports no result to the next account', async () => {
    const app = await startSlowPost();

    app.stopRunner();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(app.getSentIds()).toEqual([]);
  });

  test('keeps the item for the next sign-in, with the same id', async () => {
    (await startSlowPost()).stopRunner();
    const nextSession = await openOutbox();

    nextSession.startRunner();
    await jest.advanceTimersByTimeAsync(millisecondsInMinute);

    expect(nextSession.getSentIds()).toEqual(['first']);
  });
});

test('a draft that could not be stored is not sent', async () => {
  const app = await openOutbox();
  app.startRunner();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));

  await expect(app.enqueueNewDraft(createValidDraft())).rejects.toThrow('Full');
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(app.api.getInputs('createSighting')).toEqual([]);
});

test('a failed read at launch loses no stored item', async () => {
  await (await openOutbox()).enqueueNewDraft(createValidDraft());
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O'));
  const app = await openOutbox();

  await app.enqueueNewDraft(createValidDraft({ id: 'second' }));
  app.startRunner();
  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(app.getSentIds()).toEqual(['first', 'second']);
});
