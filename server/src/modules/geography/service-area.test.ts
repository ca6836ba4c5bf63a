import { expect, test } from 'vitest';

import { isInServiceArea } from './service-area.ts';

test.each([
  ['Key West', 24.56, -81.78, true],
  ['Blaine', 48.99, -122.75, true],
  ['Fairbanks', 64.84, -147.72, true],
  ['Honolulu', 21.31, -157.86, true],
  ['Edmonton', 53.55, -113.49, false],
  ['Mexico City', 19.43, -99.13, false],
  ['0, 0', 0, 0, false],
])('%s (%d, %d) is in the service area: %s', (_name, lat, lng, expected) => {
  expect(isInServiceArea({ lat, lng })).toBe(expected);
});
