import { formatCount, formatNumber, pluralizeNoun } from '@/core/format/text';

export const strings = {
  title: 'Logbook',
  guestMessage: 'Your logbook keeps every locomotive you’ve seen.',
  export: 'Export',
  exportLabel: 'Export CSV',
  exportFileName: (date: string): string => `rollby-sightings-${date}.csv`,
  shareFailed: 'The export couldn’t be shared. Try again.',
  stats: {
    getUnitLabel: (count: number): string => pluralizeNoun(count, 'Unit'),
    getRailroadLabel: (count: number): string =>
      pluralizeNoun(count, 'Railroad'),
    getModelLabel: (count: number): string => pluralizeNoun(count, 'Model'),
  },
  heritage: {
    title: 'Heritage units',
    progress: (count: number, total: number): string =>
      `${formatNumber(count)} of ${formatNumber(total)}`,
  },
  chart: {
    title: 'Totals',
    byRailroad: 'By railroad',
    byModel: 'By model',
    barLabel: (name: string, count: number): string =>
      `${name}: ${formatCount(count, 'unit')}`,
    showAll: (count: number): string => `Show all ${count}`,
    showFewer: 'Show fewer',
    noModels: 'The roster has no model for your units yet.',
  },
  units: {
    title: 'Units',
    heritageOnly: 'Heritage',
    firstSeen: (date: string): string => `First seen ${date}`,
    sightingCount: (count: number): string => formatCount(count, 'sighting'),
  },
  empty: {
    title: 'Your logbook is empty',
    message:
      'Every locomotive you log is added here, with the day you first saw it.',
    action: 'Log a sighting',
  },
  emptyHeritage: {
    title: 'No heritage units yet',
    message: 'The roster shows where they were last seen.',
    action: 'Open the roster',
  },
} as const;
