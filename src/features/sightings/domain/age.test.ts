import { getAgeBand } from './age';

test.each([
  ['2027-01-10T18:02:00Z', 'fresh'],
  ['2027-01-10T17:00:01Z', 'fresh'],
  ['2027-01-10T17:00:00Z', 'recent'],
  ['2027-01-10T12:00:01Z', 'recent'],
  ['2027-01-10T12:00:00Z', 'old'],
])('at 18:00, a sighting of %s is %s', (observedAt, ageBand) => {
  expect(getAgeBand(observedAt, new Date('2027-01-10T18:00Z'))).toBe(ageBand);
});
