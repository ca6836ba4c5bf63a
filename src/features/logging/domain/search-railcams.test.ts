import { searchRailcams } from './search-railcams';

const railcams = [
  { name: 'Iron Triangle', town: 'Fostoria', state: 'OH' },
  { name: 'Berea depot', town: 'Berea', state: 'OH' },
];

test.each([
  ['', ['Iron Triangle', 'Berea depot']],
  ['Fostoria, OH', ['Iron Triangle']],
  ['fostoria oh', ['Iron Triangle']],
  ['fostoria iron tri', ['Iron Triangle']],
  ['fostoria depot', []],
])('%j finds %j', (text, expected) => {
  expect(searchRailcams(railcams, text).map(({ name }) => name)).toEqual(
    expected
  );
});
