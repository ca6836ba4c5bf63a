import { formatCount, formatNumber } from '@/core/format/text';
import { AGE_LIMIT_HOURS } from '@/features/sightings/domain/age';

export const strings = {
  search: {
    placeholder: 'Town or locomotive',
    close: 'Close search',
    hint: 'Try “Fostoria, OH” or “NS 1069”.',
    noResults: (text: string): string => `Nothing matches “${text}”`,
    offline: 'Search needs a connection.',
    lastSeen: 'Last seen',
    notSeen: 'Not seen yet, but in the roster',
    roster: 'Roster',
  },
  filters: {
    title: 'Filters',
    reset: 'Reset',
    done: 'Done',
    time: 'Seen in the last',
    window: (hours: number): string =>
      hours > 24 ? `${hours / 24} d` : `${hours} h`,
    timeChip: (window: string): string => `Time filter, ${window}`,
    railroads: 'Railroads',
    subsidiaries: 'Subsidiaries are included',
    distance: 'Distance from home',
    miles: (distanceMi: number): string => `${distanceMi} mi`,
    any: 'Any',
    anyDistance: 'Any distance',
    distanceChip: (distance: string): string => `Distance filter, ${distance}`,
    homePrompt: 'Set your home location to filter by distance.',
    setHome: 'Set home',
  },
  legend: {
    label: `Pin colors show age: under ${formatCount(AGE_LIMIT_HOURS.fresh, 'hour')}, under ${formatCount(AGE_LIMIT_HOURS.recent, 'hour')}, and older`,
    fresh: `<${AGE_LIMIT_HOURS.fresh} h`,
    recent: `<${AGE_LIMIT_HOURS.recent} h`,
    old: 'Older',
  },
  locate: {
    label: 'Go to my location',
    errors: {
      permission_denied:
        'Allow location in Settings to see the trains around you. You can also search for a town.',
      unavailable: 'Couldn’t find your location. Try again in the open.',
    },
  },
  markers: {
    cluster: (count: number): string =>
      `Group of ${formatNumber(count)} sightings`,
  },
  truncated: (count: number): string =>
    `Showing only the newest ${formatNumber(count)} sightings. Zoom in to see the rest.`,
  refreshFailed: 'The map couldn’t refresh.',
  sheet: {
    title: 'Sightings',
    count: (count: number): string => formatCount(count, 'sighting'),
    inView: 'In this area',
    nearHome: (distanceMi: number): string => `Within ${distanceMi} mi of home`,
    inSelection: 'At this spot',
    pendingCount: (count: number): string => `${formatNumber(count)} pending`,
    clearSelection: 'Show the whole area',
    toggleHint: 'Expands or collapses the list',
    live: 'Live',
    reconnecting: 'Reconnecting',
    offline: 'Offline',
    detailsMissing: 'Details aren’t loaded',
  },
  empty: {
    title: 'No sightings match these filters',
    offscreenCount: (count: number): string =>
      `${formatCount(count, 'sighting')} elsewhere.`,
    showOffscreen: 'Show me',
    filtered: 'Widen them to see more trains.',
    widen: 'Widen filters',
    none: 'All quiet this week. Be the first to log a train.',
    log: 'Log a sighting',
  },
} as const;
