import { getTownName } from './town-name';

test.each([
  ['Fostoria, OH', 'Fostoria'],
  ['12 mi NW of Seligman, AZ', 'Seligman'],
  ['King of Prussia, PA', 'King of Prussia'],
])('the town of %s is %s', (locality, expected) => {
  expect(getTownName(locality)).toBe(expected);
});
