import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { router } from 'expo-router';

import { createValidDraft } from '@/test/drafts';
import {
  fillRequiredFields,
  renderLogging,
  setObservedTime,
} from '@/test/log-form';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { createCurrentUser } from '@/test/users';

import { draftStore } from '../../../data/draft-store';

const SCOPE = { keyPrefix: createCurrentUser().id };

async function readStoredDraft() {
  const store = draftStore.getStore({ ...SCOPE });
  await store.hydration;
  return store.getState().draft;
}

test('a draft survives an app restart', async () => {
  const app = await renderLogging();
  await fillRequiredFields('1069');
  await app.unmount();

  await renderLogging({ services: app.services });

  expect(await screen.findByLabelText('Locomotives')).toHaveDisplayValue(
    '1069'
  );
});

test('a resumed draft says when its train was seen', async () => {
  const app = await renderLogging();
  await fillRequiredFields();
  await setObservedTime(subHours(new Date(), 17));
  await app.unmount();

  await renderLogging({ services: app.services });

  expect(await screen.findByText('Draft, seen 17 h ago')).toBeOnTheScreen();
});

test('a discarded draft is not resumed', async () => {
  await renderLogging();
  await fillRequiredFields('1069');
  await pressButton('Close');
  await pressButton('Discard sighting');

  await act(() => router.push('/log'));

  expect(await screen.findByLabelText('Locomotives')).toHaveDisplayValue('');
});

test('a posted draft is not stored again when its input loses focus', async () => {
  await renderLogging();
  await fillRequiredFields('1069');
  // On a phone, the form stays mounted during its closing transition.
  jest.spyOn(router, 'dismissTo').mockImplementationOnce(() => {});
  await pressButton('Post sighting');

  await fireEvent(screen.getByLabelText('Locomotives'), 'blur');

  expect(await readStoredDraft()).toBeNull();
});

test('a draft that reached the outbox before a kill is not resumed', async () => {
  const draft = createValidDraft();
  await draftStore.getStore(SCOPE).saveState(() => ({ draft }));
  await storeOutboxItems([draft]);

  await renderLogging({ url: '/' });

  expect(await readStoredDraft()).toBeNull();
});

test('a draft stays in the form when the outbox cannot be stored', async () => {
  await renderLogging();
  await fillRequiredFields('1069');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));

  await pressButton('Post sighting');
  await screen.findByText(/couldn’t save this/);

  expect(screen.getByLabelText('Locomotives')).toHaveDisplayValue('1069');
});

test.each(['Save draft', 'Discard sighting'])(
  '"%s" shows an error when the storage write fails',
  async (label) => {
    const app = await renderLogging();
    await fillRequiredFields('1069');
    await pressButton('Close');
    await app.advanceTime(5000);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));

    await pressButton(label);

    expect(await screen.findByText(/couldn’t save this/)).toBeOnTheScreen();
  }
);
