import { waitFor } from '@testing-library/react-native';

import type { Input, Schemas } from '@/core/api/types';

import type { FakeApi } from './fake-api';

export function createCurrentUser(
  values: Partial<Schemas['CurrentUser']> = {}
): Schemas['CurrentUser'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'railfan@example.com',
    handle: 'railfan',
    avatarUrl: null,
    bio: '',
    homeLat: null,
    homeLng: null,
    alertsOn: false,
    alertRadiusMi: 25,
    quietStart: null,
    quietEnd: null,
    timeZone: 'America/New_York',
    theme: 'system',
    role: 'user',
    suspendedAt: null,
    deletionRequestedAt: null,
    createdAt: '2026-06-01T12:00:00.000Z',
    ...values,
  };
}

/** Waits until `body` is the only account change that `api` has received. */
export function waitForSavedChange(
  api: FakeApi,
  body: Input<'updateCurrentUser'>['body']
) {
  return waitFor(() =>
    expect(api.getInputs('updateCurrentUser')).toEqual([{ body }])
  );
}
