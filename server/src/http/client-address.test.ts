import { expect, test } from 'vitest';

import { getAddressKey } from './client-address.ts';

test.each([
  ['2001:db8:0:100::1', '2001:db8:0:1ff:ffff::2', true],
  ['2001:db8::1', '2001:0DB8:0:0:0:0:0:2', true],
  ['2001:db8:0:100::1', '2001:db8:0:200::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
  ['192.0.2.1', '192.0.2.2', false],
])('%s and %s share a key: %s', (first, second, expected) => {
  expect(getAddressKey(first) === getAddressKey(second)).toBe(expected);
});
