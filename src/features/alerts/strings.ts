import { formatCount, formatDistance } from '@/core/format/text';

export const strings = {
  title: 'Alerts',
  bellLabel: (unreadCount: number): string =>
    unreadCount === 0 ? 'Alerts' : `Alerts, ${unreadCount} unread`,
  watchlist: 'Watchlist',
  alertSettings: 'Alert settings',
  unread: 'New',
  read: 'Earlier',
  watched: 'Watched',
  guestMessage:
    'Hear when a train is logged near your home, or a unit you watch turns up.',
  distance: (distanceMi: number): string =>
    `${formatDistance(distanceMi)} away`,
  summaryTitle: (count: number): string =>
    `${formatCount(count, 'more sighting')} nearby`,
  summaryMessage: 'See them on the map.',
  giveawayTitle: 'You won the giveaway!',
  empty: {
    on: {
      title: 'All quiet on the line',
      message:
        'Trains near your home and units on your watchlist show up here.',
      action: 'Find a unit to watch',
    },
    off: {
      title: 'No alerts yet',
      message:
        'Turn on nearby alerts to hear when a train is logged near your home.',
      action: 'Set up alerts',
    },
  },
  permission: {
    denied: 'Notifications are blocked on this phone.',
    undetermined: 'Rollby can’t notify you on this phone yet.',
    allow: 'Allow',
  },
  settings: {
    nearbyAlerts: 'Nearby alerts',
    nearbyDetail: (maxCount: number): string => `Up to ${maxCount} an hour`,
    blocked: 'Blocked',
    noHome: 'Set a home location to get nearby alerts.',
    setHome: 'Set home',
    radius: 'Radius from home',
    quietHours: 'Quiet hours',
    quietDetail: 'No nearby or watchlist alerts',
    quietStart: 'From',
    quietEnd: 'Until',
    quietStartLabel: 'Quiet hours start',
    quietEndLabel: 'Quiet hours end',
    delivery:
      'Notifications arrive only while Rollby is open. Alerts you miss wait under the bell on the map.',
  },
} as const;
