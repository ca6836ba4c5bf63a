import { RAILROADS } from '@/test/railroads';

import { getLocomotiveQuery } from './locomotive-query';

const railroads = Object.values(RAILROADS);

test.each([
  ['8099 1069', '8099'],
  ['NS 9354, BNSF 5225 and BNSF 5097', 'NS 9354'],
  ['BNSF 6500/7401, UP 5432', 'BNSF 6500'],
  ['UP 5432 DPU, NS 8099 (L)', 'NS 8099'],
])('the consist %j is searched as its leader, %j', (text, expected) => {
  expect(getLocomotiveQuery(text, railroads)).toBe(expected);
});

test.each([
  ['NS 8099 (L)', 'NS 8099'],
  ['up 5432 dpu', 'UP 5432'],
])('the unit %j is searched without its role', (text, expected) => {
  expect(getLocomotiveQuery(text, railroads)).toBe(expected);
});

test.each([
  'csx 1776',
  'up15dc',
  'up36ph-3c',
  '4-8-8-4',
  'es44ac 8099',
  'big boy',
  '',
])('%j is searched as typed', (text) => {
  expect(getLocomotiveQuery(text, railroads)).toBe(text);
});
