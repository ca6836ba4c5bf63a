import { RAILROADS } from '@/test/railroads';
import { createLocomotive } from '@/test/roster';

import { findMissingUnit } from './missing-unit';

const railroads = Object.values(RAILROADS);

test('a unit is missing when only a longer number matches', () => {
  const results = [createLocomotive({ number: '1069' })];

  expect(findMissingUnit('ns 106', results, railroads)).toEqual({
    railroad: RAILROADS.NS,
    number: '106',
  });
});

test('a unit among the results is not missing', () => {
  const results = [createLocomotive({ number: '1069' })];

  expect(findMissingUnit('ns 1069', results, railroads)).toBeUndefined();
});

test('a model that starts with a reporting mark is not a unit', () => {
  const results = [createLocomotive({ model: 'UP15DC' })];

  expect(findMissingUnit('up15', results, railroads)).toBeUndefined();
});

test('a model that starts with a digit is not a unit', () => {
  const results = [createLocomotive({ model: '2GS12B' })];

  expect(findMissingUnit('ns 2gs12b', results, railroads)).toBeUndefined();
});

test.each(['7016', 'ns', 'ns es44ac'])('%j names no unit', (text) => {
  expect(findMissingUnit(text, [], railroads)).toBeUndefined();
});
