import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/core/api/types';

import type { Account } from './accounts';
import { createApiClient } from './api';
import { FOSTORIA } from './positions';

export const SIGHTING_PATH = /^\/sightings\/[\da-f-]{36}$/;

export async function getRailroadId(reportingMark: string): Promise<number> {
  const { data } = await createApiClient().get<{
    items: Schemas['Railroad'][];
  }>('/railroads');
  const railroad = data.items.find(
    (item) => item.reportingMark === reportingMark
  );
  if (!railroad) throw new Error(`No railroad has the mark ${reportingMark}`);
  return railroad.id;
}

/**
 * Posts a public sighting of NS 8099, eastbound at Fostoria now.
 *
 * @returns The sighting's ID.
 */
export async function logSighting(
  { api }: Account,
  overrides: Partial<Schemas['NewSighting']> = {}
): Promise<string> {
  const sighting: Schemas['NewSighting'] = {
    id: randomUUID(),
    railroadId: await getRailroadId('NS'),
    locomotives: [{ number: '8099' }],
    direction: 'E',
    source: 'trackside',
    ...FOSTORIA,
    observedAt: new Date().toISOString(),
    visibility: 'public',
    ...overrides,
  };
  await api.post('/sightings', sighting);
  return sighting.id;
}

export async function listSightings({
  api,
  id,
}: Account): Promise<Schemas['Sighting'][]> {
  const { data } = await api.get<{ items: Schemas['Sighting'][] }>(
    '/sightings',
    { params: { userId: id } }
  );
  return data.items;
}
