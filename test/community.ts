import type { Schemas } from '@/core/api/types';

import { RAILROADS } from './railroads';

export function createProfile(
  values: Partial<Schemas['Profile']> = {}
): Schemas['Profile'] {
  return {
    id: '00000000-0000-4000-8000-000000000002',
    handle: 'iron_triangle',
    avatarUrl: null,
    bio: 'Trackside in Fostoria most weekends.',
    isFollowed: false,
    isFollower: false,
    createdAt: '2026-06-01T12:00:00.000Z',
    sightingCount: 214,
    followerCount: 86,
    followingCount: 41,
    badges: [],
    ...values,
  };
}

/** By default, Century: locked, with 7 of 100 sightings. */
export function createBadge(
  values: Partial<Schemas['Badge']> = {}
): Schemas['Badge'] {
  return {
    code: 'century',
    name: 'Century',
    criteria: 'Log 100 sightings.',
    threshold: 100,
    progress: 7,
    earnedAt: null,
    isNew: false,
    ...values,
  };
}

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
