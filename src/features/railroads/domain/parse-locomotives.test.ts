import fc from 'fast-check';

import { RAILROAD_WITH_COMMA, RAILROADS } from '@/test/railroads';

import {
  parseLocomotives,
  removeDuplicateLocomotives,
} from './parse-locomotives';

const railroads = [...Object.values(RAILROADS), RAILROAD_WITH_COMMA];

/** Parses `text` for an NS sighting, and formats each unit with its owner. */
function parseForNs(text) {
  const units = parseLocomotives(text, railroads)._unsafeUnwrap();
  return removeDuplicateLocomotives(units, RAILROADS.NS.id).map((unit) => {
    const owner =
      railroads.find(({ id }) => id === unit.railroadId) ?? RAILROADS.NS;
    return `${owner.reportingMark} ${unit.number}${unit.isDpu ? ' DPU' : ''}`;
  });
}

test.each([
  ['8099', ['NS 8099']],
  ['BNSF 6500', ['BNSF 6500']],
  ['UP4014', ['UP 4014']],
  ['UP-4014', ['UP 4014']],
  ['ns #8099', ['NS 8099']],
  ['8099 1069', ['NS 8099', 'NS 1069']],
  ['NS 9354, BNSF 5225 and BNSF 5097', ['NS 9354', 'BNSF 5225', 'BNSF 5097']],
  ['BNSF 6500/7401, UP 5432', ['BNSF 6500', 'BNSF 7401', 'UP 5432']],
  ['BNSF 6500, 8099', ['BNSF 6500', 'NS 8099']],
  ['UP 1111, NS 1111', ['UP 1111', 'NS 1111']],
  ['8099, ns 8099', ['NS 8099']],
  ['CSX 1776', ['CSXT 1776']],
  ['Amtrak 156', ['AMTK 156']],
  ['Union Pacific 844', ['UP 844']],
  ['W&LE 7016', ['WE 7016']],
  ['Wheeling & Lake Erie Railway 7016', ['WE 7016']],
  ['8099 and Wheeling and Lake Erie Railway 7016', ['NS 8099', 'WE 7016']],
  ['Elgin, Joliet & Eastern Railway 703', ['EJE 703']],
  ['1 elgin,joliet and eastern railway 2, 3', ['NS 1', 'EJE 2', 'NS 3']],
  ['8099, UP 5432 DPU & 1069', ['NS 8099', 'UP 5432 DPU', 'NS 1069']],
  ['KCS 4175', ['KCS 4175']],
  ['NS 8099 (L), UP 5432 DPU', ['NS 8099', 'UP 5432 DPU']],
  ['UP 5432, NS 8099 (L)', ['NS 8099', 'UP 5432']],
  ['1189a f40 abc1', ['NS 1189A', 'NS F40', 'NS ABC1']],
  ['UP XB', ['UP XB']],
  ['UP XB, 8099', ['UP XB', 'NS 8099']],
  ['NS\u00a0８０９９.\r\n1069', ['NS 8099', 'NS 1069']],
  [' , ', []],
])('reads %j as %j', (text, expected) => {
  expect(parseForNs(text)).toEqual(expected);
});

test.each([
  ['93??', { reason: 'invalid_number', entry: '93??' }],
  ['8099, 1234567', { reason: 'invalid_number', entry: '1234567' }],
  ['ZZZZ 12', { reason: 'unknown_railroad', entry: 'ZZZZ 12' }],
  ['Alton & UP 12', { reason: 'unknown_railroad', entry: 'ALTON & UP 12' }],
  ['8099 bnsf', { reason: 'missing_number', entry: 'BNSF' }],
  ['8099, dpu', { reason: 'missing_number', entry: 'DPU' }],
  ['bnsf', { reason: 'missing_number', entry: 'BNSF' }],
])('refuses %j and names the entry', (text, expected) => {
  expect(parseLocomotives(text, railroads)._unsafeUnwrapErr()).toEqual(
    expected
  );
});

test('returns only valid numbers for any text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const units = parseLocomotives(text, railroads).unwrapOr([]);
      expect(
        units.filter(({ number }) => !/^[A-Z0-9]{1,6}$/.test(number))
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 500 }
  );
});
