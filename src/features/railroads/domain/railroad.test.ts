import { RAILROADS } from '@/test/railroads';

import { findRailroad, includeSubsidiaries, searchRailroads } from './railroad';

const railroads = Object.values(RAILROADS);

function searchMarks(text) {
  return searchRailroads(railroads, text).map(
    (railroad) => railroad.reportingMark
  );
}

test('a search lists the exact reporting mark first', () => {
  expect(searchMarks('ns')).toEqual(['NS', 'BNSF', 'CSXT', 'CPKC', 'KCS']);
});

test('a search ignores case and punctuation', () => {
  expect(searchMarks('w&le')).toEqual(['WE']);
});

test('an exact alias takes precedence over a mark with the same letters', () => {
  const longIsland = { ...RAILROADS.AMTK, reportingMark: 'LI' };
  const louisville = { ...RAILROADS.WE, aliases: ['L&I'] };

  expect(findRailroad([longIsland, louisville], 'l&i')).toBe(louisville);
});

test('the CPKC filter includes CP and KCS', () => {
  expect(includeSubsidiaries(railroads, [RAILROADS.CPKC.id])).toEqual(
    new Set([RAILROADS.CPKC.id, RAILROADS.CP.id, RAILROADS.KCS.id])
  );
});
