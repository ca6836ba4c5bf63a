import { formatObservedTime, formatSightingTitle } from './formatters';

test.each([
  ['21M', 'E', 'NS 21M eastbound'],
  ['ns 21M', 'E', 'ns 21M eastbound'],
  ['21M', 'unknown', 'NS 21M'],
  [null, 'W', 'NS westbound'],
  [null, 'unknown', 'NS train'],
])('titles symbol %s heading %s as "%s"', (symbol, direction, title) => {
  expect(formatSightingTitle({ symbol, direction }, 'NS')).toBe(title);
});

test.each([
  ['21M', 'E', '21M eastbound'],
  [null, 'E', 'Eastbound train'],
  [null, 'unknown', 'Train'],
])(
  'without a reporting mark, titles symbol %s heading %s as "%s"',
  (symbol, direction, title) => {
    expect(formatSightingTitle({ symbol, direction }, undefined)).toBe(title);
  }
);

test.each([
  ['2027-01-10T14:37:00Z', 'America/Los_Angeles', '6:37 AM PST'],
  ['2027-01-10T06:00:00Z', 'America/Los_Angeles', 'Jan 9, 10:00 PM PST'],
  ['2026-07-04T17:00:00Z', 'America/Chicago', 'Jul 4, 2026, 12:00 PM CDT'],
])('shows %s in %s as "%s"', (observedAt, timeZone, text) => {
  const now = new Date('2027-01-10T18:00:00Z');

  expect(
    formatObservedTime({ observedAt, timeZone }, now).replace(/\s/g, ' ')
  ).toBe(text);
});
