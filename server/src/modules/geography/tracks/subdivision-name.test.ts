import { expect, test } from 'vitest';

import { formatSubdivisionName } from './subdivision-name.ts';

test.each([
  ['BNSF', 'BIG HORN', 'Big Horn Subdivision'],
  ['BNSF', 'SEATTLE (BNSF)', 'Seattle Subdivision'],
  ['NS', 'FOSTORIA', 'Fostoria District'],
  ['NS', 'FORT WAYNE LINE #1', 'Fort Wayne Line'],
  ['UP', 'MCHENRY', 'McHenry Subdivision'],
  ['BNSF', "O'NEILL", "O'Neill Subdivision"],
  ['UP', "COEUR D'ALENE", "Coeur D'Alene Subdivision"],
  ['CSXT', "LEE'S SUMMIT", "Lee's Summit Subdivision"],
  ['UP', 'DFW', 'DFW Subdivision'],
  ['CSXT', 'ST LOUIS BR', 'St. Louis Branch'],
  ['UP', 'Overland Route', 'Overland Route'],
  ['CSXT', '', null],
])('formats %s "%s" as %s', (ownerMark, name, expected) => {
  expect(formatSubdivisionName(name, { ownerMark, isMain: true })).toBe(
    expected
  );
});

test('does not call industrial track a subdivision', () => {
  const track = { ownerMark: 'UP', isMain: false };

  expect(formatSubdivisionName('COLETO CREEK', track)).toBe('Coleto Creek');
});
