import type { Schemas } from '@/core/api/types';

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
