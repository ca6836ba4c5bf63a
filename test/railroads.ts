import type { Schemas } from '@/core/api/types';

type Railroad = Schemas['Railroad'];

function createRailroad(
  id: number,
  reportingMark: string,
  name: string,
  values: Partial<Railroad> = {}
): Railroad {
  return {
    id,
    reportingMark,
    name,
    category: 'class_1',
    parentId: null,
    aliases: [],
    color: null,
    ...values,
  };
}

export const RAILROADS = {
  BNSF: createRailroad(1, 'BNSF', 'BNSF Railway', { color: '#F26522' }),
  UP: createRailroad(2, 'UP', 'Union Pacific Railroad', {
    aliases: ['Union Pacific'],
    color: '#FFC20E',
  }),
  CSXT: createRailroad(3, 'CSXT', 'CSX Transportation', { aliases: ['CSX'] }),
  NS: createRailroad(4, 'NS', 'Norfolk Southern Railway', { color: '#1A1A1A' }),
  CPKC: createRailroad(5, 'CPKC', 'Canadian Pacific Kansas City'),
  CP: createRailroad(6, 'CP', 'Canadian Pacific Railway', { parentId: 5 }),
  KCS: createRailroad(7, 'KCS', 'Kansas City Southern Railway', {
    parentId: 5,
  }),
  AMTK: createRailroad(8, 'AMTK', 'Amtrak', { category: 'passenger' }),
  WE: createRailroad(9, 'WE', 'Wheeling & Lake Erie Railway', {
    category: 'regional',
    aliases: ['W&LE'],
  }),
};

/** The word before its comma is also a valid road number. */
export const RAILROAD_WITH_COMMA = createRailroad(
  10,
  'EJE',
  'Elgin, Joliet & Eastern Railway'
);
