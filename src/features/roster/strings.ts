import { formatCount, formatNumber } from '@/core/format/text';

const COUNT_WORDS = ['once', 'twice'];

export const strings = {
  title: 'Roster',
  segments: { locomotive: 'Locomotives', symbol: 'Symbols' },
  searchPlaceholders: {
    locomotive: 'Number, model or paint',
    symbol: 'Symbol, train or city',
  },
  results: 'Results',
  allSymbols: 'All symbols',
  noResults: 'No results — suggest a new entry',
  noResultsMessages: {
    locomotive:
      'Railfans keep this roster current. Add the unit and others will confirm it.',
    symbol:
      'Railfans keep this roster current. Add the symbol and others will confirm it.',
  },
  missingUnitHint: 'Watch it or log it',
  editsHint: 'Vote on roster changes',
  heritageTitle: 'Heritage units seen lately',
  heritageEmpty: {
    title: 'None this week',
    message: 'Catch a heritage unit and it shows up here.',
  },
  logSighting: 'Log a sighting',
  noDetails: 'No details yet',
  noRoute: 'Route unknown',
  unknown: 'Unknown',
  unverified:
    'Starter entries are unverified. If something looks wrong, suggest a correction.',
  route: (origin: string, destination: string): string =>
    `${origin} to ${destination}`,
  locomotive: {
    seenCount: (count: number): string =>
      `You’ve seen it ${COUNT_WORDS[count - 1] ?? formatCount(count, 'time')}`,
    missingTitle: 'Not in the roster yet',
    missingMessage:
      'Know its model or paint? Add it and others will confirm it.',
    unknownRailroad: (mark: string): string =>
      `No railroad has the mark ${mark}`,
    searchRoster: 'Search the roster',
    roles: { leader: 'Leading', trailing: 'Trailing', dpu: 'DPU' },
  },
  symbol: { leader: (unit: string): string => `${unit} leading` },
  sightings: {
    logUnit: 'Log it',
    title: 'Recent sightings',
    emptyTitle: 'No sightings yet',
    emptyMessage: 'Be the first to log it.',
    showMore: 'Show earlier sightings',
    distance: (distanceMi: number): string => `+${formatNumber(distanceMi)} mi`,
    photos: 'Photos',
    photoLabel: (handle: string): string => `Photo by @${handle}`,
  },
} as const;
