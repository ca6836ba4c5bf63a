import type { ErrorMessages } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';

export const strings = {
  title: 'Watchlist',
  intro:
    'You get an alert when one of these units is logged anywhere, at most once an hour each.',
  guestMessage:
    'Hear when your favorite units are logged, anywhere in the country.',
  watch: 'Watch',
  watching: 'Watching',
  watchLabel: (unit: string): string => `Watch ${unit}`,
  unwatchLabel: (unit: string): string => `Stop watching ${unit}`,
  watchedToast: (unit: string): string =>
    `You’ll get an alert when ${unit} is logged.`,
  unwatch: {
    title: (unit: string): string => `Stop watching ${unit}?`,
    message: 'You can watch it again from its roster page.',
    confirmLabel: 'Stop watching',
  },
  notSeen: 'No sightings yet',
  findUnit: 'Find a unit to watch',
  addUnit: 'Add a unit',
  empty: {
    title: 'No units watched',
    message:
      'Tap Watch on a locomotive’s page to hear when it’s logged, anywhere in the country.',
  },
  errors: {
    watchlist_full: `Your watchlist is full at ${LIMITS.watchlist.maxWatchCount} units. Remove one first.`,
  } satisfies ErrorMessages,
} as const;
