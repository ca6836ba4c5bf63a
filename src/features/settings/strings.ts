import { LIMITS } from '@/core/api/generated/limits';
import { formatCount } from '@/core/format/text';

export const strings = {
  title: 'Settings',
  offline: 'You’re offline. Some settings need a connection.',
  guest: {
    title: 'You’re browsing as a guest',
    message:
      'Sign in to log trains, set your home location and get nearby alerts.',
  },
  suspended: 'Suspended',
  theme: {
    title: 'Appearance',
    label: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  account: {
    title: 'Account',
    home: 'Home location',
    homeSet: 'Set',
    homeNotSet: 'Not set',
    blocked: 'Blocked people',
  },
  about: 'About',
  version: (version: string): string => `Rollby ${version}`,
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'You can sign back in at any time.',
    confirm: 'Yes, sign out',
    pendingTitle: (count: number): string =>
      `${formatCount(count, 'sighting')} not sent yet`,
    pendingMessage:
      'Pending sightings stay on this phone, and won’t post until you sign back in here.',
    pendingConfirm: 'Sign out anyway',
    done: 'You’re signed out.',
  },
  removeHome: {
    label: 'Remove',
    title: 'Remove your home location?',
    message: 'Nearby alerts and distance filters stop until you set it again.',
    confirmLabel: 'Remove home location',
  },
  homeGuestMessage:
    'Set a home location for nearby alerts and distance filters.',
  homeSaved: 'Home location saved.',
  deletion: {
    title: 'Delete account',
    guestMessage: 'Use the account that you want to delete.',
    offline: 'You’re offline. Reconnect to delete your account.',
    hidden: {
      title: 'Hidden right away',
      body: 'Your profile, sightings and photos disappear from Rollby, and you’re signed out on every phone.',
    },
    erased: {
      title: `Erased after ${LIMITS.accounts.deletionDelayDays} days`,
      getBody: (date: string): string =>
        `On ${date} everything is erased for good, including your logbook, badges and messages. Sign in before then to keep your account.`,
    },
    kept: {
      title: 'Approved edits stay',
      body: 'Your corrections remain in the roster, without your name.',
    },
    exportFirst: 'Export your logbook first',
    submit: 'Delete my account',
    confirmation: {
      title: 'Delete your account?',
      message: `It’s hidden now and erased in ${LIMITS.accounts.deletionDelayDays} days. Drafts and unsent sightings on this phone are erased now.`,
      confirmLabel: 'Yes, delete it',
    },
    done: 'Your account is scheduled for deletion.',
  },
} as const;
