import { range } from 'es-toolkit';

import { createValidDraft } from '@/test/drafts';

import {
  createItem,
  discardItem,
  postponeItem,
  reviseItem,
} from './outbox-item';

const draft = createValidDraft();
const unsentItem = createItem(draft, 'create', 0);
const attemptedItem = { ...unsentItem, wasPostAttempted: true };

test.each([
  [1, 2000],
  [2, 4000],
  [3, 8000],
  [20, 300_000],
])('after %i failures, the retry is due in %i ms', (failureCount, expected) => {
  const item = range(failureCount).reduce(
    (failed) => postponeItem(failed, 0),
    unsentItem
  );

  expect(item.state.dueAt).toBe(expected);
});

test('an edit of an unsent item is still only created', () => {
  expect(reviseItem(unsentItem, draft, 0).operation).toBe('create');
});

test('an edit of an item that may be published is also sent as an update', () => {
  expect(reviseItem(attemptedItem, draft, 0).operation).toBe(
    'create_and_update'
  );
});

test('discarding an item that may be published deletes it', () => {
  expect(discardItem(attemptedItem, 0).operation).toBe('delete');
});
