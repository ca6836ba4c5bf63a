import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { createFakeNetwork } from '@/test/fake-services/network';
import { renderLogging } from '@/test/log-form';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { createSighting, createSightingLocomotive } from '@/test/sightings';
import { createCurrentUser } from '@/test/users';

/** Opens the outbox offline, with a queued sighting of the default user per id. */
async function openOfflineOutbox(ids, options) {
  await storeOutboxItems(ids.map((id) => createValidDraft({ id })));
  const services = createFakeServices({
    network: createFakeNetwork({ isInitiallyConnected: false }),
  });
  return renderLogging({ url: '/outbox', services, ...options });
}

async function restoreNetwork(app) {
  await app.setOnline(true);
  await app.advanceTime(1000);
}

async function discardFirstItem() {
  await fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]);
  await pressButton('Discard sighting');
}

test('an item is pending while offline', async () => {
  await openOfflineOutbox(['first']);

  expect(await screen.findByText('Sends when you’re online')).toBeOnTheScreen();
});

test('a guest gets a sign-in prompt', async () => {
  await renderLogging({ url: '/outbox', user: undefined });

  expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
});

test('the outbox empties when the network returns', async () => {
  await restoreNetwork(await openOfflineOutbox(['first', 'second']));

  expect(screen.getByText('All posted')).toBeOnTheScreen();
});

test('items that are discarded offline send no request', async () => {
  const app = await openOfflineOutbox(['first', 'second']);

  await discardFirstItem();
  await discardFirstItem();
  await restoreNetwork(app);

  expect([
    ...app.api.getInputs('createSighting'),
    ...app.api.getInputs('deleteSighting'),
  ]).toEqual([]);
});

test('an item that passed 7 days shows the reason', async () => {
  const api = {
    createSighting: () => throwApiError(400, 'observed_too_long_ago'),
  };

  await restoreNetwork(await openOfflineOutbox(['first'], { api }));

  expect(
    screen.getByText('It’s more than 7 days old. Edit its time or discard it.')
  ).toBeOnTheScreen();
});

test('an item refused during a suspension asks for a retry after it', async () => {
  const api = { createSighting: () => throwApiError(403, 'account_suspended') };

  await restoreNetwork(await openOfflineOutbox(['first'], { api }));

  expect(
    screen.getByText(
      'It was sent during a suspension. Retry once you can post again.'
    )
  ).toBeOnTheScreen();
});

test('the caption of a refused item names no action', async () => {
  const api = { createSighting: () => throwApiError(403, 'account_suspended') };

  await restoreNetwork(await openOfflineOutbox(['first'], { api }));

  expect(screen.getByText('Needs your attention')).toBeOnTheScreen();
});

test('announces a refusal once', async () => {
  const api = { createSighting: () => throwApiError(403, 'account_suspended') };
  const app = await openOfflineOutbox(['first'], { api });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await restoreNetwork(app);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('Retry sends a refused item again', async () => {
  const app = await openOfflineOutbox(['first'], {
    api: { createSighting: () => throwApiError(403, 'account_suspended') },
  });
  await restoreNetwork(app);

  await pressButton('Retry');
  await app.advanceTime(1000);

  expect(app.api.getInputs('createSighting')).toHaveLength(2);
});

test('an edited item is posted with its changes', async () => {
  const app = await openOfflineOutbox(['first']);

  await pressButton('Edit');
  await fireEvent.changeText(await screen.findByLabelText('Symbol'), '21M');
  await pressButton('Save changes');
  await restoreNetwork(app);

  expect(app.api.getInputs('createSighting')).toMatchObject([
    { body: { id: 'first', symbol: '21M' } },
  ]);
});

test('an item that is edited after a refusal announces a first-seen unit', async () => {
  const createSightingHandler = jest
    .fn(() => ({
      ...createSighting({ id: 'first' }),
      firstSeenLocomotives: [createSightingLocomotive()],
    }))
    .mockImplementationOnce(() => throwApiError(400, 'invalid_input'));
  const app = await openOfflineOutbox(['first'], {
    api: { createSighting: createSightingHandler },
  });
  await restoreNetwork(app);

  await pressButton('Edit');
  await fireEvent.changeText(await screen.findByLabelText('Symbol'), '21M');
  await pressButton('Save changes');

  expect(
    await screen.findByText('Posted. NS 8099 is new to your logbook!')
  ).toBeOnTheScreen();
});

describe('when the storage write fails', () => {
  /** Opens the outbox with one refused item, and fails its next write. */
  async function openFailingOutbox() {
    const app = await openOfflineOutbox(['first'], {
      api: { createSighting: () => throwApiError(403, 'account_suspended') },
    });
    await restoreNetwork(app);
    await app.advanceTime(5000);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
    return app;
  }

  test.each([
    ['Retry', () => pressButton('Retry')],
    ['Discard', discardFirstItem],
  ])('%s shows an error', async (_label, performAction) => {
    await openFailingOutbox();

    await performAction();

    expect(await screen.findByText(/couldn’t save this/)).toBeOnTheScreen();
  });

  test('Discard keeps the item that a restart would load', async () => {
    const app = await openFailingOutbox();

    await discardFirstItem();
    await app.advanceTime(100);

    expect(screen.getByText('Not posted')).toBeOnTheScreen();
  });
});

describe('another account on the same phone', () => {
  const user = createCurrentUser({ id: 'other-user' });

  test('is shown none of the items', async () => {
    await openOfflineOutbox(['first'], { user });

    expect(await screen.findByText('All posted')).toBeOnTheScreen();
  });

  test('sends none of the items', async () => {
    const app = await openOfflineOutbox(['first'], { user });

    await restoreNetwork(app);

    expect(app.api.getInputs('createSighting')).toEqual([]);
  });
});
