/** The railroads of every test database. Ids lie above any generated id. */
export const RAILROADS = {
  BNSF: { id: 9001, reportingMark: 'BNSF', name: 'BNSF Railway' },
  UP: {
    id: 9002,
    reportingMark: 'UP',
    name: 'Union Pacific Railroad',
    aliases: ['UPRR'],
  },
  CSXT: {
    id: 9003,
    reportingMark: 'CSXT',
    name: 'CSX Transportation',
    aliases: ['CSX'],
  },
  NS: { id: 9004, reportingMark: 'NS', name: 'Norfolk Southern Railway' },
  CN: { id: 9005, reportingMark: 'CN', name: 'Canadian National Railway' },
  CPKC: {
    id: 9006,
    reportingMark: 'CPKC',
    name: 'Canadian Pacific Kansas City',
  },
  CP: {
    id: 9007,
    reportingMark: 'CP',
    name: 'Canadian Pacific Railway',
    parentId: 9006,
  },
  KCS: {
    id: 9008,
    reportingMark: 'KCS',
    name: 'Kansas City Southern Railway',
    parentId: 9006,
  },
  AMTK: { id: 9009, reportingMark: 'AMTK', name: 'Amtrak' },
  WE: { id: 9010, reportingMark: 'WE', name: 'Wheeling & Lake Erie Railway' },
};
