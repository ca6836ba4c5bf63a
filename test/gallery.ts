import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

export function createGalleryPhoto(
  values: Partial<Schemas['GalleryPhoto']> = {}
): Schemas['GalleryPhoto'] {
  return {
    storageKey: 'photo-1',
    width: 2048,
    height: 1536,
    sightingId: 'sighting-1',
    userId: '00000000-0000-4000-8000-000000000002',
    leader: { railroadId: RAILROADS.UP.id, reportingMark: 'UP', number: '844' },
    locality: 'Cheyenne, WY',
    observedAt: '2027-01-10T12:00:00.000Z',
    visibility: 'public',
    ...values,
  };
}
