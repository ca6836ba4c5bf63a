import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';

import type { Schemas } from '@/core/api/types';
import type { Position } from '@/core/geography/position';

import type { Account } from './accounts';
import { createApiClient } from './api';

export const PHOTO_PATH = join(__dirname, 'train.jpg');

/** The demo railfan's home, where the demo sightings are densest. */
export const FOSTORIA: Position = { lat: 41.157, lng: -83.417 };

export const SIGHTING_PATH = /^\/sightings\/[\da-f-]{36}$/;

const MILES_PER_LATITUDE_DEGREE = 69.09;

export function getPositionNorthOf(
  { lat, lng }: Position,
  distanceMi: number
): Position {
  return { lat: lat + distanceMi / MILES_PER_LATITUDE_DEGREE, lng };
}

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

/** @returns The photo's storage key. */
export async function uploadPhoto({ api }: Account): Promise<string> {
  const body = new FormData();
  body.append(
    'file',
    await openAsBlob(PHOTO_PATH, { type: 'image/jpeg' }),
    'train.jpg'
  );
  const { data } = await api.post<{ storageKey: string }>('/photos', body);
  return data.storageKey;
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

/** Prevents the badge's celebration, which would cover part of the screen. */
export async function markFirstBadgeSeen({ api }: Account): Promise<void> {
  await api.post('/badges/first_sighting/seen');
}
