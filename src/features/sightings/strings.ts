import type { Schemas } from '@/core/api/types';
import { formatCount, formatDistance } from '@/core/format/text';

export const strings = {
  directions: {
    N: 'Northbound',
    NE: 'Northeastbound',
    E: 'Eastbound',
    SE: 'Southeastbound',
    S: 'Southbound',
    SW: 'Southwestbound',
    W: 'Westbound',
    NW: 'Northwestbound',
    unknown: null,
  } satisfies Record<Schemas['Direction'], string | null>,
  sources: { trackside: 'Trackside', railcam: 'Railcam' },
  sighting: 'Sighting',
  pendingSighting: 'Pending sighting',
  train: 'train',
  unknownLocality: 'Pinned location',
  followersOnly: 'Followers only',
  unitCount: (count: number): string => formatCount(count, 'unit'),
  showOnMap: 'Show on the map',
  detail: {
    distanceFromHome: (distanceMi: number): string =>
      `${formatDistance(distanceMi)} from home`,
    leader: 'Leader',
    dpu: 'DPU',
    trailing: 'Trailing',
    notInRoster: 'Not in the roster yet. Suggest it',
    symbol: (symbol: string): string => `Train ${symbol}`,
    symbolHint: 'Route and recent sightings',
    railroad: 'Railroad',
    sightingCount: (count: number): string => formatCount(count, 'sighting'),
  },
  actions: {
    share: 'Share',
    shareText: (title: string, details: string, url: string): string =>
      `${title}\n${details}\nSee it on Rollby: ${url}`,
    shareFailed: 'Sharing didn’t open. Try again.',
    more: 'More options',
    edit: 'Edit sighting',
    delete: 'Delete sighting',
    report: 'Report sighting',
    block: (handle: string): string => `Block @${handle}`,
    deleteConfirmation: {
      title: 'Delete this sighting?',
      message:
        'Its pin and photos are removed for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
    },
    deleted: 'Sighting deleted',
    hide: 'Hide for everyone',
    hideConfirmation: {
      title: 'Hide this sighting?',
      message:
        'Its pin and photos are hidden from everyone. You can restore it in Reports, under Hidden.',
      confirmLabel: 'Hide sighting',
    },
    hidden: 'Sighting hidden',
  },
  unavailable: {
    missing: {
      title: 'This sighting isn’t available',
      message: 'It was deleted, or only its author’s followers can see it.',
    },
    hidden: {
      title: 'This sighting is hidden',
      message: 'The Rollby team hid it for breaking the community rules.',
    },
    openMap: 'Open the map',
  },
} as const;
