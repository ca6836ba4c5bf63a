import type { Output, Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

export const FOSTORIA = { lat: 41.153, lng: -83.409 };

export function createSightingLocomotive(
  values: Partial<Schemas['SightingLocomotive']> = {}
): Schemas['SightingLocomotive'] {
  return {
    railroadId: RAILROADS.NS.id,
    reportingMark: 'NS',
    number: '8099',
    isDpu: false,
    model: null,
    scheme: null,
    isHeritage: false,
    ...values,
  };
}

/** NS 8099, eastbound at Fostoria just now, by `iron_triangle`. */
export function createSighting(
  values: Partial<Schemas['Sighting']> = {}
): Schemas['Sighting'] {
  const now = new Date().toISOString();
  const {
    locomotives = [createSightingLocomotive()],
    userId = '00000000-0000-4000-8000-000000000002',
  } = values;
  return {
    id: '00000000-0000-4000-9000-000000000001',
    userId,
    author: { id: userId, handle: 'iron_triangle', avatarUrl: null },
    railroadId: RAILROADS.NS.id,
    locoNumbers: locomotives.map((locomotive) => locomotive.number),
    locomotives,
    symbol: null,
    trainSymbolId: null,
    direction: 'E',
    source: 'trackside',
    railcamName: null,
    ...FOSTORIA,
    locality: 'Fostoria, OH',
    subdivision: null,
    timeZone: 'America/New_York',
    observedAt: now,
    note: null,
    visibility: 'public',
    status: 'published',
    photos: [],
    createdAt: now,
    updatedAt: now,
    ...values,
  };
}

/** The version of `sighting` that the server sends after an edit of `values`. */
export function createEditedSighting(
  sighting: Schemas['Sighting'],
  values: Partial<Schemas['Sighting']>
): Schemas['Sighting'] {
  const updatedAt = new Date(Date.parse(sighting.updatedAt) + 1).toISOString();
  return { ...sighting, ...values, updatedAt };
}

export function createChangePage(
  values: Partial<Output<'listSightingChanges'>> = {}
): Output<'listSightingChanges'> {
  return {
    items: [],
    nextCursor: null,
    nextSince: '2027-01-10T18:00:00.000Z',
    isVisibilityChanged: false,
    ...values,
  };
}
