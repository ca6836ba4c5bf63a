import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { draftStore } from '@/features/logging/data/draft-store';
import { AccountScreen } from '@/test/account-screen';
import { createValidDraft } from '@/test/drafts';
import { throwApiError } from '@/test/fake-api';
import { createFakeServices } from '@/test/fake-services';
import { storeOutboxItems } from '@/test/outbox';
import { pressButton } from '@/test/press';
import { renderScreen } from '@/test/render-screen';
import { createCurrentUser } from '@/test/users';

import { DeleteAccountScreen } from './delete-account-screen';

const USER = createCurrentUser();

function renderDeletion(options) {
  return renderScreen(DeleteAccountScreen, {
    route: 'settings/delete-account',
    url: '/settings/delete-account',
    user: USER,
    ...options,
  });
}

async function startDeletion(requestAccountDeletion, options = {}) {
  const app = await renderDeletion({
    api: { requestAccountDeletion },
    ...options,
  });
  await pressButton('Delete my account');
  return app;
}

test('cancelling the confirmation sends nothing', async () => {
  const { api } = await startDeletion();
  await pressButton('Cancel');
  expect(api.getInputs('requestAccountDeletion')).toEqual([]);
});

test('a confirmed request signs this device out', async () => {
  const { services } = await startDeletion(() => undefined);
  await pressButton('Yes, delete it');
  await screen.findByText('Your account is scheduled for deletion.');
  expect(await services.secureStorage.getItem('session')).toBeNull();
});

test('a failed request is shown inline', async () => {
  await startDeletion(() => throwApiError(500, 'internal_error'));
  await pressButton('Yes, delete it');
  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});

test.each([
  [null, 1],
  ['2027-01-09T18:00:00.000Z', 0],
])(
  'with suspendedAt %s, has %i export links',
  async (suspendedAt, linkCount) => {
    const app = await renderDeletion({ user: { ...USER, suspendedAt } });
    await app.advanceTime(100);
    expect(screen.queryAllByText('Export your logbook first')).toHaveLength(
      linkCount
    );
  }
);

describe('with unsent sightings of two accounts on the device', () => {
  async function storeUnsentSightings(keyPrefix, files) {
    const [draft, queuedDraft] = ['draft', 'queued'].map((name) => {
      const fileName = `${keyPrefix}-${name}.jpg`;
      files.contents.set(fileName, 'photo');
      return createValidDraft({ photos: [{ fileName, storageKey: null }] });
    });
    await draftStore.getStore({ keyPrefix }).saveState(() => ({ draft }));
    await storeOutboxItems([queuedDraft], { userId: keyPrefix });
  }

  async function deleteAccount() {
    const services = createFakeServices();
    await storeUnsentSightings(USER.id, services.files);
    await storeUnsentSightings('other', services.files);
    await startDeletion(() => undefined, { services });
    await pressButton('Yes, delete it');
    await screen.findByText('Your account is scheduled for deletion.');
    return services;
  }

  test("removes only the deleted account's photo files", async () => {
    const { files } = await deleteAccount();
    expect([...files.contents.keys()]).toEqual([
      'other-draft.jpg',
      'other-queued.jpg',
    ]);
  });

  test("removes only the deleted account's draft and outbox", async () => {
    await deleteAccount();
    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => /draft|outbox/.test(key)).sort()).toEqual([
      'other.draft',
      'other.outbox',
    ]);
  });
});

describe('a request that ends after another account has signed in', () => {
  beforeEach(async () => {
    const response = Promise.withResolvers();
    const app = await startDeletion(() => response.promise, {
      Background: AccountScreen,
    });
    await pressButton('Yes, delete it');
    await pressButton('Sign out');
    await pressButton('Switch');
    response.resolve();
    await app.advanceTime(100);
  });

  test('keeps that account signed in', () => {
    expect(screen.getByText(/^second sees/)).toBeOnTheScreen();
  });

  test('does not report the deletion to that account', () => {
    expect(
      screen.queryByText('Your account is scheduled for deletion.')
    ).toBeNull();
  });
});
