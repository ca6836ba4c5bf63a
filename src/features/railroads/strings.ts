import { LIMITS } from '@/core/api/generated/limits';
import { formatCount } from '@/core/format/text';

export const strings = {
  heritage: 'Heritage',
  allRailroads: 'All railroads',
  railroadCount: (count: number): string => formatCount(count, 'railroad'),
  filterChip: (selection: string): string => `Railroad filter, ${selection}`,
  parseErrors: {
    invalid_number: (entry: string): string =>
      `“${entry}” isn’t a road number. Use 1 to ${LIMITS.sightings.maxLocomotiveNumberLength} letters or digits.`,
    missing_number: (entry: string): string =>
      `“${entry}” needs a road number.`,
    unknown_railroad: (entry: string): string =>
      `We don’t know the railroad in “${entry}”. Check its reporting mark.`,
  },
  picker: {
    singleTitle: 'Railroad',
    multipleTitle: 'Railroads',
    search: 'Name or mark',
    clear: 'Clear',
    includes: (marks: string): string => `Includes ${marks}`,
    apply: (selection: string): string => `Show ${selection}`,
    applyAll: 'Show all railroads',
    emptyTitle: 'No railroad matches',
    emptyMessage: 'Try its reporting mark, such as BNSF or WE.',
  },
  categories: {
    class_1: 'Class I',
    passenger: 'Passenger',
    regional: 'Regional',
    short_line: 'Short line',
    terminal: 'Terminal',
    tourist: 'Tourist',
    lessor: 'Lessor',
    predecessor: 'Fallen flag',
  },
} as const;
