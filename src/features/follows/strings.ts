import type { ErrorMessages } from '@/core/api/error-message';

export const strings = {
  follow: 'Follow',
  following: 'Following',
  followLabel: (handle: string): string => `Follow @${handle}`,
  unfollowLabel: (handle: string): string => `Unfollow @${handle}`,
  openProfile: (handle: string): string => `Open @${handle}’s profile`,
  findPeople: 'Find people',
  lists: {
    label: 'Followers or following',
    followers: {
      title: 'Followers',
      emptyTitle: 'No followers yet',
      ownEmptyMessage:
        'Followers also see the sightings you post for followers only.',
      emptyMessage: 'Nobody follows this railfan yet.',
    },
    following: {
      title: 'Following',
      emptyTitle: 'Not following anyone yet',
      ownEmptyMessage:
        'Follow railfans to see their followers-only sightings too.',
      emptyMessage: 'The people this railfan follows will show here.',
    },
  },
  moreLabel: (handle: string): string => `More options for @${handle}`,
  removeFollower: {
    action: 'Remove follower',
    title: (handle: string): string => `Remove @${handle}?`,
    message:
      'They’ll stop seeing your followers-only sightings. They can follow you again unless you block them.',
    confirmLabel: 'Remove',
    done: (handle: string): string => `@${handle} no longer follows you`,
  },
  block: {
    action: 'Block',
    title: (handle: string): string => `Block @${handle}?`,
    message:
      'You won’t see each other’s profiles, sightings or photos, and neither of you will follow the other. You can undo this in Settings.',
    confirmLabel: 'Block',
    done: (handle: string): string => `Blocked @${handle}`,
  },
  blocked: {
    title: 'Blocked people',
    guestMessage: 'The people you block are kept with your account.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'To block someone, open their profile and tap the three dots.',
    unblock: 'Unblock',
    unblockLabel: (handle: string): string => `Unblock @${handle}`,
    done: (handle: string): string => `Unblocked @${handle}`,
  },
  errors: {
    not_found: 'This profile is no longer available.',
    own_account: 'That’s your own profile.',
  } satisfies ErrorMessages,
} as const;
