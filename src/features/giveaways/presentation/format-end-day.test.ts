import { formatEndDay } from './format-end-day';

const SUNDAY_EVENING = new Date('2027-01-10T22:00');

test.each([
  ['2027-01-10T23:59', 'today'],
  ['2027-01-11T00:01', 'tomorrow'],
  ['2027-01-16T12:00', 'Saturday'],
  ['2027-01-17T12:00', 'Jan 17'],
])('formats %s as %s', (endsAt, expected) => {
  expect(formatEndDay(endsAt, SUNDAY_EVENING)).toBe(expected);
});
