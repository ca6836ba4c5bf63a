import { formatAge, formatTimeAgo } from './time';

const NOW = new Date('2027-01-10T18:00:00Z');

test.each([
  ['2027-01-10T18:02:00Z', 'Now'],
  ['2027-01-10T17:59:01Z', 'Now'],
  ['2027-01-10T17:01:00Z', '59 min'],
  ['2027-01-10T17:00:00Z', '1 h'],
  ['2027-01-08T17:00:00Z', '2 d'],
  ['2026-11-02T18:00:00Z', 'Nov 2, 2026'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatAge(time, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T18:00:00Z', 'Just now'],
  ['2027-01-10T17:56:00Z', '4 min ago'],
])('formats the time since %s as %s', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});
