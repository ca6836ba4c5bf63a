import { formatCount, pluralizeNoun } from '@/core/format/text';

export const strings = {
  title: 'Profile',
  settings: 'Settings',
  addBio: 'Add a bio',
  sightings: 'Sightings',
  getSightingLabel: (count: number): string => pluralizeNoun(count, 'Sighting'),
  getFollowerLabel: (count: number): string => pluralizeNoun(count, 'Follower'),
  following: 'Following',
  followsYou: 'Follows you',
  joined: (month: string): string => `Joined ${month}`,
  more: 'More options',
  report: 'Report',
  links: {
    logbook: 'Logbook',
    unitCount: (count: number): string => formatCount(count, 'unit'),
    giveaways: 'Giveaways',
    openCount: (count: number): string => `${count} open`,
    messages: 'Messages',
    unreadCount: (count: number): string => `${count} unread`,
    watchlist: 'Watchlist',
    edits: 'Community edits',
    editsShort: 'Edits',
    people: 'Find people',
    moderation: 'Moderation',
    pendingCount: (count: number): string => `${count} waiting`,
  },
  outbox: {
    pendingCount: (count: number): string =>
      `${formatCount(count, 'sighting')} not sent yet`,
    open: 'Outbox',
  },
  ownEmpty: {
    title: 'No sightings yet',
    message: 'Log the next train you see and earn your first badge.',
    action: 'Log a sighting',
  },
  otherEmpty: {
    title: 'No sightings to show',
    message: 'Follow this railfan to also see what they post for followers.',
    followedMessage: 'Their next sighting will show up here.',
  },
  unavailable: {
    title: 'This profile isn’t available',
    message: 'The account may have been closed, or it’s hidden from you.',
  },
  guest: {
    title: 'Keep a record of every train',
    message:
      'Sign in to log sightings, fill your logbook, earn badges and follow other railfans.',
  },
  people: {
    title: 'Find people',
    search: 'Search handles',
    recent: 'Recently trackside',
    emptyTitle: 'No one has that handle',
    emptyMessage:
      'Check the spelling, or try 3 or more characters from any part of it.',
    noRecentTitle: 'Search for a railfan',
    noRecentMessage: 'Type a handle, or part of one.',
  },
  edit: {
    title: 'Edit profile',
    guestMessage: 'Choose the handle, photo and bio that other railfans see.',
    addPhoto: 'Add photo',
    changePhoto: 'Change photo',
    removePhoto: 'Remove photo',
    bio: 'Bio',
    bioPlaceholder: 'Where do you watch trains?',
    save: 'Save',
    saved: 'Profile saved',
    offline: 'You’re offline. Reconnect to save your profile.',
  },
} as const;
