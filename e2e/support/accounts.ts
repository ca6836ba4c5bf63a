import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import type { AxiosInstance } from 'axios';

import type { Position } from '@/core/geography/position';

import { createApiClient } from './api';
import { getServerUrl } from './environment';

export interface Account {
  readonly id: string;
  readonly email: string;
  readonly handle: string;
  readonly token: string;
  /** Sends this account's token. */
  readonly api: AxiosInstance;
}

interface AccountOptions {
  readonly handle?: string;
  readonly home?: Position;
}

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** The code in the last mail to `email`. */
export async function getEmailCode(email: string): Promise<string> {
  const { data } = await createApiClient().get<{ subject: string }>(
    '/dev/mail',
    { params: { to: email } }
  );
  return data.subject.replace(/\D/g, '');
}

async function loadAccount(token: string): Promise<Account> {
  const api = createApiClient(token);
  const { data } =
    await api.get<Pick<Account, 'id' | 'email' | 'handle'>>('/me');
  return { id: data.id, email: data.email, handle: data.handle, token, api };
}

/** A new account with a handle, and no sightings. */
export async function createUser({
  handle = `fan_${randomUUID().slice(0, 8)}`,
  home,
}: AccountOptions = {}): Promise<Account> {
  const email = createEmail();
  const guestApi = createApiClient();
  await guestApi.post('/auth/email-code', { email });
  const { data } = await guestApi.post<{ token: string }>('/auth/verify', {
    email,
    code: await getEmailCode(email),
  });
  await createApiClient(data.token).patch('/me', {
    handle,
    homeLat: home?.lat,
    homeLng: home?.lng,
  });
  return loadAccount(data.token);
}

export async function createModerator(): Promise<Account> {
  const account = await createUser();
  await promisify(execFile)(
    'npm',
    ['run', 'grant-moderator', '--', account.email],
    {
      cwd: 'server',
      env: { ...process.env, DATABASE_URL: getServerUrl('database') },
    }
  );
  return account;
}

/** The seeded railfan or moderator, whom all tests of a run share. */
export async function getDemoAccount(
  role: 'user' | 'moderator' = 'user'
): Promise<Account> {
  const { data } = await createApiClient().post<{ token: string }>(
    '/dev/login',
    { role }
  );
  return loadAccount(data.token);
}

/** Prevents the badge's celebration, which would cover part of the screen. */
export async function markFirstBadgeSeen({ api }: Account): Promise<void> {
  await api.post('/badges/first_sighting/seen');
}
